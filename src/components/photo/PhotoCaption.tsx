import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { IconButton } from '@/components/shared/IconButton';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAction } from '@/hooks/useAction';
import { useMemberName } from '@/hooks/useMemberName';
import { usePhotoUpload } from '@/hooks/usePhotoUpload';
import type { Photo } from '@/types/records';
import { formatDateTime } from '@/utils/formatDate';

interface PhotoCaptionProps {
  photo: Photo;
  index: number;
  photoCount: number;
  onSelectIndex: (index: number) => void;
}

/** The viewer's footer: the upload state, the time and author, and the paging buttons. */
export function PhotoCaption({
  photo,
  index,
  photoCount,
  onSelectIndex,
}: PhotoCaptionProps): ReactNode {
  const { photoUploader } = useOpenProject();
  const getMemberName = useMemberName();
  const upload = usePhotoUpload(photo.id);
  const retryUpload = useAction(() => photoUploader.retryUpload(photo.id));

  return (
    <>
      {upload && (
        <Banner
          tone={upload.tone}
          icon={upload.icon}
          title={`${upload.label}.`}
          message="Saved on this phone."
          action={upload.canRetry ? { label: 'Retry', onPress: retryUpload.run } : undefined}
        />
      )}
      <View style={styles.row}>
        {photoCount > 1 && (
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            color="text"
            isDisabled={index === 0}
            onPress={() => onSelectIndex(index - 1)}
          />
        )}
        <View style={styles.text}>
          <AppText variant="bodyStrong" isCentered>
            {formatDateTime(photo.takenAt)}
          </AppText>
          <AppText variant="caption" color="textMuted" isCentered numberOfLines={1}>
            {getMemberName(photo.createdBy)}
          </AppText>
        </View>
        {photoCount > 1 && (
          <IconButton
            icon="chevron-right"
            label="Next photo"
            color="text"
            isDisabled={index === photoCount - 1}
            onPress={() => onSelectIndex(index + 1)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
