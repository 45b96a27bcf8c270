import type { ReactNode } from 'react';

import { CardList } from '@/components/history/CardList';
import { HistoryEntryCard } from '@/components/history/HistoryEntryCard';
import { UnavailableRecordScreen } from '@/components/history/UnavailableRecordScreen';
import { Banner } from '@/components/shared/Banner';
import { ConnectionBanner } from '@/components/shared/ConnectionBanner';
import { ListSkeleton } from '@/components/shared/ListSkeleton';
import { Screen } from '@/components/shared/Screen';
import { useOverlays } from '@/contexts/OverlayContext';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission } from '@/hooks/useProjectSummary';
import { useRecordHistory } from '@/hooks/useRecordHistory';
import { useRecords } from '@/hooks/useRecords';
import { useRestoreRecord } from '@/hooks/useRestoreRecord';
import { getErrorMessage } from '@/services/getErrorMessage';
import { getRecordTitle } from '@/services/history/describeRecord';
import { isVersionedRecord, type VersionedRecord } from '@/services/history/loadVersions';

export function HistoryScreen(): ReactNode {
  const { recordId } = useRouteParams<'History'>();
  const record = useRecords((records) => records.findById(recordId));
  if (!isVersionedRecord(record))
    return <UnavailableRecordScreen noun="record" record={undefined} />;

  return <RecordHistory key={recordId} record={record} />;
}

function RecordHistory({ record }: { record: VersionedRecord }): ReactNode {
  const { requestConfirmation } = useOverlays();
  const isOnline = useIsOnline();
  const canRestore = usePermission('edit', record);
  const title = useRecords((records) => getRecordTitle(record, records));
  const { entries, isLoading, error, retry } = useRecordHistory(record.id);
  const restore = useRestoreRecord();

  async function handleRestore(version: VersionedRecord): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Restore this version?',
      message:
        'It becomes the current version for the whole team. The one it replaces stays in the history.',
      confirmLabel: 'Restore',
    });
    if (isConfirmed) restore.run(version);
  }

  return (
    <Screen title="History" subtitle={title} isScrollable={false}>
      <CardList
        data={entries}
        keyExtractor={(entry) => entry.record.writeId}
        renderItem={({ item: entry }) => (
          <HistoryEntryCard
            entry={entry}
            isCurrent={entry.record.writeId === record.writeId}
            onRestore={
              canRestore && !entry.record.deleted
                ? () => void handleRestore(entry.record)
                : undefined
            }
          />
        )}
        ListFooterComponent={
          <>
            {isLoading && <ListSkeleton rowCount={2} />}
            <ConnectionBanner message="Earlier versions load when you reconnect." />
            {isOnline && error && (
              <Banner
                tone="warning"
                title="Could not load earlier versions."
                message={getErrorMessage(error)}
                action={{ label: 'Retry', onPress: retry }}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
