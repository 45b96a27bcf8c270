import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/shared/Button';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { AllSyncedState } from '@/components/sync/AllSyncedState';
import { SyncItemRow } from '@/components/sync/SyncItemRow';
import { SyncStateBanner } from '@/components/sync/SyncStateBanner';
import { useTheme } from '@/contexts/ThemeContext';
import type { SyncReport } from '@/services/syncReport/syncItems';
import { RADIUS, SPACING } from '@/theme/metrics';
import { formatNumber } from '@/utils/formatNumber';

interface SyncListProps {
  report: SyncReport;
  onShowDetails: (key: string) => void;
  /** An omitted handler hides its button. */
  onRetryAll?: () => void;
  onSyncNow?: () => void;
  isSyncing: boolean;
}

/** Virtualised, because an import can queue 5,000 rows. */
export function SyncList({
  report,
  onShowDetails,
  onRetryAll,
  onSyncNow,
  isSyncing,
}: SyncListProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sections = [
    {
      key: 'Needs your attention',
      data: report.attentionItems,
      action: onRetryAll && { label: 'Retry all', onPress: onRetryAll },
    },
    {
      key: 'Waiting to upload',
      data: report.waitingItems,
      action: onSyncNow && { label: 'Sync now', onPress: onSyncNow },
    },
  ].filter(({ data }) => data.length > 0);
  const syncButton = onSyncNow && (
    <Button
      variant="secondary"
      icon="sync"
      label="Sync now"
      isLoading={isSyncing}
      onPress={onSyncNow}
    />
  );
  const hasOnlyAttentionItems =
    report.attentionItems.length > 0 && report.waitingItems.length === 0;

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
      ListHeaderComponent={<SyncStateBanner hasRejectedWrites={report.rejectedItemCount > 0} />}
      ListEmptyComponent={
        <AllSyncedState canSync={Boolean(onSyncNow)}>{syncButton}</AllSyncedState>
      }
      ListFooterComponent={hasOnlyAttentionItems ? syncButton : null}
      ListFooterComponentStyle={styles.footer}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionTitle
            title={`${section.key} · ${formatNumber(section.data.length)}`}
            action={section.action}
          />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: colors.surface, borderColor: colors.border },
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          <SyncItemRow item={item} onShowDetails={onShowDetails} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  sectionHeader: { paddingVertical: SPACING.md },
  footer: { marginTop: SPACING.lg },
  row: { borderWidth: 1, borderTopWidth: 0 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
