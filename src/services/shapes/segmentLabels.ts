import { uniqWith } from 'es-toolkit';

import { formatLength, joinQuantity } from '@/services/geo/formatMeasurement';
import { isOnScreen } from '@/services/shapes/hitTest';
import type { VisibleSegment } from '@/services/shapes/segments';
import type { ScreenSize, UnitSystem } from '@/types/geo';

const LABEL_HEIGHT_PX = 22;
const CHARACTER_WIDTH_PX = 7;
const LABEL_PADDING_PX = 16;
const MIDPOINT_CLEARANCE_PX = 9;

export interface Frame extends ScreenSize {
  left: number;
  top: number;
}

interface SegmentLabel {
  index: number;
  text: string;
  frame: Frame;
}

interface LabelArea {
  size: ScreenSize;
  /** The parts of the map that controls cover. */
  coveredFrames: readonly Frame[];
}

/** Puts each length on a free side of its segment. A label that does not fit is omitted. */
export function layOutSegmentLabels(
  segments: readonly VisibleSegment[],
  area: LabelArea,
  units: UnitSystem,
): SegmentLabel[] {
  const labels = segments.flatMap((segment) => {
    const text = joinQuantity(formatLength(segment.lengthM, units));
    const frame = listCandidateFrames(segment, text).find((candidate) =>
      fitsInArea(candidate, area),
    );
    return frame ? { index: segment.index, text, frame } : [];
  });
  return uniqWith(labels, (label, other) => hasOverlap(label.frame, other.frame));
}

/** The frame on the side of the segment's normal, then the one opposite. */
function listCandidateFrames({ midpoint, normal }: VisibleSegment, text: string): Frame[] {
  const width = text.length * CHARACTER_WIDTH_PX + LABEL_PADDING_PX;
  const height = LABEL_HEIGHT_PX;
  const distancePx =
    MIDPOINT_CLEARANCE_PX + (Math.abs(normal.x) * width + Math.abs(normal.y) * height) / 2;

  return [distancePx, -distancePx].map((offsetPx) => ({
    left: midpoint.point.x + normal.x * offsetPx - width / 2,
    top: midpoint.point.y + normal.y * offsetPx - height / 2,
    width,
    height,
  }));
}

function fitsInArea(frame: Frame, { size, coveredFrames }: LabelArea): boolean {
  return (
    isOnScreen({ x: frame.left, y: frame.top }, size) &&
    isOnScreen({ x: frame.left + frame.width, y: frame.top + frame.height }, size) &&
    !coveredFrames.some((coveredFrame) => hasOverlap(frame, coveredFrame))
  );
}

function hasOverlap(frame: Frame, other: Frame): boolean {
  return (
    frame.left < other.left + other.width &&
    other.left < frame.left + frame.width &&
    frame.top < other.top + other.height &&
    other.top < frame.top + frame.height
  );
}
