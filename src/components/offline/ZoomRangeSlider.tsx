import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS, SIZE, SUBTLE_SHADOW } from '@/theme/metrics';
import type { ZoomRange } from '@/types/offline';

const LOWEST_ZOOM = 6;
const HIGHEST_ZOOM = 18;
const THUMB_SIZE_PX = 28;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ZoomRangeSliderProps {
  value: ZoomRange;
  onChange: (value: ZoomRange) => void;
}

/** A slider with two thumbs, which the platform's slider does not offer. */
export function ZoomRangeSlider({ value, onChange }: ZoomRangeSliderProps): ReactNode {
  const { colors } = useTheme();
  const [trackWidthPx, setTrackWidthPx] = useState(0);
  const stepPx = trackWidthPx / (HIGHEST_ZOOM - LOWEST_ZOOM);
  const selectionStyle = {
    marginLeft: (value.minZoom - LOWEST_ZOOM) * stepPx,
    width: (value.maxZoom - value.minZoom) * stepPx,
    backgroundColor: colors.chart,
  };

  return (
    <View style={styles.slider}>
      <View
        onLayout={({ nativeEvent }) => setTrackWidthPx(nativeEvent.layout.width)}
        style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
      >
        <View style={[styles.track, selectionStyle]} />
      </View>
      <Thumb
        label="Widest zoom"
        zoom={value.minZoom}
        limits={[LOWEST_ZOOM, value.maxZoom - 1]}
        stepPx={stepPx}
        onChange={(minZoom) => onChange({ ...value, minZoom })}
      />
      <Thumb
        label="Closest zoom"
        zoom={value.maxZoom}
        limits={[value.minZoom + 1, HIGHEST_ZOOM]}
        stepPx={stepPx}
        onChange={(maxZoom) => onChange({ ...value, maxZoom })}
      />
    </View>
  );
}

interface ThumbProps {
  label: string;
  zoom: number;
  limits: [min: number, max: number];
  stepPx: number;
  onChange: (zoom: number) => void;
}

function Thumb({ label, zoom, limits: [min, max], stepPx, onChange }: ThumbProps): ReactNode {
  const { colors } = useTheme();
  const [dragStartZoom, setDragStartZoom] = useState(zoom);

  function changeZoom(requestedZoom: number): void {
    const nextZoom = clamp(Math.round(requestedZoom), min, max);
    if (nextZoom !== zoom) onChange(nextZoom);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-2, 2])
    .onBegin(() => setDragStartZoom(zoom))
    .onUpdate(({ translationX }) => changeZoom(dragStartZoom + translationX / stepPx));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={zoom}
        aria-valuetext={`Zoom ${zoom}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          changeZoom(nativeEvent.actionName === 'increment' ? zoom + 1 : zoom - 1)
        }
        style={[styles.touchTarget, { left: (zoom - LOWEST_ZOOM) * stepPx }]}
      >
        <View
          style={[styles.thumb, { backgroundColor: colors.surface, borderColor: colors.chart }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: SIZE.touchTarget,
    justifyContent: 'center',
    margin: (THUMB_SIZE_PX - SIZE.touchTarget) / 2,
    paddingHorizontal: SIZE.touchTarget / 2,
  },
  track: { height: 6, borderRadius: RADIUS.pill },
  touchTarget: {
    position: 'absolute',
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: {
    width: THUMB_SIZE_PX,
    height: THUMB_SIZE_PX,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    boxShadow: SUBTLE_SHADOW,
  },
});
