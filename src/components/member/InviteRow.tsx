import { parseISO } from 'date-fns';
import { useState, type ReactNode } from 'react';

import { ActionSheet } from '@/components/shared/ActionSheet';
import { Icon } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMemberActions } from '@/hooks/useMemberActions';
import { useRecords } from '@/hooks/useRecords';
import { isExpired, ROLE_LABELS } from '@/services/access/permissions';
import { describeAccess } from '@/services/members/describeAccess';
import { countAssignedAssets } from '@/services/members/visibleRecords';
import type { Member } from '@/types/api';
import { formatRelativeDay } from '@/utils/formatDate';

export function InviteRow({ invite }: { invite: Member }): ReactNode {
  const navigation = useAppNavigation();
  const isDisabled = !useIsOnline();
  const actions = useMemberActions(invite);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const assignedCount = useRecords((records) => countAssignedAssets(records, invite.assetIds));
  const accessText = `${ROLE_LABELS[invite.role]} · ${describeAccess(invite, assignedCount)}`;
  const statusText = isExpired(invite)
    ? 'End date has passed'
    : `Invited ${formatRelativeDay(parseISO(invite.addedAt))}`;

  return (
    <>
      <ListRow
        icon="mail-outline"
        tone="warning"
        title={invite.email}
        subtitle={`${accessText}\n${statusText}`}
        trailing={<Icon name="more-vert" color="textMuted" />}
        hasChevron={false}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={invite.email}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            { icon: 'send', title: 'Resend invite', isDisabled, onPress: actions.resendInvite },
            {
              icon: 'tune',
              title: 'Change role and access',
              onPress: () => navigation.navigate('MemberAccess', { membershipId: invite.id }),
            },
            {
              icon: 'cancel-schedule-send',
              tone: 'danger',
              title: 'Revoke invite',
              isDisabled,
              onPress: actions.revokeInvite,
            },
          ]}
        />
      )}
    </>
  );
}
