import { useMemo, useState, type ReactNode } from 'react';

import { LabelPreview } from '@/components/export/LabelPreview';
import { AssetPickerSheet } from '@/components/filter/AssetPickerSheet';
import { ActionProgress } from '@/components/shared/ActionProgress';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Screen } from '@/components/shared/Screen';
import { useAdapters } from '@/contexts/ServicesContext';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useCancellableAction } from '@/hooks/useCancellableAction';
import { useProjectName } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { filterAssets } from '@/services/filters/recordFilter';
import { buildLabelSheet, canLabelAsset, LABELS_PER_PAGE } from '@/services/labels/labelSheet';
import { sortRows } from '@/services/tables/sortRows';
import { formatCount, formatNumber } from '@/utils/formatNumber';

export function TagLabelsScreen(): ReactNode {
  const params = useRouteParams<'TagLabels'>();
  const navigation = useAppNavigation();
  const projectName = useProjectName();
  const { printHtml } = useAdapters();
  const assets = useRecords((records) => records.getAssets());
  const [assetIds, setAssetIds] = useState(() => params?.assetIds ?? assets.map(({ id }) => id));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const selectedAssets = useMemo(
    () =>
      sortRows(filterAssets(assets, { kind: 'selected', assetIds }, []), ({ code }) => code ?? ''),
    [assets, assetIds],
  );
  const labelledAssets = selectedAssets.filter(canLabelAsset);
  const skippedCount = selectedAssets.length - labelledAssets.length;
  const labelCountText = formatCount(labelledAssets.length, 'label');

  const print = useCancellableAction(async (progress) => {
    const html = await buildLabelSheet(labelledAssets, projectName, progress);
    if (html) await printHtml(html);
  });

  if (!assets.some(canLabelAsset)) {
    return (
      <Screen title="Tag labels" subtitle={projectName}>
        <EmptyState
          icon="qr-code-2"
          title="No codes to print"
          message="Once an asset has a code, you can print its label here and scan it in the field."
        >
          <Button
            variant="secondary"
            label="See the assets"
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'Tables', params: { kind: 'assets' } })
            }
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title="Tag labels"
      subtitle={projectName}
      footer={
        print.isRunning ? (
          <ActionProgress label={`Preparing ${labelCountText}`} action={print} />
        ) : (
          <Button
            icon="print"
            label={`Print ${labelCountText}`}
            isDisabled={labelledAssets.length === 0}
            onPress={print.run}
          />
        )
      }
    >
      {skippedCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(skippedCount, 'asset has', 'assets have')} no usable code and will be left out.`}
        />
      )}
      {labelledAssets[0] && <LabelPreview asset={labelledAssets[0]} projectName={projectName} />}
      <ListGroup>
        <ListRow
          icon="place"
          title="Assets"
          subtitle={`${formatNumber(selectedAssets.length)} of ${formatNumber(assets.length)} chosen`}
          onPress={() => setIsPickerOpen(true)}
        />
        <ListRow
          icon="grid-on"
          title={formatCount(Math.ceil(labelledAssets.length / LABELS_PER_PAGE), 'page')}
          subtitle={`${LABELS_PER_PAGE} labels of 60 × 40 mm on each, for A4 or Letter. The print dialog can also save a PDF.`}
        />
      </ListGroup>

      {isPickerOpen && (
        <AssetPickerSheet
          title="Assets to label"
          selectedIds={assetIds}
          onDone={setAssetIds}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
