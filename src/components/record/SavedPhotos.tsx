import type { ReactNode } from 'react';

import { PhotoStrip } from '@/components/photo/PhotoStrip';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { useSavedPhotos } from '@/hooks/useSavedPhotos';
import type { Asset, Sample } from '@/types/records';

/** The Photos section of a detail screen. Renders nothing if there are none. */
export function SavedPhotos({ record }: { record: Asset | Sample }): ReactNode {
  const photos = useSavedPhotos(record);
  if (photos.length === 0) return null;

  return (
    <>
      <SectionTitle title="Photos" />
      <PhotoStrip photos={photos} />
    </>
  );
}
