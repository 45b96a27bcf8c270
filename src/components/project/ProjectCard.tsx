import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ProjectThumbnail } from '@/components/project/ProjectThumbnail';
import { RoleBadge } from '@/components/project/RoleBadge';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLocation } from '@/hooks/useLocation';
import { usePreferences } from '@/hooks/usePreferences';
import { useSyncCounts } from '@/hooks/useSyncCounts';
import { describeProject, getProjectName } from '@/services/projects/describeProject';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import { formatNumber } from '@/utils/formatNumber';

export function ProjectCard({
  project,
  onPress,
}: {
  project: ProjectSession;
  onPress: () => void;
}): ReactNode {
  const summary = useStore(project.summary.store);
  const { unsyncedCount, needsAttention } = useSyncCounts(project);
  const { units } = usePreferences();
  const { fix } = useLocation();
  const isLargeText = useIsLargeText();

  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        {!isLargeText && <ProjectThumbnail summary={summary} />}
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={3} style={styles.name}>
            {getProjectName(summary)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {describeProject(summary, fix, units)}
          </AppText>
          <View style={styles.badges}>
            {summary.status !== 'accessLost' && <RoleBadge role={summary.membership.role} />}
            {unsyncedCount > 0 && (
              <Badge
                tone="warning"
                icon="cloud-off"
                label={`Unsynced: ${formatNumber(unsyncedCount)}`}
              />
            )}
            {needsAttention && <Badge tone="danger" icon="sync-problem" label="Check sync" />}
            {summary.pendingApprovalCount > 0 && (
              <Badge
                tone="warning"
                icon="how-to-reg"
                label={`${summary.pendingApprovalCount} to approve`}
              />
            )}
          </View>
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  name: { fontSize: 17 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
