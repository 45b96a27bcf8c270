import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/shared/Button';
import { ListCell } from '@/components/shared/ListCell';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { AllSyncedState } from '@/components/sync/AllSyncedState';
import { SyncItemRow } from '@/components/sync/SyncItemRow';
import { SyncStateBanner } from '@/components/sync/SyncStateBanner';
import type { SyncReport } from '@/services/syncReport/syncItems';
import { SPACING } from '@/theme/metrics';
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
  const insets = useSafeAreaInsets();
  const sections = [
    { key: 'Not saved yet', data: report.draftItems, action: undefined },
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
  const isSyncButtonInFooter = sections.length > 0 && report.waitingItems.length === 0;
  const hasRejectedWork = report.attentionItems.some(
    ({ kind }) => kind === 'rejected' || kind === 'rejectedImage',
  );

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
      ListHeaderComponent={<SyncStateBanner hasRejectedWork={hasRejectedWork} />}
      ListEmptyComponent={
        <AllSyncedState canSync={Boolean(onSyncNow)}>{syncButton}</AllSyncedState>
      }
      ListFooterComponent={isSyncButtonInFooter ? syncButton : null}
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
        <ListCell index={index} count={section.data.length}>
          <SyncItemRow item={item} onShowDetails={onShowDetails} />
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  sectionHeader: { paddingVertical: SPACING.md },
  footer: { marginTop: SPACING.lg },
});
