import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/shared/Banner';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission, useProjectName, useProjectSummary } from '@/hooks/useProjectSummary';
import { getErrorMessage } from '@/services/getErrorMessage';

/** Says why work is not syncing, if it is not. */
export function SyncStateBanner({ hasRejectedWrites }: { hasRejectedWrites: boolean }): ReactNode {
  const projectName = useProjectName();
  const { status } = useProjectSummary();
  const canCreate = usePermission('create');
  const isOnline = useIsOnline();
  const error = useStore(useOpenProject().sync.progress, (progress) => progress.error);

  if (status === 'accessLost') {
    return (
      <Banner
        tone="danger"
        icon="lock"
        title={`You no longer have access to ${projectName}.`}
        message="Your unsent work is kept on this phone. Share it now, or retry if your access returns."
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="wifi-off"
        title="You’re offline."
        message="Everything is saved on this phone and will upload when you reconnect."
      />
    );
  }
  if (status === 'awaitingApproval') {
    return (
      <Banner
        tone="info"
        icon="hourglass-empty"
        title="Waiting for approval."
        message="Your work is saved on this phone and will upload once an Owner or Admin approves you."
      />
    );
  }
  if (error) {
    return (
      <Banner
        tone="danger"
        icon="sync-problem"
        title="Could not sync."
        message={`${getErrorMessage(error)} Your work is safe on this phone.`}
      />
    );
  }
  if (hasRejectedWrites && !canCreate) {
    return (
      <Banner
        tone="warning"
        icon="visibility"
        title="You are now a Viewer."
        message="Your refused work is kept on this phone. You can retry it if you become an Editor again."
      />
    );
  }
  return null;
}
