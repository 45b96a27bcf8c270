import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberName } from '@/hooks/useMemberName';
import { usePermission, useProjectName } from '@/hooks/useProjectSummary';
import { useRestoreRecord } from '@/hooks/useRestoreRecord';
import { getRecordName, type DeletableRecord } from '@/services/history/describeRecord';
import { formatRelativeDay } from '@/utils/formatDate';

interface UnavailableRecordScreenProps {
  /** In lower case, such as `asset`. */
  noun: string;
  /** The deleted record, or undefined if the user can no longer read it. */
  record: DeletableRecord | undefined;
}

export function UnavailableRecordScreen({ noun, record }: UnavailableRecordScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const projectName = useProjectName();
  const getMemberName = useMemberName();
  const canRestore = usePermission('edit', record);
  const restore = useRestoreRecord();
  const backButton = <Button variant="secondary" label="Go back" onPress={navigation.goBack} />;

  return (
    <Screen title={record ? getRecordName(record) : capitalize(noun)} subtitle={projectName}>
      {record?.deleted ? (
        <EmptyState
          icon="delete-outline"
          tone="warning"
          title={`This ${noun} was deleted`}
          message={`${getMemberName(record.updatedBy)} deleted it ${formatRelativeDay(record.updatedAt)}.`}
        >
          {canRestore && (
            <Button
              icon="restore"
              label="Restore"
              isLoading={restore.isRunning}
              onPress={() => restore.run(record)}
            />
          )}
          {backButton}
        </EmptyState>
      ) : (
        <EmptyState
          icon="visibility-off"
          title={`This ${noun} is not available`}
          message="It is not in the part of the project that you can see. An Owner or Admin can change that."
        >
          {backButton}
        </EmptyState>
      )}
    </Screen>
  );
}
