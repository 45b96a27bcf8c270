import { clamp } from 'es-toolkit';
import { useMemo, useRef, useState, type ReactNode } from 'react';

import { UnavailableRecordScreen } from '@/components/history/UnavailableRecordScreen';
import { PhotoCaption } from '@/components/photo/PhotoCaption';
import { PhotoPager, type PagerHandle } from '@/components/photo/PhotoPager';
import { Screen } from '@/components/shared/Screen';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { usePermission } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { useSharePhoto } from '@/hooks/useSharePhoto';
import type { Photo } from '@/types/records';

export function PhotoViewerScreen(): ReactNode {
  const { photoId, photoIds } = useRouteParams<'PhotoViewer'>();
  const navigation = useAppNavigation();
  const initialPhoto = useRecords((records) => records.findRecord('photo', photoId));
  const assetId = initialPhoto?.assetId ?? '';
  const assetName = useRecords((records) => records.findRecord('asset', assetId)?.name);
  const assetPhotos = useRecords((records) => records.getAssetPhotos(assetId));
  const photos = useMemo(
    () =>
      (photoIds ?? [photoId]).flatMap((id) => assetPhotos.find((photo) => photo.id === id) ?? []),
    [assetPhotos, photoId, photoIds],
  );

  const pagerRef = useRef<PagerHandle>(null);
  const [selectedIndex, setSelectedIndex] = useState(photos.findIndex(({ id }) => id === photoId));
  const index = clamp(selectedIndex, 0, photos.length - 1);
  const currentPhoto = photos[index];

  const sharePhoto = useSharePhoto();
  const canDelete = usePermission('delete', currentPhoto);
  const deleteRecord = useDeleteRecord();
  const deletePhoto = useAction(async (photo: Photo) => {
    const isDeleted = await deleteRecord(photo);
    if (isDeleted && photos.length === 1) navigation.goBack();
  });

  if (!currentPhoto) return <UnavailableRecordScreen noun="photo" record={initialPhoto} />;

  const shareAction = {
    icon: 'ios-share',
    label: 'Share photo',
    onPress: () => sharePhoto(currentPhoto),
  } as const;
  const deleteAction = {
    icon: 'delete-outline',
    label: 'Delete photo',
    onPress: () => deletePhoto.run(currentPhoto),
  } as const;
  return (
    <ThemeContext value="dark">
      <Screen
        title={photos.length > 1 ? `Photo ${index + 1} of ${photos.length}` : 'Photo'}
        subtitle={assetName}
        leading="close"
        actions={canDelete ? [shareAction, deleteAction] : [shareAction]}
        isScrollable={false}
        footer={
          <PhotoCaption
            photo={currentPhoto}
            index={index}
            photoCount={photos.length}
            onSelectIndex={(pageIndex) => pagerRef.current?.showPage(pageIndex)}
          />
        }
      >
        <PhotoPager ref={pagerRef} photos={photos} index={index} onIndexChange={setSelectedIndex} />
      </Screen>
    </ThemeContext>
  );
}
