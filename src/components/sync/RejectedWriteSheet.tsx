import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Sheet } from '@/components/shared/Sheet';
import { WriteContent } from '@/components/sync/WriteContent';
import type { RejectedWriteActions } from '@/hooks/useRejectedWrites';
import { getGroupTitle, REASON_BY_STATUS } from '@/services/syncReport/describeSyncItem';
import type { WriteGroup } from '@/services/syncReport/writeGroups';

interface RejectedWriteSheetProps extends RejectedWriteActions {
  group: WriteGroup;
  onClose: () => void;
}

export function RejectedWriteSheet({
  group,
  canRetry,
  retryWrites,
  discardWrites,
  onClose,
}: RejectedWriteSheetProps): ReactNode {
  return (
    <Sheet
      title={getGroupTitle(group)}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="danger" label="Discard" onPress={() => discardWrites(group)} />
          {canRetry ? (
            <Button icon="refresh" label="Retry" onPress={() => retryWrites(group)} />
          ) : (
            <Button label="Keep it" onPress={onClose} />
          )}
        </ButtonRow>
      }
    >
      <Banner
        tone="danger"
        title={REASON_BY_STATUS[group.subject.status]}
        message={`It is kept on this phone${canRetry ? '' : ', so you can retry if your access returns'}.`}
      />
      <WriteContent group={group} />
    </Sheet>
  );
}
