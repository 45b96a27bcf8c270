import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays, type ConfirmOptions } from '@/contexts/OverlayContext';
import { useAction } from '@/hooks/useAction';
import {
  removeMembership,
  resendInvite,
  transferOwnership,
} from '@/services/members/memberChanges';
import { getMemberName } from '@/services/members/memberList';
import type { Member } from '@/types/api';

type MemberActions = Record<
  'resendInvite' | 'revokeInvite' | 'removeMember' | 'rejectKey' | 'transferOwnership',
  () => void
>;

/** Each action confirms if it must, and shows a toast. `onDone` follows all but `resendInvite`. */
export function useMemberActions(member: Member, onDone?: () => void): MemberActions {
  const project = useOpenProject();
  const { requestConfirmation, showToast } = useOverlays();
  const name = getMemberName(member);

  const resend = useAction(async () => {
    await resendInvite(project, member.id);
    showToast({ message: `Invite sent again to ${name}` });
  });

  const confirmedChange = useAction(
    async (
      applyChange: typeof removeMembership,
      options: ConfirmOptions & { successMessage: string },
    ) => {
      if (!(await requestConfirmation({ ...options, isDestructive: true }))) return;

      await applyChange(project, member.id);
      showToast({ message: options.successMessage });
      onDone?.();
    },
  );

  return {
    resendInvite: resend.run,
    revokeInvite: () =>
      confirmedChange.run(removeMembership, {
        title: 'Revoke this invite?',
        message: `${name} will no longer be able to join.`,
        confirmLabel: 'Revoke',
        successMessage: 'Invite revoked',
      }),
    removeMember: () =>
      confirmedChange.run(removeMembership, {
        title: `Remove ${name}?`,
        message:
          'The project leaves their phone and its key is renewed. What they have synced stays; anything still unsynced will be refused.',
        confirmLabel: 'Remove',
        successMessage: `${name} was removed`,
      }),
    rejectKey: () =>
      confirmedChange.run(removeMembership, {
        title: 'Do not approve them',
        message: `Compare the numbers once more. If they still differ, someone else may be using this account. Remove ${name}, and invite them again once you know why.`,
        confirmLabel: 'Remove',
        cancelLabel: 'Check again',
        successMessage: `${name} was removed`,
      }),
    transferOwnership: () =>
      confirmedChange.run(transferOwnership, {
        title: `Make ${name} the Owner?`,
        message: 'You become an Admin. Only the new Owner can hand the project back or delete it.',
        confirmLabel: 'Transfer',
        successMessage: `${name} is now the Owner`,
      }),
  };
}
