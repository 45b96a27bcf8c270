import { useMemo, type ReactNode } from 'react';

import { CardList } from '@/components/history/CardList';
import { DeletedRecordCard } from '@/components/history/DeletedRecordCard';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useProjectName } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { listRestorableRecords } from '@/services/history/listRestorableRecords';

export function RecentlyDeletedScreen(): ReactNode {
  const project = useOpenProject();
  const projectName = useProjectName();
  const deletedRecords = useRecords((records) => records.getDeletedRecords());
  const restorableRecords = useMemo(
    () => listRestorableRecords(deletedRecords, project.records),
    [deletedRecords, project],
  );

  return (
    <Screen title="Recently deleted" subtitle={projectName} isScrollable={false}>
      <CardList
        data={restorableRecords}
        renderItem={({ item }) => <DeletedRecordCard record={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="restore-from-trash"
            title="Nothing deleted"
            message="Deleted assets, samples, photos and shapes are kept here, so they can be restored."
          />
        }
      />
    </Screen>
  );
}
