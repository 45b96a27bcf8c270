import { useMemo, useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/shared/EmptyState';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { MarkerDot } from '@/components/shared/MarkerDot';
import { SearchField } from '@/components/shared/SearchField';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecords } from '@/hooks/useRecords';
import { describeAsset } from '@/services/assets/describeAsset';
import { formatRoundedDistance } from '@/services/geo/formatPosition';
import { listNearbyAssets } from '@/services/samples/moveSample';
import { getAssetDistanceM } from '@/services/samples/sampleStamp';
import { suggestAssets } from '@/services/scanner/suggestAssets';
import type { Asset, Sample } from '@/types/records';

interface TargetAssetPickerProps {
  sample: Sample;
  onSelect: (asset: Asset) => void;
}

/** Lists the other assets near `sample`, or those that match a search. */
export function TargetAssetPicker({ sample, onSelect }: TargetAssetPickerProps): ReactNode {
  const { units } = usePreferences();
  const assets = useRecords((records) => records.getAssets());
  const defaultColor = useRecords((records) => records.getDefaultMarkerColor());
  const [query, setQuery] = useState('');
  const candidates = useMemo(() => {
    const otherAssets = assets.filter(({ id }) => id !== sample.assetId);
    return query.trim() ? suggestAssets(otherAssets, query) : listNearbyAssets(sample, otherAssets);
  }, [assets, sample, query]);

  return (
    <>
      <SearchField label="Search by code or name" value={query} onChangeText={setQuery} />
      {candidates.length === 0 ? (
        <EmptyState
          icon="search-off"
          title="No other asset found"
          message="Check the code or name, or add the asset first."
        />
      ) : (
        <ListGroup>
          {candidates.map((asset) => (
            <ListRow
              key={asset.id}
              leading={<MarkerDot color={asset.color ?? defaultColor} />}
              title={describeAsset(asset)}
              subtitle={`${formatRoundedDistance(getAssetDistanceM(sample, asset), units)} from the sample`}
              onPress={() => onSelect(asset)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
