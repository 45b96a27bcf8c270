import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useContinueDraft, useUnsavedDrafts } from '@/hooks/useUnsavedDrafts';
import { getDraftTitle } from '@/services/drafts/describeDraft';
import type { FormDraft } from '@/services/drafts/formDraft';

/** Leads to the drafts that interrupted forms left, for one asset or for the whole project. */
export function UnsavedDraftBanner({ assetId }: { assetId?: string }): ReactNode {
  const drafts = useUnsavedDrafts().filter((draft) => !assetId || draft.assetId === assetId);
  const [latestDraft, ...otherDrafts] = drafts;
  if (!latestDraft) return null;

  return <LatestDraftBanner draft={latestDraft} otherCount={otherDrafts.length} />;
}

interface LatestDraftBannerProps {
  draft: FormDraft;
  otherCount: number;
}

function LatestDraftBanner({ draft, otherCount }: LatestDraftBannerProps): ReactNode {
  const navigation = useAppNavigation();
  const continueDraft = useContinueDraft(draft);
  const title = getDraftTitle(draft);

  return (
    <Banner
      tone="warning"
      icon="edit-note"
      title="Not saved yet."
      message={otherCount === 0 ? title : `${title}, and ${otherCount} more`}
      action={
        continueDraft && otherCount === 0
          ? { label: 'Continue', onPress: continueDraft }
          : { label: 'Review', onPress: () => navigation.navigate('Sync') }
      }
    />
  );
}
