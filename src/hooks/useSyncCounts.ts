import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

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
  const entries = useStore(project.outbox.store);
  const uploads = useStore(project.photoUploader.uploads);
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
  const assets = useSyncExternalStore(records.subscribe, () => records.getAssets());

  return useMemo(() => listConflictingAssets(assets, membership), [assets, membership]);
}
