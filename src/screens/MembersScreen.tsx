import type { ReactNode } from 'react';

import { ConnectionBanner } from '@/components/account/ConnectionBanner';
import { LeaveProjectRow } from '@/components/member/LeaveProjectRow';
import { MemberSections } from '@/components/member/MemberSections';
import { LimitedViewBanner } from '@/components/project/LimitedViewBanner';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ErrorState } from '@/components/shared/ErrorState';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { ListSkeleton } from '@/components/shared/ListSkeleton';
import { Screen } from '@/components/shared/Screen';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMembers } from '@/hooks/useMembers';
import { usePermission, useProjectName, useProjectSummary } from '@/hooks/useProjectSummary';
import { formatCount } from '@/utils/formatNumber';

export function MembersScreen(): ReactNode {
  const navigation = useAppNavigation();
  const projectName = useProjectName();
  const { membership } = useProjectSummary();
  const canManage = usePermission('manageMembers');
  const isOnline = useIsOnline();
  const { groups, error, refetchMembers } = useMembers();
  const refresh = useAction(useOpenProject().refreshMembers);

  if (!groups) {
    return (
      <Screen title="Members" subtitle={projectName}>
        {error ? (
          <ErrorState title="Could not load the team" error={error} onRetry={refetchMembers} />
        ) : (
          <ListSkeleton rowCount={4} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title="Members"
      subtitle={projectName}
      refresh={refresh}
      footer={
        canManage && (
          <Button
            icon="person-add"
            label="Invite member"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('InviteMember')}
          />
        )
      }
    >
      <ConnectionBanner message="Changes need a connection." />
      <LimitedViewBanner />
      <MemberSections groups={groups} />
      <ListGroup>
        <ListRow
          icon="rule"
          title="What each role can do"
          onPress={() => navigation.navigate('Roles')}
        />
        {canManage && (
          <ListRow
            icon="history"
            title="Access log"
            onPress={() => navigation.navigate('AccessLog')}
          />
        )}
        {membership.role !== 'owner' && <LeaveProjectRow />}
      </ListGroup>
      {groups.approved.length > 0 && (
        <Banner
          tone="success"
          icon="lock"
          message={`End-to-end encrypted. Only ${formatCount(groups.approved.length, 'person holds', 'people hold')} the key to this project.`}
        />
      )}
    </Screen>
  );
}
