import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import type { PhotoDraft } from '@/services/photos/PhotoFiles';
import { SPACING } from '@/theme/metrics';

interface PhotoGridProps {
  photos: readonly PhotoDraft[];
  onSelect: (photo: PhotoDraft) => void;
  /** A tile after the thumbnails. */
  children?: ReactNode;
}

export function PhotoGrid({ photos, onSelect, children }: PhotoGridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          index={index}
          onPress={() => onSelect(photo)}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
