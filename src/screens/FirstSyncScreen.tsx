import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/shared/Banner';
import { Card } from '@/components/shared/Card';
import { EmptyState } from '@/components/shared/EmptyState';
import { ErrorState } from '@/components/shared/ErrorState';
import { FieldLabel } from '@/components/shared/FieldLabel';
import { ListSkeleton } from '@/components/shared/ListSkeleton';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Screen } from '@/components/shared/Screen';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProjectName } from '@/hooks/useProjectSummary';

export function FirstSyncScreen(): ReactNode {
  return (
    <Screen title={useProjectName()}>
      <DownloadState />
    </Screen>
  );
}

function DownloadState(): ReactNode {
  const { sync } = useOpenProject();
  const { error, isSyncing, pulledFraction } = useStore(sync.progress);
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title="Not on this phone yet"
        message="Connect once to download this project. After that it works with no signal."
      />
    );
  }
  if (error && !isSyncing) {
    return (
      <ErrorState
        title="Could not download this project"
        error={error}
        onRetry={() => void sync.syncNow()}
      />
    );
  }

  return (
    <>
      <Banner
        tone="info"
        icon="cloud-download"
        title="Downloading for offline use."
        message="It carries on if you go back."
      />
      <Card>
        <View>
          <FieldLabel label="Downloaded" detail={`${Math.round(100 * pulledFraction)}%`} />
          <ProgressBar label="Downloaded" fraction={pulledFraction} />
        </View>
      </Card>
      <ListSkeleton rowCount={6} />
    </>
  );
}
