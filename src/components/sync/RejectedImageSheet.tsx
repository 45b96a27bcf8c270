import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { EnteredValues } from '@/components/sync/EnteredValues';
import { UnsentWorkSheet } from '@/components/sync/UnsentWorkSheet';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useDiscardWork } from '@/hooks/useDiscardWork';
import { getRecordTitle } from '@/services/history/describeRecord';
import { REASON_BY_STATUS } from '@/services/syncReport/describeSyncItem';
import type { Photo } from '@/types/records';
import { formatDateTime } from '@/utils/formatDate';

interface RejectedImageSheetProps {
  photo: Photo;
  onClose: () => void;
}

/** A photo whose record reached the server before its author lost the permission to upload. */
export function RejectedImageSheet({ photo, onClose }: RejectedImageSheetProps): ReactNode {
  const { records, photoFiles } = useOpenProject();
  const discardWork = useDiscardWork();

  function handleDiscard(): void {
    discardWork({
      title: 'Discard this photo?',
      message:
        'You cannot get it back. Your team sees an empty photo in its place until one of them deletes it.',
      removeWork: () => photoFiles.removeUnsentImage(photo.id),
    });
  }

  return (
    <UnsentWorkSheet
      title={getRecordTitle(photo, records)}
      onDiscard={handleDiscard}
      onClose={onClose}
    >
      <Banner
        tone="danger"
        title={REASON_BY_STATUS.forbidden}
        message="It is kept on this phone, so you can retry if your access returns."
      />
      <EnteredValues
        values={[{ label: 'Taken', value: formatDateTime(photo.takenAt) }]}
        photos={[photo]}
      />
    </UnsentWorkSheet>
  );
}
