import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { FullPhoto } from '@/components/photo/FullPhoto';
import { useViewportSize } from '@/hooks/useViewportSize';
import type { Photo } from '@/types/records';

export interface PagerHandle {
  showPage(index: number): void;
}

interface PhotoPagerProps {
  ref: Ref<PagerHandle>;
  photos: readonly Photo[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Pages by swipe, except while the current photo is zoomed. */
export function PhotoPager({ ref, photos, index, onIndexChange }: PhotoPagerProps): ReactNode {
  const { viewport, onLayout } = useViewportSize();
  const listRef = useRef<FlatList<Photo>>(null);
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  const { width } = viewport;

  useImperativeHandle(ref, () => ({
    showPage(pageIndex) {
      listRef.current?.scrollToIndex({ index: pageIndex, animated: false });
      setZoomedPhotoId(null);
      onIndexChange(pageIndex);
    },
  }));

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    onIndexChange(Math.round(nativeEvent.contentOffset.x / width));
  }

  return (
    <View onLayout={onLayout} style={styles.pager}>
      <FlatList
        // The scroll offset is invalid after the page width or the page count changes.
        key={`${width}/${photos.length}`}
        ref={listRef}
        horizontal
        pagingEnabled
        scrollEnabled={zoomedPhotoId !== photos[index]?.id}
        showsHorizontalScrollIndicator={false}
        data={photos}
        renderItem={({ item }) => (
          <FullPhoto
            photo={item}
            viewport={viewport}
            isZoomed={item.id === zoomedPhotoId}
            onZoomChange={(isZoomed) => setZoomedPhotoId(isZoomed ? item.id : null)}
          />
        )}
        getItemLayout={(_photos, pageIndex) => ({
          index: pageIndex,
          length: width,
          offset: width * pageIndex,
        })}
        initialScrollIndex={index}
        initialNumToRender={1}
        windowSize={3}
        onScroll={handleScroll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
