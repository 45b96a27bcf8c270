import type { ReactNode } from 'react';

import { ApprovalCard } from '@/components/member/ApprovalCard';
import { InviteRow } from '@/components/member/InviteRow';
import { MemberRow } from '@/components/member/MemberRow';
import { AppText } from '@/components/shared/AppText';
import { ListGroup } from '@/components/shared/ListGroup';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { usePermission, useProjectSummary } from '@/hooks/useProjectSummary';
import type { MemberGroups } from '@/services/members/memberList';

export function MemberSections({ groups }: { groups: MemberGroups }): ReactNode {
  const { team, invites, unapproved } = groups;
  const { status, membership } = useProjectSummary();
  const canManage = usePermission('manageMembers');
  // Approving encrypts the keyring to the member, so it needs a device that holds the keyring.
  const approvable =
    canManage && status === 'ready' ? unapproved.filter(({ id }) => id !== membership.id) : [];

  return (
    <>
      {approvable.length > 0 && (
        <SectionTitle title={`Waiting for approval · ${approvable.length}`} />
      )}
      {approvable.map((member) => (
        <ApprovalCard key={member.id} member={member} />
      ))}

      <SectionTitle title={`Team · ${team.length}`} />
      <ListGroup>
        {team.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </ListGroup>
      {!canManage && (
        <AppText variant="caption" color="textMuted">
          Only the Owner and Admins can change the team.
        </AppText>
      )}

      {canManage && invites.length > 0 && (
        <>
          <SectionTitle title={`Pending invites · ${invites.length}`} />
          <ListGroup>
            {invites.map((invite) => (
              <InviteRow key={invite.id} invite={invite} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
