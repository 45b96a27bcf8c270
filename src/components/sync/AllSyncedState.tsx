import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useSyncNow } from '@/hooks/useSyncNow';

export function AllSyncedState({ canSync }: { canSync: boolean }): ReactNode {
  const syncNow = useSyncNow();
  const hasFailed = useStore(useOpenProject().sync.progress, ({ error }) => error !== null);
  const isCurrent = canSync && !hasFailed;

  return (
    <EmptyState
      icon="check"
      tone="success"
      title={isCurrent ? 'Everything is synced' : 'Nothing to upload'}
      message={
        isCurrent
          ? 'Your team has all your work, and you have theirs.'
          : 'Your team has all your work. Their latest changes will arrive at the next sync.'
      }
    >
      {canSync && (
        <Button
          variant="secondary"
          icon="sync"
          label="Sync now"
          isLoading={syncNow.isRunning}
          onPress={syncNow.run}
        />
      )}
    </EmptyState>
  );
}
