import { useStore } from 'zustand';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { getOwnerId } from '@/services/sync/countUnsynced';
import { isPending } from '@/services/sync/Outbox';

/** True while the asset or sample, or one of its photos, has not reached the server. */
export function useIsUnsynced(recordId: string): boolean {
  const { outbox, photoUploader } = useOpenProject();
  const hasPendingWrite = useStore(outbox.store, (entries) =>
    entries.some((entry) => isPending(entry) && getOwnerId(entry.record) === recordId),
  );
  const hasPendingUpload = useStore(photoUploader.uploads, (uploads) =>
    uploads.some(({ photo }) => getOwnerId(photo) === recordId),
  );
  return hasPendingWrite || hasPendingUpload;
}
