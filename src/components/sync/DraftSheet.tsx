import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { EnteredValues } from '@/components/sync/EnteredValues';
import { UnsentWorkSheet } from '@/components/sync/UnsentWorkSheet';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useDiscardWork } from '@/hooks/useDiscardWork';
import { useRecords } from '@/hooks/useRecords';
import { useContinueDraft } from '@/hooks/useUnsavedDrafts';
import { getDraftTitle, listDraftValues } from '@/services/drafts/describeDraft';
import { discardDraft } from '@/services/drafts/discardDraft';
import type { FormDraft } from '@/services/drafts/formDraft';
import { formatDateTime } from '@/utils/formatDate';

interface DraftSheetProps {
  draft: FormDraft;
  onClose: () => void;
}

export function DraftSheet({ draft, onClose }: DraftSheetProps): ReactNode {
  const project = useOpenProject();
  const fields = useRecords((records) => records.getFields());
  const continueDraft = useContinueDraft(draft);
  const discardWork = useDiscardWork();
  const startedRow = { label: 'Started', value: formatDateTime(draft.startedAt) };

  function handleContinue(): void {
    onClose();
    continueDraft?.();
  }

  function handleDiscard(): void {
    discardWork({
      title: 'Discard this draft?',
      message: 'It exists only on this phone, so you cannot get it back.',
      removeWork: () => discardDraft(project, draft),
    });
  }

  return (
    <UnsentWorkSheet
      title={getDraftTitle(draft)}
      action={continueDraft && { label: 'Continue', onPress: handleContinue }}
      onDiscard={handleDiscard}
      onClose={onClose}
    >
      <Banner
        tone="warning"
        icon="edit-note"
        title="Not saved yet."
        message={
          continueDraft
            ? 'Only this phone has it.'
            : 'It is kept on this phone, so you can save it if your access returns.'
        }
      />
      <EnteredValues
        values={[...listDraftValues(draft, fields), startedRow]}
        photos={draft.photos}
      />
    </UnsentWorkSheet>
  );
}
