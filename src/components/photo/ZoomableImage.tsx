import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampTranslation,
  IDENTITY_TRANSFORM,
  scaleAroundPoint,
} from '@/services/photos/zoomTransform';
import { MOTION_DURATION_MS } from '@/theme/metrics';
import type { ScreenSize } from '@/types/geo';

const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE_PX = 24;
const TIMING = { duration: MOTION_DURATION_MS };

interface ZoomableImageProps {
  uri: string;
  imageSize: ScreenSize;
  viewport: ScreenSize;
  /** Setting it to false resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms by pinch and double tap. It pans only while zoomed, so a parent can page by swipe. */
export function ZoomableImage({
  uri,
  imageSize,
  viewport,
  isZoomed,
  onZoomChange,
}: ZoomableImageProps): ReactNode {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  useEffect(() => {
    if (!isZoomed) transform.set(withTiming(IDENTITY_TRANSFORM, TIMING));
  }, [isZoomed, transform]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaled = scaleAroundPoint(
        transform.get(),
        scaleChange,
        { x: focalX, y: focalY },
        viewport,
      );
      transform.set(clampTranslation(scaled, imageSize, viewport));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set(
        clampTranslation({ scale, x: x + changeX, y: y + changeY }, imageSize, viewport),
      );
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE_PX)
    .onEnd(({ x, y }) => {
      scheduleOnRN(onZoomChange, !isZoomed);
      if (isZoomed) return;

      const scaled = scaleAroundPoint(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, viewport);
      transform.set(withTiming(clampTranslation(scaled, imageSize, viewport), TIMING));
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel="Photo"
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
});
