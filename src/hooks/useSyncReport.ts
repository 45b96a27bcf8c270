import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useConflictingAssets } from '@/hooks/useSyncCounts';
import { buildSyncReport, type SyncReport } from '@/services/syncReport/syncItems';

export function useSyncReport(): SyncReport {
  const project = useOpenProject();
  const { records } = project;
  const entries = useStore(project.outbox.store);
  const uploads = useStore(project.photoUploader.uploads);
  const corruptRecords = useStore(project.sync.progress, (progress) => progress.corruptRecords);
  const conflictingAssets = useConflictingAssets(project);

  return useMemo(
    () => buildSyncReport({ entries, uploads, conflictingAssets, corruptRecords, records }),
    [entries, uploads, conflictingAssets, corruptRecords, records],
  );
}
