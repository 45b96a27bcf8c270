import { useMemo, type ReactNode } from 'react';

import { DataTable, type TableProps } from '@/components/table/DataTable';
import type { AssetSelection } from '@/components/table/useAssetSelection';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberName } from '@/hooks/useMemberName';
import { useRecords } from '@/hooks/useRecords';
import { buildAssetColumns, DEFAULT_ASSET_SORT } from '@/services/tables/assetColumns';
import type { Asset } from '@/types/records';

interface AssetTableProps extends TableProps<Asset> {
  selection: AssetSelection;
}

export function AssetTable({ selection, ...tableProps }: AssetTableProps): ReactNode {
  const { isSelecting, selectedIds, setSelected, startSelecting } = selection;
  const navigation = useAppNavigation();
  const project = useOpenProject();
  const assets = useRecords((records) => records.getAssets());
  const latestSamples = useRecords((records) => records.getLatestSamples());
  const defaultColor = useRecords((records) => records.getDefaultMarkerColor());
  const getMemberName = useMemberName();

  const columns = useMemo(() => {
    const countSamples = ({ id }: Asset) => project.records.getAssetSamples(id).length;
    return buildAssetColumns({ assets, latestSamples, countSamples, getMemberName });
  }, [project, assets, latestSamples, getMemberName]);

  function handleRowPress(asset: Asset): void {
    if (isSelecting) setSelected([asset], !selectedIds.has(asset.id));
    else navigation.navigate('AssetDetail', { assetId: asset.id });
  }

  function handleRowLongPress(asset: Asset): void {
    startSelecting();
    setSelected([asset], true);
  }

  return (
    <DataTable
      {...tableProps}
      allRows={assets}
      columns={columns}
      defaultSort={DEFAULT_ASSET_SORT}
      getMarkerColor={({ color }) => color ?? defaultColor}
      findWarning={({ hasCodeConflict }) => (hasCodeConflict ? 'Duplicate code' : undefined)}
      selectedIds={isSelecting ? selectedIds : undefined}
      onRowPress={handleRowPress}
      onRowLongPress={handleRowLongPress}
    />
  );
}
