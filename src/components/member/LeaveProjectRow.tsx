import type { ReactNode } from 'react';

import { ListRow } from '@/components/shared/ListRow';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { leaveProject } from '@/services/members/memberChanges';

export function LeaveProjectRow(): ReactNode {
  const project = useOpenProject();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { requestConfirmation, showToast } = useOverlays();

  const leave = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Leave this project?',
      message:
        'It is removed from your phone, and what you have synced stays with the team. To come back you need a new invite.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    // Leaving unmounts the project's navigator, so the root navigator handles the action.
    const rootNavigation = navigation.getParent<typeof navigation>();
    await leaveProject(project);
    rootNavigation.popTo('Projects');
    showToast({ message: 'You left the project' });
  });

  return (
    <ListRow
      icon="logout"
      tone="danger"
      title="Leave project"
      hasChevron={false}
      isDisabled={!isOnline || leave.isRunning}
      onPress={leave.run}
    />
  );
}
