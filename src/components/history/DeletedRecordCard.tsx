import type { ReactNode } from 'react';

import type { IconName } from '@/components/shared/Icon';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { TextButton } from '@/components/shared/TextButton';
import { useMemberName } from '@/hooks/useMemberName';
import { usePermission } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { useRestoreRecord } from '@/hooks/useRestoreRecord';
import {
  getRecordDetail,
  getRecordTitle,
  type DeletableRecord,
} from '@/services/history/describeRecord';
import { formatRelativeDay } from '@/utils/formatDate';

const ICONS: Record<DeletableRecord['collection'], IconName> = {
  asset: 'place',
  sample: 'science',
  photo: 'photo',
  shape: 'polyline',
};

export function DeletedRecordCard({ record }: { record: DeletableRecord }): ReactNode {
  const getMemberName = useMemberName();
  const canRestore = usePermission('edit', record);
  const restore = useRestoreRecord();
  const title = useRecords((records) => getRecordTitle(record, records));
  const detail = useRecords((records) => getRecordDetail(record, records));

  return (
    <ListGroup>
      <ListRow
        icon={ICONS[record.collection]}
        tone="neutral"
        title={title}
        subtitle={`${detail}\nDeleted by ${getMemberName(record.updatedBy)} ${formatRelativeDay(record.updatedAt)}`}
        trailing={
          canRestore && (
            <TextButton
              label="Restore"
              aria-label={`Restore ${title}`}
              onPress={() => restore.run(record)}
            />
          )
        }
      />
    </ListGroup>
  );
}
