import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Sheet } from '@/components/shared/Sheet';
import { WriteContent } from '@/components/sync/WriteContent';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProjectSummary } from '@/hooks/useProjectSummary';
import { isVersionedRecord } from '@/services/history/loadVersions';
import { getGroupTitle, REASON_BY_STATUS } from '@/services/syncReport/describeSyncItem';
import type { WriteGroup } from '@/services/syncReport/writeGroups';

/** Explains a write that was superseded, or that arrived for a deleted asset. */
export function NoticeSheet({
  group,
  onClose,
}: {
  group: WriteGroup;
  onClose: () => void;
}): ReactNode {
  const project = useOpenProject();
  const navigation = useAppNavigation();
  const hasRecordRoutes = useProjectSummary().status === 'ready';
  const dismissNotice = useAction(() => project.discardWrites(group.entries));
  const { record, status } = group.subject;
  const isAssetDeleted = status === 'asset_deleted';

  function openRestoreScreen(): void {
    onClose();
    if (isAssetDeleted) navigation.navigate('RecentlyDeleted');
    else navigation.navigate('History', { recordId: record.id });
  }

  return (
    <Sheet
      title={getGroupTitle(group)}
      onClose={onClose}
      footer={
        <ButtonRow>
          {hasRecordRoutes && isVersionedRecord(record) && (
            <Button
              variant="secondary"
              label={isAssetDeleted ? 'Recently deleted' : 'Open history'}
              onPress={openRestoreScreen}
            />
          )}
          <Button label="Got it" onPress={dismissNotice.run} />
        </ButtonRow>
      }
    >
      <Banner
        tone="warning"
        title={REASON_BY_STATUS[status]}
        message={
          isAssetDeleted
            ? 'Restoring the asset brings this sample back.'
            : 'This is what you entered.'
        }
      />
      <WriteContent group={group} />
    </Sheet>
  );
}
