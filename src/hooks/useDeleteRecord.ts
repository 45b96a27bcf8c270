import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useErrorToast } from '@/hooks/useAction';
import { useRestoreRecord } from '@/hooks/useRestoreRecord';
import {
  describeDeletion,
  getRecordName,
  type DeletableRecord,
} from '@/services/history/describeRecord';

/**
 * Returns a function that confirms, deletes and offers Undo. It resolves to false if the user
 * cancels or the write fails, and it shows a failure itself.
 */
export function useDeleteRecord(): (record: DeletableRecord) => Promise<boolean> {
  const project = useOpenProject();
  const { requestConfirmation, showToast } = useOverlays();
  const showError = useErrorToast();
  const restore = useRestoreRecord();

  return async (record) => {
    const isConfirmed = await requestConfirmation({
      ...describeDeletion(record, project.records),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    // A write carries the whole record, and a teammate can edit it while the dialog or toast shows.
    const getLatestVersion = () =>
      project.records.findRecord(record.collection, record.id) ?? record;

    try {
      await project.saveRecords([{ ...getLatestVersion(), deleted: true }]);
    } catch (error) {
      showError(error);
      return false;
    }

    showToast({
      message: `${getRecordName(record)} deleted`,
      action: { label: 'Undo', onPress: () => restore.run(getLatestVersion()) },
    });
    return true;
  };
}
