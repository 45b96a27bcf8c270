import type { ReactNode } from 'react';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function AccessEndedScreen(): ReactNode {
  const navigation = useAppNavigation();

  return (
    <Screen title="Project closed">
      <EmptyState
        icon="lock"
        title="You no longer have access"
        message="Your access has ended, or the project was deleted. Its data has been removed from this phone."
      >
        <Button label="Back to Projects" onPress={() => navigation.popTo('Projects')} />
      </EmptyState>
    </Screen>
  );
}
