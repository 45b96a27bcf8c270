import { useCallback } from 'react';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { loadFormDraft, type FormDraft } from '@/services/records/formDraft';

/** Loads a form's draft once. Returns null while it loads. */
export function useFormDraft<Values>(
  name: string,
  editedRecordId?: string,
): FormDraft<Values> | null {
  const project = useOpenProject();
  const result = useAsyncResult(
    useCallback(
      () => loadFormDraft<Values>(project, name, editedRecordId),
      [project, name, editedRecordId],
    ),
  );
  return result.status === 'success' ? result.value : null;
}
