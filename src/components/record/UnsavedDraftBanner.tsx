import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useContinueDraft, useUnsavedDrafts } from '@/hooks/useUnsavedDrafts';
import { getDraftAssetName } from '@/services/drafts/describeDraft';
import type { FormDraft } from '@/services/drafts/formDraft';
import { formatRelativeDay } from '@/utils/formatDate';

/** Leads to the drafts that interrupted forms left, for one asset or for the whole project. */
export function UnsavedDraftBanner({ assetId }: { assetId?: string }): ReactNode {
  const drafts = useUnsavedDrafts().filter((draft) => !assetId || draft.assetId === assetId);
  const [draft] = drafts;
  if (!draft) return null;

  const assetName = assetId ? '' : getDraftAssetName(draft);
  const message = assetName || `You started it ${formatRelativeDay(draft.startedAt)}.`;
  return <DraftBanner draft={draft} message={message} draftCount={drafts.length} />;
}

interface DraftBannerProps {
  draft: FormDraft;
  message: string;
  draftCount: number;
}

function DraftBanner({ draft, message, draftCount }: DraftBannerProps): ReactNode {
  const navigation = useAppNavigation();
  const continueDraft = useContinueDraft(draft);
  const isOnlyDraft = draftCount === 1;

  return (
    <Banner
      tone="warning"
      icon="edit-note"
      title={isOnlyDraft ? `Unsaved ${draft.collection}.` : undefined}
      message={isOnlyDraft ? message : `You have ${draftCount} unsaved drafts.`}
      action={
        isOnlyDraft && continueDraft
          ? { label: 'Continue', onPress: continueDraft }
          : { label: 'Review', onPress: () => navigation.navigate('Sync') }
      }
    />
  );
}
