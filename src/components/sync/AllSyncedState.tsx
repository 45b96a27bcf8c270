import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/shared/EmptyState';
import { useOpenProject } from '@/contexts/OpenProjectContext';

interface AllSyncedStateProps {
  canSync: boolean;
  children: ReactNode;
}

export function AllSyncedState({ canSync, children }: AllSyncedStateProps): ReactNode {
  const hasFailed = useStore(useOpenProject().sync.progress, ({ error }) => error !== null);
  const isCurrent = canSync && !hasFailed;

  return (
    <EmptyState
      icon="check"
      tone="success"
      title={isCurrent ? 'Everything is synced' : 'Nothing to upload'}
      message={
        isCurrent
          ? 'Your team has all your work, and this phone has their latest changes.'
          : 'Your team has all your work. Their latest changes will arrive at the next sync.'
      }
    >
      {children}
    </EmptyState>
  );
}
