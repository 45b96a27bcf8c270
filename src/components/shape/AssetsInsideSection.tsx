import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';

import { SampleSummaryCard } from '@/components/shape/SampleSummaryCard';
import { Banner } from '@/components/shared/Banner';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { MarkerDot } from '@/components/shared/MarkerDot';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { Sheet } from '@/components/shared/Sheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecords } from '@/hooks/useRecords';
import { describeAsset } from '@/services/assets/describeAsset';
import { describeSample } from '@/services/samples/describeSample';
import { listAssetsInside } from '@/services/shapes/assetsInside';
import { sortRows } from '@/services/tables/sortRows';
import type { Asset, Shape } from '@/types/records';
import { formatDay } from '@/utils/formatDate';
import { formatNumber } from '@/utils/formatNumber';

const PREVIEW_ROW_COUNT = 5;

export function AssetsInsideSection({ shape }: { shape: Shape }): ReactNode {
  const navigation = useAppNavigation();
  const allAssets = useRecords((records) => records.getAssets());
  const [isListOpen, setIsListOpen] = useState(false);
  const assets = useMemo(
    () => sortRows(listAssetsInside(shape, allAssets), ({ code, name }) => code ?? name),
    [shape, allAssets],
  );
  const title = `Assets inside · ${formatNumber(assets.length)}`;
  const seeAllAction = { label: 'See all', onPress: () => setIsListOpen(true) };

  function openAsset({ id }: Asset): void {
    setIsListOpen(false);
    navigation.navigate('AssetDetail', { assetId: id });
  }

  if (assets.length === 0)
    return <Banner tone="neutral" message="There are no assets inside this shape." />;

  return (
    <>
      <SectionTitle
        title={title}
        action={assets.length > PREVIEW_ROW_COUNT ? seeAllAction : undefined}
      />
      <ListGroup>
        {assets.slice(0, PREVIEW_ROW_COUNT).map((asset) => (
          <AssetRow key={asset.id} asset={asset} onOpen={openAsset} />
        ))}
      </ListGroup>
      <SectionTitle title="Their samples" />
      <SampleSummaryCard assets={assets} />
      {isListOpen && (
        <Sheet title={title} isScrollable={false} onClose={() => setIsListOpen(false)}>
          <FlashList
            data={assets}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <AssetRow asset={item} onOpen={openAsset} />}
          />
        </Sheet>
      )}
    </>
  );
}

function AssetRow({ asset, onOpen }: { asset: Asset; onOpen: (asset: Asset) => void }): ReactNode {
  const latestSample = useRecords((records) => records.getAssetSamples(asset.id)[0]);
  const fields = useRecords((records) => records.getActiveFields());
  const defaultColor = useRecords((records) => records.getDefaultMarkerColor());

  return (
    <ListRow
      leading={<MarkerDot color={asset.color ?? defaultColor} />}
      title={describeAsset(asset)}
      subtitle={
        latestSample
          ? `${formatDay(latestSample.takenAt)} · ${describeSample(latestSample, fields)}`
          : 'Not sampled yet'
      }
      onPress={() => onOpen(asset)}
    />
  );
}
