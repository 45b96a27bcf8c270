import { useState, type ReactNode } from 'react';

import { NoRecordsState } from '@/components/filter/NoRecordsState';
import { LimitedViewBanner } from '@/components/project/LimitedViewBanner';
import { ProjectTabScreen } from '@/components/project/ProjectTabScreen';
import { AssetTable } from '@/components/table/AssetTable';
import { EmptyTable } from '@/components/table/EmptyTable';
import { SampleTable } from '@/components/table/SampleTable';
import { SelectionActions } from '@/components/table/SelectionActions';
import { TableToolbar } from '@/components/table/TableToolbar';
import { useAssetSelection } from '@/components/table/useAssetSelection';
import { useTableView } from '@/components/table/useTableView';
import { useRecords } from '@/hooks/useRecords';
import { DEFAULT_ASSET_SORT } from '@/services/tables/assetColumns';
import type { TableSort } from '@/services/tables/columns';
import { DEFAULT_SAMPLE_SORT } from '@/services/tables/sampleColumns';

export function TablesScreen(): ReactNode {
  const view = useTableView();
  const selection = useAssetSelection();
  const hasAssets = useRecords((records) => records.getAssets().length > 0);
  const [sorts, setSorts] = useState({ assets: DEFAULT_ASSET_SORT, samples: DEFAULT_SAMPLE_SORT });

  if (!hasAssets) {
    return (
      <ProjectTabScreen title="Tables">
        <LimitedViewBanner />
        <NoRecordsState kind="assets" />
      </ProjectTabScreen>
    );
  }

  const { kind } = view.criteria;
  const hasRows = view[kind].length > 0;
  const tableProps = {
    sort: sorts[kind],
    onSortChange: (sort: TableSort) => setSorts({ ...sorts, [kind]: sort }),
    scrollResetKey: view.criteria,
  };

  return (
    <ProjectTabScreen
      title="Tables"
      isScrollable={false}
      footer={
        kind === 'assets' && selection.isSelecting && <SelectionActions selection={selection} />
      }
    >
      <TableToolbar view={view} selection={selection} />
      {!hasRows && <EmptyTable view={view} />}
      {hasRows && kind === 'assets' && (
        <AssetTable {...tableProps} rows={view.assets} selection={selection} />
      )}
      {hasRows && kind === 'samples' && <SampleTable {...tableProps} rows={view.samples} />}
    </ProjectTabScreen>
  );
}
