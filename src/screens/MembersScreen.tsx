import { useState, type ReactNode } from 'react';

import { KeyHoldersBanner } from '@/components/member/KeyHoldersBanner';
import { MemberSections } from '@/components/member/MemberSections';
import { TeamLinks } from '@/components/member/TeamLinks';
import { LimitedViewBanner } from '@/components/project/LimitedViewBanner';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ConnectionBanner } from '@/components/shared/ConnectionBanner';
import { ErrorState } from '@/components/shared/ErrorState';
import { ListSkeleton } from '@/components/shared/ListSkeleton';
import { Screen } from '@/components/shared/Screen';
import { SearchField } from '@/components/shared/SearchField';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMembers } from '@/hooks/useMembers';
import { usePermission, useProjectName } from '@/hooks/useProjectSummary';

/** A longer list gets a search field, and the links move above it to stay within reach. */
const MAX_SHORT_LIST_LENGTH = 10;

export function MembersScreen(): ReactNode {
  const navigation = useAppNavigation();
  const projectName = useProjectName();
  const canManage = usePermission('manageMembers');
  const isOnline = useIsOnline();
  const { groups, error, refetchMembers } = useMembers();
  const [query, setQuery] = useState('');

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

  const hasSearch =
    query !== '' || groups.team.length + groups.invites.length > MAX_SHORT_LIST_LENGTH;

  return (
    <Screen
      title="Members"
      subtitle={projectName}
      isScrollable={false}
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
      <MemberSections
        groups={groups}
        query={query}
        header={
          <>
            <ConnectionBanner message="Changes need a connection." />
            <LimitedViewBanner />
            {hasSearch && (
              <SearchField label="Search by name or email" value={query} onChangeText={setQuery} />
            )}
            {hasSearch && query === '' && <TeamLinks />}
          </>
        }
        footer={
          query === '' && (
            <>
              {!canManage && (
                <AppText variant="caption" color="textMuted">
                  Only the Owner and Admins can change the team.
                </AppText>
              )}
              {!hasSearch && <TeamLinks />}
              <KeyHoldersBanner keyHolders={groups.approved} />
            </>
          )
        }
      />
    </Screen>
  );
}
