import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { UnsentWorkSheet } from '@/components/sync/UnsentWorkSheet';
import { WriteContent } from '@/components/sync/WriteContent';
import type { RejectedWriteActions } from '@/hooks/useRejectedWrites';
import { getGroupTitle, REASON_BY_STATUS } from '@/services/syncReport/describeSyncItem';
import type { WriteGroup } from '@/services/syncReport/writeGroups';

interface RejectedWriteSheetProps extends RejectedWriteActions {
  group: WriteGroup;
  onClose: () => void;
}

export function RejectedWriteSheet(props: RejectedWriteSheetProps): ReactNode {
  const { group, canRetry, retryWrites, discardWrites, onClose } = props;

  return (
    <UnsentWorkSheet
      title={getGroupTitle(group)}
      action={canRetry ? { label: 'Retry', onPress: () => retryWrites(group) } : undefined}
      onDiscard={() => discardWrites(group)}
      onClose={onClose}
    >
      <Banner
        tone="danger"
        title={REASON_BY_STATUS[group.subject.status]}
        message={`It is kept on this phone, so you can retry ${canRetry ? 'now' : 'if your access returns'}.`}
      />
      <WriteContent group={group} />
    </UnsentWorkSheet>
  );
}
