import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useFocusedStore } from '@/hooks/useFocusedStore';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import { countUnsynced } from '@/services/sync/countUnsynced';
import { isPending } from '@/services/sync/Outbox';
import { listConflictingAssets } from '@/services/syncReport/syncItems';
import type { Asset } from '@/types/records';

interface SyncCounts {
  unsyncedCount: number;
  /** True if a write was rejected, a notice is unread, an upload failed or a code is duplicated. */
  needsAttention: boolean;
}

export function useSyncCounts(project: ProjectSession): SyncCounts {
  const { outbox, photoUploader } = project;
  const entries = useFocusedStore(outbox.store.subscribe, outbox.store.getState);
  const uploads = useFocusedStore(photoUploader.uploads.subscribe, photoUploader.uploads.getState);
  const hasCodeConflict = useConflictingAssets(project).length > 0;

  return useMemo(() => {
    const pendingRecords = entries.filter(isPending).map(({ record }) => record);
    return {
      unsyncedCount: countUnsynced([...pendingRecords, ...uploads.map(({ photo }) => photo)]),
      needsAttention:
        hasCodeConflict ||
        pendingRecords.length < entries.length ||
        uploads.some(({ state }) => state === 'failed'),
    };
  }, [entries, uploads, hasCodeConflict]);
}

export function useConflictingAssets({ summary, records }: ProjectSession): readonly Asset[] {
  const membership = useStore(summary.store, (value) => value.membership);
  const assets = useFocusedStore(records.subscribe, () => records.getAssets());

  return useMemo(() => listConflictingAssets(assets, membership), [assets, membership]);
}
