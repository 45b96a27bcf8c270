import { useCallback, useMemo, type ReactNode } from 'react';

import { DataTable, type TableProps } from '@/components/table/DataTable';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberName } from '@/hooks/useMemberName';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecords } from '@/hooks/useRecords';
import { buildSampleColumns, DEFAULT_SAMPLE_SORT } from '@/services/tables/sampleColumns';
import type { Sample } from '@/types/records';

export function SampleTable(tableProps: TableProps<Sample>): ReactNode {
  const navigation = useAppNavigation();
  const project = useOpenProject();
  const assets = useRecords((records) => records.getAssets());
  const samples = useRecords((records) => records.getSamples());
  const fields = useRecords((records) => records.getFields());
  const defaultColor = useRecords((records) => records.getDefaultMarkerColor());
  const getMemberName = useMemberName();
  const { units } = usePreferences();

  const columns = useMemo(
    () => buildSampleColumns({ assets, samples, fields, units, getMemberName }),
    [assets, samples, fields, units, getMemberName],
  );
  const openSample = useCallback(
    ({ id }: Sample) => navigation.navigate('SampleDetail', { sampleId: id }),
    [navigation],
  );

  return (
    <DataTable
      {...tableProps}
      allRows={samples}
      columns={columns}
      defaultSort={DEFAULT_SAMPLE_SORT}
      getMarkerColor={({ assetId }) =>
        project.records.findRecord('asset', assetId)?.color ?? defaultColor
      }
      onRowPress={openSample}
    />
  );
}
