import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { EnteredValues } from '@/components/sync/EnteredValues';
import { UnsentWorkSheet } from '@/components/sync/UnsentWorkSheet';
import { useDiscardWork } from '@/hooks/useDiscardWork';
import type { PhotoDraft } from '@/services/photos/PhotoFiles';
import type { LabelledValue } from '@/services/syncReport/listWriteValues';
import { formatDateTime } from '@/utils/formatDate';

interface DraftSheetProps {
  title: string;
  values: readonly LabelledValue[];
  photos: readonly PhotoDraft[];
  startedAt: number;
  removeDraft: () => Promise<void>;
  /** Omitted if the user cannot save the draft. */
  onContinue?: () => void;
  onClose: () => void;
}

export function DraftSheet(props: DraftSheetProps): ReactNode {
  const { title, values, photos, startedAt, removeDraft, onContinue, onClose } = props;
  const discardWork = useDiscardWork();
  const startedRow = { label: 'Started', value: formatDateTime(startedAt) };

  function handleContinue(): void {
    onClose();
    onContinue?.();
  }

  function handleDiscard(): void {
    discardWork({
      title: 'Discard this draft?',
      message: 'It exists only on this phone, so you cannot get it back.',
      removeWork: removeDraft,
    });
  }

  return (
    <UnsentWorkSheet
      title={title}
      action={onContinue && { label: 'Continue', onPress: handleContinue }}
      onDiscard={handleDiscard}
      onClose={onClose}
    >
      <Banner
        tone="warning"
        icon="edit-note"
        title="Not saved yet."
        message={
          onContinue
            ? 'Only this phone has it.'
            : 'It is kept on this phone, so you can save it if your access returns.'
        }
      />
      <EnteredValues values={[...values, startedRow]} photos={photos} />
    </UnsentWorkSheet>
  );
}
