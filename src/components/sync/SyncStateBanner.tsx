import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/shared/Banner';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission, useProjectName, useProjectSummary } from '@/hooks/useProjectSummary';
import { getErrorMessage } from '@/services/getErrorMessage';
import { SPACING } from '@/theme/metrics';

type BannerProps = ComponentProps<typeof Banner>;

const OFFLINE_BANNER: BannerProps = {
  tone: 'warning',
  icon: 'wifi-off',
  title: 'You’re offline.',
  message: 'Everything is saved on this phone and will upload when you reconnect.',
};

const AWAITING_APPROVAL_BANNER: BannerProps = {
  tone: 'info',
  icon: 'hourglass-empty',
  title: 'Waiting for approval.',
  message: 'Your work is saved on this phone and will upload once an Owner or Admin approves you.',
};

const DEMOTED_BANNER: BannerProps = {
  tone: 'warning',
  icon: 'visibility',
  title: 'You are now a Viewer.',
  message:
    'Your refused work is kept on this phone. You can retry it if you become an Editor again.',
};

/** Says why work is not syncing. It renders nothing while sync works. */
export function SyncStateBanner({ hasRejectedWork }: { hasRejectedWork: boolean }): ReactNode {
  const bannerProps = useBannerProps(hasRejectedWork);
  if (!bannerProps) return null;

  return (
    <View style={styles.banner}>
      <Banner {...bannerProps} />
    </View>
  );
}

function useBannerProps(hasRejectedWork: boolean): BannerProps | null {
  const projectName = useProjectName();
  const { status } = useProjectSummary();
  const canCreate = usePermission('create');
  const isOnline = useIsOnline();
  const error = useStore(useOpenProject().sync.progress, (progress) => progress.error);

  if (status === 'accessLost') {
    return {
      tone: 'danger',
      icon: 'lock',
      title: `You no longer have access to ${projectName}.`,
      message:
        'Your unsynced work is kept on this phone, so you can send it if your access returns.',
    };
  }
  if (!isOnline) return OFFLINE_BANNER;
  if (status === 'awaitingApproval') return AWAITING_APPROVAL_BANNER;
  if (error) {
    const message = `${getErrorMessage(error)} Your work is safe on this phone.`;
    return { tone: 'danger', icon: 'sync-problem', title: 'Could not sync.', message };
  }
  return hasRejectedWork && !canCreate ? DEMOTED_BANNER : null;
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.md },
});
