import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { useOverlays } from '@/contexts/OverlayContext';
import type { DraftStatus } from '@/hooks/useRecordForm';
import { formatRelativeDay } from '@/utils/formatDate';

interface DraftBannersProps {
  status: DraftStatus;
  /** What the user should know before saving a restored draft. */
  restoreHint: string;
}

export function DraftBanners({ status, restoreHint }: DraftBannersProps): ReactNode {
  const { canSave, hasStorageFailed, restoredDraftAt, resetForm } = status;
  const { requestConfirmation } = useOverlays();

  async function handleClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear this draft?',
      message: 'Its values and photos will be removed.',
      confirmLabel: 'Clear draft',
      isDestructive: true,
    });
    if (isConfirmed) resetForm();
  }

  return (
    <>
      {!canSave && (
        <Banner
          tone="warning"
          icon="lock-outline"
          title="Your access has changed."
          message="You cannot save this now. It stays on this phone as a draft."
        />
      )}
      {hasStorageFailed && (
        <Banner
          tone="warning"
          icon="sd-card-alert"
          title="The draft could not be stored."
          message="Keep the app open and free up some space."
        />
      )}
      {restoredDraftAt !== null && (
        <Banner
          tone="info"
          icon="history"
          title="Draft restored."
          message={`You started it ${formatRelativeDay(restoredDraftAt)}. ${restoreHint}`}
          action={{ label: 'Clear', onPress: () => void handleClear() }}
        />
      )}
    </>
  );
}
