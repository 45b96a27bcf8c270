import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import { usePermission } from '@/hooks/useProjectSummary';
import { useConflictingAssets } from '@/hooks/useSyncCounts';
import { useUnsavedDrafts } from '@/hooks/useUnsavedDrafts';
import { buildSyncReport, type SyncReport } from '@/services/syncReport/syncItems';

export function useSyncReport(): SyncReport {
  const project = useOpenProject();
  const { records, drawingDrafts } = project;
  const drafts = useUnsavedDrafts();
  const drawings = useFocusedStore(drawingDrafts.store.subscribe, drawingDrafts.store.getState);
  const canUpload = usePermission('create');
  const entries = useStore(project.outbox.store);
  const uploads = useStore(project.photoUploader.uploads);
  const corruptRecords = useStore(project.sync.progress, (progress) => progress.corruptRecords);
  const conflictingAssets = useConflictingAssets(project);

  return useMemo(
    () =>
      buildSyncReport({
        drafts,
        drawings,
        entries,
        uploads,
        canUpload,
        conflictingAssets,
        corruptRecords,
        records,
      }),
    [drafts, drawings, entries, uploads, canUpload, conflictingAssets, corruptRecords, records],
  );
}
