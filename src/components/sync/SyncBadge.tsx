import { memo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Badge } from '@/components/shared/Badge';
import { Touchable } from '@/components/shared/Touchable';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSyncCounts } from '@/hooks/useSyncCounts';
import { SIZE } from '@/theme/metrics';
import { formatNumber } from '@/utils/formatNumber';

const HEADER_TONE = { foreground: 'onHeader', background: 'headerChip' } as const;
const UNSYNCED_TONE = { foreground: 'onAccent', background: 'highlight' } as const;

/** The sync state in a project's header. It opens the Sync screen. */
export const SyncBadge = memo(function SyncBadge(): ReactNode {
  const navigation = useAppNavigation();
  const badgeProps = useBadgeProps();

  return (
    <Touchable
      aria-label={badgeProps.label}
      accessibilityHint="Opens Sync"
      onPress={() => navigation.navigate('Sync')}
      style={styles.target}
    >
      <Badge {...badgeProps} />
    </Touchable>
  );
});

function useBadgeProps(): ComponentProps<typeof Badge> {
  const project = useOpenProject();
  const isOnline = useIsOnline();
  const hasFailed = useStore(project.sync.progress, ({ error }) => error !== null);
  const { unsyncedCount, needsAttention } = useSyncCounts(project);

  if (unsyncedCount > 0) {
    return {
      label: `Unsynced: ${formatNumber(unsyncedCount)}`,
      icon: isOnline ? 'cloud-upload' : 'cloud-off',
      tone: UNSYNCED_TONE,
    };
  }
  if (needsAttention) return { label: 'Check sync', icon: 'sync-problem', tone: 'danger' };
  if (!isOnline || hasFailed)
    return { label: 'All saved', icon: 'cloud-off', tone: HEADER_TONE, iconColor: 'onHeaderMuted' };
  return { label: 'Synced', icon: 'cloud-done', tone: HEADER_TONE, iconColor: 'onHeaderSuccess' };
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
});
