import { useState, type ReactNode } from 'react';

import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { PhotoPreviewSheet } from '@/components/photo/PhotoPreviewSheet';
import { ValueRow } from '@/components/sample/ValueRow';
import { ListGroup } from '@/components/shared/ListGroup';
import type { PhotoDraft } from '@/services/photos/PhotoFiles';
import type { LabelledValue } from '@/services/syncReport/listWriteValues';

interface EnteredValuesProps {
  values: readonly LabelledValue[];
  photos: readonly PhotoDraft[];
}

/** The read-only content of a draft or a write. */
export function EnteredValues({ values, photos }: EnteredValuesProps): ReactNode {
  const [selectedPhoto, setSelectedPhoto] = useState<PhotoDraft | null>(null);

  return (
    <>
      <ListGroup>
        {values.map((row, index) => (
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
