import { useMemo } from 'react';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import { usePermission, useProjectSummary } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { listUnsavedDrafts, type FormDraft } from '@/services/drafts/formDraft';

/** The drafts of interrupted forms, latest first. A covered screen catches up when focused. */
export function useUnsavedDrafts(): FormDraft[] {
  const { formDrafts, records } = useOpenProject();
  const drafts = useFocusedStore(formDrafts.store.subscribe, formDrafts.store.getState);

  return useMemo(() => listUnsavedDrafts(drafts, records), [drafts, records]);
}

/** Returns the function that opens the form of `draft`, or undefined if the user cannot save it. */
export function useContinueDraft(draft: FormDraft): (() => void) | undefined {
  const { collection, recordId, isNewRecord, assetId } = draft;
  const navigation = useAppNavigation();
  const { status } = useProjectSummary();
  const baseRecord = useRecords((records) => records.findById(isNewRecord ? assetId : recordId));
  const canSave = usePermission(isNewRecord ? 'create' : 'edit', baseRecord);
  if (status !== 'ready' || !canSave) return undefined;

  if (collection === 'asset' && isNewRecord)
    return () => navigation.navigate('AssetForm', { draftId: recordId });
  if (!baseRecord) return undefined;
  if (collection === 'asset') return () => navigation.navigate('AssetForm', { assetId });

  const sampleId = isNewRecord ? undefined : recordId;
  return () => navigation.navigate('SampleForm', { assetId, sampleId });
}
