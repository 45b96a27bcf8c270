import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAction } from '@/hooks/useAction';
import { useDiscardWork } from '@/hooks/useDiscardWork';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission, useProjectSummary } from '@/hooks/useProjectSummary';
import { countUnsynced } from '@/services/sync/countUnsynced';
import {
  listEntriesToDiscard,
  listEntriesToRetry,
  type WriteGroup,
} from '@/services/syncReport/writeGroups';
import { runInBackground, UserError } from '@/utils/errors';
import { formatCount } from '@/utils/formatNumber';

/** Without a `group`, an action applies to every rejected write, and a retry to every photo too. */
export interface RejectedWriteActions {
  canRetry: boolean;
  retryWrites: (group?: WriteGroup) => void;
  discardWrites: (group?: WriteGroup) => void;
}

export function useRejectedWrites(): RejectedWriteActions {
  const project = useOpenProject();
  const discardWork = useDiscardWork();
  const { status } = useProjectSummary();
  const isOnline = useIsOnline();
  const canRetry = usePermission('create') && status === 'ready';

  const retry = useAction(async (group?: WriteGroup) => {
    const rejectedEntries = project.outbox.getRejectedWrites();
    const entries = group ? listEntriesToRetry(group, rejectedEntries) : rejectedEntries;
    await project.retryWrites(entries);
    if (!group) runInBackground(project.photoUploader.retryAllUploads());
    if (!isOnline) return;

    await project.sync.syncNow();
    const retriedIds = new Set(entries.map(({ record }) => record.writeId));
    if (project.outbox.getRejectedWrites().some(({ record }) => retriedIds.has(record.writeId))) {
      throw new UserError('Refused again. Ask an Owner or Admin to check your access.');
    }
  });

  function discardWrites(group?: WriteGroup): void {
    const rejectedEntries = project.outbox.getRejectedWrites();
    const entries = group ? listEntriesToDiscard(group, rejectedEntries) : rejectedEntries;
    const changeCount = countUnsynced(entries.map(({ record }) => record));
    const samplesWarning = group && changeCount > 1 ? 'The samples of this asset go with it. ' : '';
    discardWork({
      title: `Discard ${changeCount === 1 ? 'this change' : formatCount(changeCount, 'change')}?`,
      message: `${samplesWarning}Refused work exists only on this phone, so you cannot get it back.`,
      removeWork: () => project.discardWrites(entries),
    });
  }

  return { canRetry, retryWrites: retry.run, discardWrites };
}
