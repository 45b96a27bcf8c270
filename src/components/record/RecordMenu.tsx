import type { ReactNode } from 'react';

import { ActionSheet, type SheetAction } from '@/components/shared/ActionSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { usePermission } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { getRecordName } from '@/services/history/describeRecord';
import type { Asset, Sample } from '@/types/records';

interface RecordMenuProps {
  record: Asset | Sample;
  /** Listed between History and Delete. */
  actions?: readonly (SheetAction | false)[];
  onClose: () => void;
}

/** The overflow menu of a detail screen. */
export function RecordMenu({ record, actions = [], onClose }: RecordMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteRecord();
  const samples = useRecords((records) =>
    record.collection === 'asset' ? records.getAssetSamples(record.id) : undefined,
  );
  const canDelete = usePermission('delete', { createdBy: record.createdBy, samples });

  async function handleDelete(): Promise<void> {
    if (await deleteRecord(record)) navigation.goBack();
  }

  return (
    <ActionSheet
      title={getRecordName(record)}
      actions={[
        {
          icon: 'history',
          title: 'History',
          onPress: () => navigation.navigate('History', { recordId: record.id }),
        },
        ...actions,
        canDelete && {
          icon: 'delete-outline',
          tone: 'danger',
          title: 'Delete',
          onPress: () => void handleDelete(),
        },
      ]}
      onClose={onClose}
    />
  );
}
