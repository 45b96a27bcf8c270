import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecords } from '@/hooks/useRecords';
import { buildHistory, type HistoryEntry } from '@/services/history/buildHistory';
import { fetchVersions, listLocalVersions } from '@/services/history/loadVersions';
import { isPending } from '@/services/sync/Outbox';

interface RecordHistory {
  entries: HistoryEntry[];
  isLoading: boolean;
  error: Error | null;
  retry: () => void;
}

/** The server's versions of a record merged with those on this device. It follows new writes. */
export function useRecordHistory(recordId: string): RecordHistory {
  const project = useOpenProject();
  const isOnline = useIsOnline();
  const { units } = usePreferences();
  const fields = useRecords((records) => records.getFields());
  const confirmedRecord = useRecords(() => project.records.findConfirmed(recordId));
  const pendingRecords = useStore(project.outbox.store)
    .filter((entry) => isPending(entry) && entry.record.id === recordId)
    .map(({ record }) => record);

  const query = useQuery({
    queryKey: ['versions', project.id, recordId, confirmedRecord?.writeId, pendingRecords.length],
    queryFn: () => fetchVersions(project, recordId),
    enabled: isOnline && confirmedRecord !== undefined,
    placeholderData: keepPreviousData,
  });
  const serverVersions = confirmedRecord ? (query.data ?? null) : [];
  const localVersions = listLocalVersions(confirmedRecord, pendingRecords);

  return {
    entries: buildHistory({ serverVersions, localVersions }, { fields, units }),
    isLoading: query.isLoading,
    error: query.error,
    retry: () => void query.refetch(),
  };
}
