import type { ReactNode } from 'react';

import { DraftSheet } from '@/components/sync/DraftSheet';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useRecords } from '@/hooks/useRecords';
import { useContinueDraft } from '@/hooks/useUnsavedDrafts';
import { getDraftTitle, listDraftValues } from '@/services/drafts/describeDraft';
import { discardDraft } from '@/services/drafts/discardDraft';
import type { FormDraft } from '@/services/drafts/formDraft';

interface FormDraftSheetProps {
  draft: FormDraft;
  onClose: () => void;
}

export function FormDraftSheet({ draft, onClose }: FormDraftSheetProps): ReactNode {
  const project = useOpenProject();
  const fields = useRecords((records) => records.getFields());
  const continueDraft = useContinueDraft(draft);

  return (
    <DraftSheet
      title={getDraftTitle(draft)}
      values={listDraftValues(draft, fields)}
      photos={draft.photos}
      startedAt={draft.startedAt}
      removeDraft={() => discardDraft(project, draft)}
      onContinue={continueDraft}
      onClose={onClose}
    />
  );
}
