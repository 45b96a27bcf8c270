import type { ReactNode } from 'react';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Replaces a screen that was open when the user stopped being an Owner or Admin. */
export function ManagersOnlyScreen({ title }: { title: string }): ReactNode {
  const navigation = useAppNavigation();

  return (
    <Screen title={title}>
      <EmptyState
        icon="lock"
        title="Your role has changed"
        message="Only the Owner and Admins can manage members."
      >
        <Button label="Back to Members" onPress={() => navigation.popTo('Members')} />
      </EmptyState>
    </Screen>
  );
}
