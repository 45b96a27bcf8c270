import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { findCodeError } from '@/services/assets/codeConflict';
import { getRecordName, type DeletableRecord } from '@/services/history/describeRecord';

/** Saves a deleted record, or an earlier version of a record, as the current version. */
export function useRestoreRecord(): ReturnType<typeof useAction<[DeletableRecord]>> {
  const project = useOpenProject();
  const { showToast } = useOverlays();

  return useAction(async (record: DeletableRecord) => {
    await project.saveRecords([{ ...record, deleted: false }]);

    const message = `${getRecordName(record)} restored`;
    const codeError = record.collection === 'asset' && findCodeError(project.records, record);
    showToast(codeError ? { message: `${message}. ${codeError}.`, isError: true } : { message });
  });
}
