import { useState, type ReactNode } from 'react';

import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { DrawingDraftSheet } from '@/components/sync/DrawingDraftSheet';
import { FormDraftSheet } from '@/components/sync/FormDraftSheet';
import { NoticeSheet } from '@/components/sync/NoticeSheet';
import { RejectedImageSheet } from '@/components/sync/RejectedImageSheet';
import { RejectedWriteSheet } from '@/components/sync/RejectedWriteSheet';
import { SyncList } from '@/components/sync/SyncList';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProjectSummary } from '@/hooks/useProjectSummary';
import { useRejectedWrites } from '@/hooks/useRejectedWrites';
import { useShareUnsentWork } from '@/hooks/useShareUnsentWork';
import { useSyncNow } from '@/hooks/useSyncNow';
import { useSyncReport } from '@/hooks/useSyncReport';
import { describeLastSync } from '@/services/syncReport/describeLastSync';

export function SyncScreen(): ReactNode {
  const { status, lastSyncedAt } = useProjectSummary();
  const canSync = useIsOnline() && status === 'ready';
  const report = useSyncReport();
  const rejectedWrites = useRejectedWrites();
  const syncNow = useSyncNow();
  const shareWork = useShareUnsentWork();

  // The sheet closes when its item leaves the list, and stays closed if the item returns.
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedItem = [...report.draftItems, ...report.attentionItems].find(
    ({ key }) => key === selectedKey,
  );
  if (selectedKey !== null && !selectedItem) setSelectedKey(null);
  const closeSheet = () => setSelectedKey(null);

  const failedPhotos = report.attentionItems.filter(({ kind }) => kind === 'failedPhoto');
  const canRetryAll =
    rejectedWrites.canRetry && (report.rejectedItemCount > 0 || failedPhotos.length > 1);
  const discardAllAction = {
    icon: 'delete-sweep',
    label: 'Discard all refused work',
    onPress: () => rejectedWrites.discardWrites(),
  } as const;

  return (
    <Screen
      title="Sync"
      subtitle={syncNow.isRunning ? 'Syncing…' : describeLastSync(lastSyncedAt)}
      actions={report.rejectedItemCount > 1 ? [discardAllAction] : []}
      isScrollable={false}
      footer={
        report.hasUnsentWork && (
          <Button
            variant={status === 'accessLost' ? 'primary' : 'secondary'}
            icon="ios-share"
            label="Share unsynced data as CSV"
            isLoading={shareWork.isRunning}
            onPress={shareWork.run}
          />
        )
      }
    >
      <SyncList
        report={report}
        isSyncing={syncNow.isRunning}
        onShowDetails={setSelectedKey}
        onRetryAll={canRetryAll ? () => rejectedWrites.retryWrites() : undefined}
        onSyncNow={canSync ? syncNow.run : undefined}
      />
      {selectedItem?.kind === 'draft' && (
        <FormDraftSheet draft={selectedItem.draft} onClose={closeSheet} />
      )}
      {selectedItem?.kind === 'drawing' && (
        <DrawingDraftSheet draft={selectedItem.draft} onClose={closeSheet} />
      )}
      {selectedItem?.kind === 'rejectedImage' && (
        <RejectedImageSheet photo={selectedItem.photo} onClose={closeSheet} />
      )}
      {selectedItem?.kind === 'rejected' && (
        <RejectedWriteSheet {...rejectedWrites} group={selectedItem.group} onClose={closeSheet} />
      )}
      {selectedItem?.kind === 'notice' && (
        <NoticeSheet group={selectedItem.group} onClose={closeSheet} />
      )}
    </Screen>
  );
}
