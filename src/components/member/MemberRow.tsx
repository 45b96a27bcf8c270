import { parseISO } from 'date-fns';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/member/Avatar';
import { RoleBadge } from '@/components/project/RoleBadge';
import { ListRow } from '@/components/shared/ListRow';
import { useUser } from '@/contexts/UserSessionContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePermission } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { isExpired, ROLE_LABELS } from '@/services/access/permissions';
import { describeAccess } from '@/services/members/describeAccess';
import { getMemberName } from '@/services/members/memberList';
import { countAssignedAssets } from '@/services/members/visibleRecords';
import type { Member } from '@/types/api';
import { formatRelativeDay } from '@/utils/formatDate';

export function MemberRow({ member }: { member: Member }): ReactNode {
  const navigation = useAppNavigation();
  const canManage = usePermission('manageMembers');
  const isSelf = member.userId === useUser().userId;
  const assignedCount = useRecords((records) => countAssignedAssets(records, member.assetIds));
  const isLargeText = useIsLargeText();
  const name = getMemberName(member);
  const isEditable = canManage && !isSelf && member.role !== 'owner';
  const accessText = describeMember(member, canManage || isSelf ? assignedCount : null);

  return (
    <ListRow
      leading={!isLargeText && <Avatar name={name} />}
      title={isSelf ? `${name} (you)` : name}
      subtitle={isLargeText ? `${accessText} · ${ROLE_LABELS[member.role]}` : accessText}
      trailing={!isLargeText && <RoleBadge role={member.role} />}
      onPress={
        isEditable
          ? () => navigation.navigate('MemberAccess', { membershipId: member.id })
          : undefined
      }
    />
  );
}

function describeMember(member: Member, assignedAssetCount: number | null): string {
  if (member.expiresAt && isExpired(member))
    return `Access ended ${formatRelativeDay(parseISO(member.expiresAt))}`;
  return member.isApproved ? describeAccess(member, assignedAssetCount) : 'Not approved yet';
}
