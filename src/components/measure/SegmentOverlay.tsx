import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import type { Viewport } from '@/services/geo/projection';
import { usesVertices, type Drawing } from '@/services/shapes/drawing';
import { layOutSegmentLabels } from '@/services/shapes/segmentLabels';
import { listVisibleSegments } from '@/services/shapes/segments';
import { SHAPE_COLORS } from '@/theme/shapeColors';
import type { UnitSystem } from '@/types/geo';

const MIDPOINT_RADIUS_PX = 6;

interface SegmentOverlayProps {
  drawing: Drawing;
  viewport: Viewport;
  units: UnitSystem;
}

/** Segment lengths and midpoints. As views, unlike map text, they need no downloaded glyphs. */
export function SegmentOverlay({ drawing, viewport, units }: SegmentOverlayProps): ReactNode {
  const segments = listVisibleSegments(drawing, viewport);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {usesVertices(drawing.tool) &&
        segments.map(({ index, midpoint: { point } }) => (
          <View
            key={index}
            style={[
              styles.midpoint,
              { left: point.x - MIDPOINT_RADIUS_PX, top: point.y - MIDPOINT_RADIUS_PX },
            ]}
          />
        ))}
      {layOutSegmentLabels(segments, viewport, units).map(({ index, text, frame }) => (
        <View key={index} style={[styles.label, frame]}>
          <AppText
            variant="captionStrong"
            color="onHeader"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  midpoint: {
    position: 'absolute',
    width: 2 * MIDPOINT_RADIUS_PX,
    height: 2 * MIDPOINT_RADIUS_PX,
    borderRadius: MIDPOINT_RADIUS_PX,
    borderWidth: 2,
    borderColor: SHAPE_COLORS.handle,
    backgroundColor: SHAPE_COLORS.drawing,
  },
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: SHAPE_COLORS.casing,
  },
});
