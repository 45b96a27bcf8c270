import { useState, type ReactNode } from 'react';

import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { PhotoPreviewSheet } from '@/components/photo/PhotoPreviewSheet';
import { ValueRow } from '@/components/sample/ValueRow';
import { ListGroup } from '@/components/shared/ListGroup';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecords } from '@/hooks/useRecords';
import type { PhotoDraft } from '@/services/photos/PhotoFiles';
import { listWriteValues } from '@/services/syncReport/listWriteValues';
import { listGroupPhotos, type WriteGroup } from '@/services/syncReport/writeGroups';

/** The values and photos of a write. They come from the outbox, so they need no project access. */
export function WriteContent({ group }: { group: WriteGroup }): ReactNode {
  const { units } = usePreferences();
  const fields = useRecords((records) => records.getFields());
  const [selectedPhoto, setSelectedPhoto] = useState<PhotoDraft | null>(null);
  const photos = listGroupPhotos(group);

  return (
    <>
      <ListGroup>
        {listWriteValues(group, { fields, units }).map((row, index) => (
          <ValueRow key={index} {...row} />
        ))}
      </ListGroup>
      {photos.length > 0 && <PhotoGrid photos={photos} onSelect={setSelectedPhoto} />}
      {selectedPhoto && (
        <PhotoPreviewSheet photo={selectedPhoto} onClose={() => setSelectedPhoto(null)} />
      )}
    </>
  );
}
