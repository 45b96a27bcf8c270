import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ManagersOnlyScreen } from '@/components/member/ManagersOnlyScreen';
import { MemberAccessForm } from '@/components/member/MemberAccessForm';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { usePermission } from '@/hooks/useProjectSummary';
import { getMemberName } from '@/services/members/memberList';

const TITLE = 'Member access';

export function MemberAccessScreen(): ReactNode {
  const { membershipId } = useRouteParams<'MemberAccess'>();
  const navigation = useAppNavigation();
  const canManage = usePermission('manageMembers');
  const member = useStore(useOpenProject().members.store, (list) =>
    list?.members.find(({ id }) => id === membershipId),
  );

  if (!canManage) return <ManagersOnlyScreen title={TITLE} />;
  if (member && member.role !== 'owner')
    return <MemberAccessForm key={member.id} member={member} />;

  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="person"
        title={member ? `${getMemberName(member)} is the Owner` : 'No longer in this project'}
        message={
          member
            ? 'The Owner always has access to everything.'
            : 'This person has left or was removed.'
        }
      >
        <Button label="Back to Members" onPress={() => navigation.popTo('Members')} />
      </EmptyState>
    </Screen>
  );
}
