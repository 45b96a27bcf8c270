import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAP_PANEL_OVERLAP_PX } from '@/components/map/MapPanel';
import { AppText } from '@/components/shared/AppText';
import type { Viewport } from '@/services/geo/projection';
import type { Drawing } from '@/services/shapes/drawing';
import { layOutSegmentLabels, type Frame } from '@/services/shapes/segmentLabels';
import { listVisibleSegments } from '@/services/shapes/segments';
import { SIZE, SPACING } from '@/theme/metrics';
import { SHAPE_COLORS } from '@/theme/shapeColors';
import type { UnitSystem } from '@/types/geo';

const MIDPOINT_RADIUS_PX = 6;
const BUTTON_EXTENT_PX = SPACING.md + SIZE.touchTarget;
const CHIP_EXTENT_PX = 40;
const TOOL_COLUMN_HEIGHT_PX = 4 * SIZE.touchTarget + 2 * SPACING.md;

interface SegmentOverlayProps {
  drawing: Drawing;
  viewport: Viewport;
  units: UnitSystem;
  hasMidpoints: boolean;
}

/** Segment lengths and midpoints. As views, unlike map text, they need no downloaded glyphs. */
export function SegmentOverlay({
  drawing,
  viewport,
  units,
  hasMidpoints,
}: SegmentOverlayProps): ReactNode {
  const segments = listVisibleSegments(drawing, viewport);
  const labelArea = { size: viewport, coveredFrames: listCoveredFrames(viewport) };

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {hasMidpoints &&
        segments.map(({ index, midpoint: { point } }) => (
          <View
            key={index}
            style={[
              styles.midpoint,
              { left: point.x - MIDPOINT_RADIUS_PX, top: point.y - MIDPOINT_RADIUS_PX },
            ]}
          />
        ))}
      {layOutSegmentLabels(segments, labelArea, units).map(({ index, text, frame }) => (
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

/** The layers button, the accuracy chip's row, the column of tools and the strip under the panel. */
function listCoveredFrames({ width, height }: Viewport): Frame[] {
  return [
    { left: 0, top: 0, width: BUTTON_EXTENT_PX, height: BUTTON_EXTENT_PX },
    { left: 0, top: 0, width, height: CHIP_EXTENT_PX },
    {
      left: width - BUTTON_EXTENT_PX,
      top: 0,
      width: BUTTON_EXTENT_PX,
      height: TOOL_COLUMN_HEIGHT_PX,
    },
    { left: 0, top: height - MAP_PANEL_OVERLAP_PX, width, height: MAP_PANEL_OVERLAP_PX },
  ];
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
