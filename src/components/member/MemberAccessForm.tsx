import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { AccessFields } from '@/components/member/AccessFields';
import { ActionSheet } from '@/components/shared/ActionSheet';
import { Button } from '@/components/shared/Button';
import { ConnectionBanner } from '@/components/shared/ConnectionBanner';
import { Screen } from '@/components/shared/Screen';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMemberActions } from '@/hooks/useMemberActions';
import { usePermission } from '@/hooks/useProjectSummary';
import { normalizeAccess, toAccessRequest } from '@/services/members/accessRequest';
import { updateMemberAccess } from '@/services/members/memberChanges';
import { getMemberName } from '@/services/members/memberList';
import type { Member } from '@/types/api';

export function MemberAccessForm({ member }: { member: Member }): ReactNode {
  const project = useOpenProject();
  const navigation = useAppNavigation();
  const isDisabled = !useIsOnline();
  const canTransfer = usePermission('transferOwnership');
  const { showToast } = useOverlays();
  const [initialMember] = useState(member);
  const [access, setAccess] = useState(() => toAccessRequest(member));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isDirty = !isEqual(
    normalizeAccess(access),
    normalizeAccess(toAccessRequest(initialMember)),
  );
  const { allowLeaving } = useDiscardGuard(isDirty);
  const name = getMemberName(member);
  const isInvite = member.status === 'invited';

  function closeScreen(): void {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  const actions = useMemberActions(member, closeScreen);
  const save = useAction(async () => {
    await updateMemberAccess(project, initialMember, access);
    showToast({ message: `Access saved for ${name}` });
    closeScreen();
  });

  return (
    <Screen
      title={name}
      subtitle={isInvite ? 'Invite pending' : member.email}
      actions={[{ icon: 'more-vert', label: 'More actions', onPress: () => setIsMenuOpen(true) }]}
      footer={
        <Button
          label="Save changes"
          onPress={save.run}
          isLoading={save.isRunning}
          isDisabled={isDisabled || !isDirty}
        />
      }
    >
      <ConnectionBanner message="Changing access needs a connection." />
      <AccessFields access={access} onChange={setAccess} member={member} />
      {isMenuOpen && (
        <ActionSheet
          title={name}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            canTransfer &&
              !isInvite && {
                icon: 'swap-horiz',
                title: 'Transfer ownership',
                subtitle: member.isApproved ? 'You become an Admin' : 'Approve them first',
                isDisabled: isDisabled || !member.isApproved,
                onPress: actions.transferOwnership,
              },
            {
              icon: 'person-remove',
              tone: 'danger',
              title: isInvite ? 'Revoke invite' : 'Remove from project',
              isDisabled,
              onPress: isInvite ? actions.revokeInvite : actions.removeMember,
            },
          ]}
        />
      )}
    </Screen>
  );
}
