import { clamp, uniqWith } from 'es-toolkit';

import { formatLength, joinQuantity } from '@/services/geo/formatMeasurement';
import type { VisibleSegment } from '@/services/shapes/segments';
import type { ScreenSize, UnitSystem } from '@/types/geo';

const LABEL_HEIGHT_PX = 22;
const CHARACTER_WIDTH_PX = 7;
const LABEL_PADDING_PX = 16;
const MIDPOINT_CLEARANCE_PX = 9;

interface Frame extends ScreenSize {
  left: number;
  top: number;
}

interface SegmentLabel {
  index: number;
  text: string;
  frame: Frame;
}

/** Positions each length beside its segment, and omits a label that would cover an earlier one. */
export function layOutSegmentLabels(
  segments: readonly VisibleSegment[],
  screenSize: ScreenSize,
  units: UnitSystem,
): SegmentLabel[] {
  const labels = segments.map((segment) => {
    const text = joinQuantity(formatLength(segment.lengthM, units));
    return { index: segment.index, text, frame: getLabelFrame(segment, text, screenSize) };
  });
  return uniqWith(labels, (label, other) => hasOverlap(label.frame, other.frame));
}

function getLabelFrame(
  { midpoint, normal }: VisibleSegment,
  text: string,
  screenSize: ScreenSize,
): Frame {
  const width = text.length * CHARACTER_WIDTH_PX + LABEL_PADDING_PX;
  const height = LABEL_HEIGHT_PX;
  const offsetPx =
    MIDPOINT_CLEARANCE_PX + (Math.abs(normal.x) * width + Math.abs(normal.y) * height) / 2;

  return {
    left: clamp(midpoint.point.x + normal.x * offsetPx - width / 2, 0, screenSize.width - width),
    top: clamp(midpoint.point.y + normal.y * offsetPx - height / 2, 0, screenSize.height - height),
    width,
    height,
  };
}

function hasOverlap(frame: Frame, other: Frame): boolean {
  return (
    frame.left < other.left + other.width &&
    other.left < frame.left + frame.width &&
    frame.top < other.top + other.height &&
    other.top < frame.top + frame.height
  );
}
