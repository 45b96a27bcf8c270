import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { hasPermission } from '@/services/access/permissions';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import { countUnsynced } from '@/services/sync/countUnsynced';
import { isPending } from '@/services/sync/Outbox';

interface SyncCounts {
  unsyncedCount: number;
  /** True if a write was rejected, a notice is unread, an upload failed or a code is duplicated. */
  needsAttention: boolean;
}

export function useSyncCounts(project: ProjectSession): SyncCounts {
  const entries = useStore(project.outbox.store);
  const uploads = useStore(project.photoUploader.uploads);
  const membership = useStore(project.summary.store, (summary) => summary.membership);
  const assets = useSyncExternalStore(project.records.subscribe, () => project.records.getAssets());

  const hasCodeConflict = useMemo(
    () => assets.some((asset) => asset.hasCodeConflict && hasPermission(membership, 'edit', asset)),
    [assets, membership],
  );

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
