import type { ReactNode } from 'react';
import {
  RefreshControl,
  SectionList,
  StyleSheet,
  View,
  type SectionListRenderItemInfo,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ApprovalCard } from '@/components/member/ApprovalCard';
import { InviteRow } from '@/components/member/InviteRow';
import { MemberRow } from '@/components/member/MemberRow';
import { EmptyState } from '@/components/shared/EmptyState';
import { ListCell } from '@/components/shared/ListCell';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAction } from '@/hooks/useAction';
import { usePermission, useProjectSummary } from '@/hooks/useProjectSummary';
import { hasMemberKey, searchMembers, type MemberGroups } from '@/services/members/memberList';
import { SPACING } from '@/theme/metrics';
import type { Member } from '@/types/api';

const INITIAL_ROW_COUNT = 16;

interface MemberSection {
  key: 'approvals' | 'team' | 'invites';
  title: string;
  data: Member[];
}

interface MemberSectionsProps {
  groups: MemberGroups;
  query: string;
  header: ReactNode;
  footer: ReactNode;
}

/** Virtualised, because a project can have 500 members. */
export function MemberSections({ groups, query, header, footer }: MemberSectionsProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refresh = useAction(useOpenProject().refreshMembers);
  const sections = useVisibleSections(groups)
    .map((section) => ({ ...section, data: searchMembers(section.data, query) }))
    .filter(({ data }) => data.length > 0);

  return (
    <SectionList<Member, MemberSection>
      sections={sections}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isRunning}
          onRefresh={refresh.run}
          tintColor={colors.textMuted}
        />
      }
      ListHeaderComponent={<View style={styles.blocks}>{header}</View>}
      ListFooterComponent={<View style={[styles.blocks, styles.spaced]}>{footer}</View>}
      ListEmptyComponent={
        <EmptyState
          icon="search-off"
          title="Nobody matches"
          message="Try part of their name or email."
        />
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionTitle title={`${section.title} · ${section.data.length}`} />
        </View>
      )}
      renderItem={renderMember}
    />
  );
}

function useVisibleSections({ team, invites, unapproved }: MemberGroups): MemberSection[] {
  const { status, membership } = useProjectSummary();
  const canManage = usePermission('manageMembers');
  // Approving encrypts the keyring to the member, so it needs a device that holds the keyring.
  const approvable =
    canManage && status === 'ready' ? unapproved.filter(({ id }) => id !== membership.id) : [];

  return [
    { key: 'approvals', title: 'Waiting for approval', data: approvable },
    { key: 'team', title: 'Team', data: team },
    { key: 'invites', title: 'Pending invites', data: canManage ? invites : [] },
  ];
}

function renderMember({ item, index, section }: SectionListRenderItemInfo<Member, MemberSection>) {
  if (section.key === 'approvals' && hasMemberKey(item)) {
    return (
      <View style={index > 0 && styles.spaced}>
        <ApprovalCard member={item} />
      </View>
    );
  }

  return (
    <ListCell index={index} count={section.data.length}>
      {section.key === 'invites' ? <InviteRow invite={item} /> : <MemberRow member={item} />}
    </ListCell>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  blocks: { gap: SPACING.md },
  spaced: { marginTop: SPACING.md },
  sectionHeader: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
