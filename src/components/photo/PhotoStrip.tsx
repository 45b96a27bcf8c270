import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { SPACING } from '@/theme/metrics';
import type { Photo } from '@/types/records';

/** Thumbnails of one asset's saved photos. Only those near the viewport are downloaded. */
export function PhotoStrip({ photos }: { photos: readonly Photo[] }): ReactNode {
  const navigation = useAppNavigation();
  if (photos.length === 0) return null;

  function openViewer(photoId: string): void {
    navigation.navigate('PhotoViewer', { photoId, photoIds: photos.map(({ id }) => id) });
  }

  return (
    <FlatList
      horizontal
      data={photos}
      renderItem={({ item, index }) => (
        <PhotoThumbnail photo={item} index={index} onPress={() => openViewer(item.id)} />
      )}
      initialNumToRender={5}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { gap: SPACING.sm },
});
