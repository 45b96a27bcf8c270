import type { ReactNode } from 'react';

import { PhotoStrip } from '@/components/photo/PhotoStrip';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { useRecords } from '@/hooks/useRecords';
import { getPhotoOwner } from '@/services/records/formWrites';
import type { Asset, Sample } from '@/types/records';

/** The photos of one asset or sample. Renders nothing if there are none. */
export function SavedPhotos({
  title,
  record,
}: {
  title: string;
  record: Asset | Sample;
}): ReactNode {
  const owner = getPhotoOwner(record);
  const photos = useRecords((records) => records.getAssetPhotos(owner.assetId)).filter(
    ({ sampleId }) => sampleId === owner.sampleId,
  );
  if (photos.length === 0) return null;

  return (
    <>
      <SectionTitle title={title} />
      <PhotoStrip photos={photos} />
    </>
  );
}
