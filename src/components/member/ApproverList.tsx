import type { ReactNode } from 'react';

import { Avatar } from '@/components/member/Avatar';
import { RoleBadge } from '@/components/project/RoleBadge';
import { Banner } from '@/components/shared/Banner';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { ListSkeleton } from '@/components/shared/ListSkeleton';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { useMembers } from '@/hooks/useMembers';
import { useProjectSummary } from '@/hooks/useProjectSummary';
import { isManagerRole } from '@/services/access/permissions';
import { getErrorMessage } from '@/services/getErrorMessage';
import { getMemberName } from '@/services/members/memberList';
import type { Role } from '@/types/api';

/** Lists who can approve this user. If nobody can, it says how to get back in. */
export function ApproverList(): ReactNode {
  const { membership } = useProjectSummary();
  const { groups, error, refetchMembers } = useMembers();

  if (!groups && error)
    return (
      <Banner
        tone="warning"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: refetchMembers }}
      />
    );
  if (!groups) return <ListSkeleton rowCount={1} />;

  const keyHolders = groups.approved.filter(({ id }) => id !== membership.id);
  const approvers = keyHolders.filter(({ role }) => isManagerRole(role));
  if (approvers.length === 0) {
    return (
      <Banner
        tone="warning"
        title="Nobody can approve you yet."
        message={getRecoveryAdvice(membership.role, keyHolders.length)}
      />
    );
  }

  return (
    <>
      <SectionTitle title="Who can approve you" />
      <ListGroup>
        {approvers.map((approver) => (
          <ListRow
            key={approver.id}
            leading={<Avatar name={getMemberName(approver)} />}
            title={getMemberName(approver)}
            subtitle={approver.email}
            trailing={<RoleBadge role={approver.role} />}
          />
        ))}
      </ListGroup>
    </>
  );
}

function getRecoveryAdvice(role: Role, keyHolderCount: number): string {
  if (!isManagerRole(role)) return 'The Owner needs to get back into the project first.';
  return keyHolderCount > 0
    ? 'In Members, make a teammate an Admin. They can then approve you.'
    : 'Only an earlier recovery key can open this project. It stays stored until you find one.';
}
