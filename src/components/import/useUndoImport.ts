import { sumBy } from 'es-toolkit';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAction } from '@/hooks/useAction';
import {
  formatRecordCount,
  listImportedRecords,
  undoImport,
  type CompletedImport,
} from '@/services/import/commitImport';

/** Confirms, then deletes the records of `completedImport`. */
export function useUndoImport(
  completedImport: CompletedImport,
  onUndone?: () => void,
): { run: () => void; isRunning: boolean } {
  const project = useOpenProject();
  const { requestConfirmation, showToast } = useOverlays();

  return useAction(async () => {
    const records = listImportedRecords(project.records, completedImport);
    const sampleCount = sumBy(records, ({ id }) => project.records.getAssetSamples(id).length);
    const subjects = [
      formatRecordCount(records.length, completedImport.kind),
      sampleCount > 0 && `the ${formatRecordCount(sampleCount, 'samples')} taken there`,
    ];
    const isConfirmed = await requestConfirmation({
      title: 'Undo this import?',
      message: `This moves ${subjects.filter(Boolean).join(' and ')} to Recently deleted, for the whole team.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await undoImport(project, completedImport);
    showToast({ message: 'Import undone' });
    onUndone?.();
  });
}
