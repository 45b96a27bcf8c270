import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { usePermission } from '@/hooks/useProjectSummary';
import { useConflictingAssets } from '@/hooks/useSyncCounts';
import { useUnsavedDrafts } from '@/hooks/useUnsavedDrafts';
import { buildSyncReport, type SyncReport } from '@/services/syncReport/syncItems';

export function useSyncReport(): SyncReport {
  const project = useOpenProject();
  const { records } = project;
  const drafts = useUnsavedDrafts();
  const canUpload = usePermission('create');
  const entries = useStore(project.outbox.store);
  const uploads = useStore(project.photoUploader.uploads);
  const corruptRecords = useStore(project.sync.progress, (progress) => progress.corruptRecords);
  const conflictingAssets = useConflictingAssets(project);

  return useMemo(
    () =>
      buildSyncReport({
        drafts,
        entries,
        uploads,
        canUpload,
        conflictingAssets,
        corruptRecords,
        records,
      }),
    [drafts, entries, uploads, canUpload, conflictingAssets, corruptRecords, records],
  );
}
