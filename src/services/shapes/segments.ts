import { sumBy } from 'es-toolkit';

import { closeRing, listSegments, type Segment } from '@/services/geo/coordinates';
import { getDistanceM, interpolatePosition } from '@/services/geo/measurement';
import { createScreenProjection, type Viewport } from '@/services/geo/projection';
import { getGeometry, getRadiusHandlePosition, type Drawing } from '@/services/shapes/drawing';
import { getDistancePx, isOnScreen, type Projected } from '@/services/shapes/hitTest';
import { MIN_POLYGON_VERTEX_COUNT } from '@/services/shapes/measureShape';
import type { LngLat, ScreenPoint } from '@/types/geo';

/** A shorter segment has no room for a label, or for a finger between its vertices. */
const MIN_SEGMENT_LENGTH_PX = 56;

type ProjectedVertex = Projected<{ position: LngLat }>;

export interface VisibleSegment {
  /** The index of the vertex that the segment starts at. */
  index: number;
  lengthM: number;
  midpoint: ProjectedVertex;
  /** A unit vector on the screen that points out of a polygon, or upwards from a line. */
  normal: ScreenPoint;
}

/** The segments that get a length label and a midpoint handle. A circle's segment is its radius. */
export function listVisibleSegments(drawing: Drawing, viewport: Viewport): VisibleSegment[] {
  const projectToScreen = createScreenProjection(viewport);
  const projectVertex = (position: LngLat) => ({ position, point: projectToScreen(position) });
  const segments = listSegments(listPath(drawing).map(projectVertex));
  const ringDirection = isRing(drawing) ? getRingDirection(segments) : null;

  return segments.flatMap(([from, to], index) => {
    const lengthPx = getDistancePx(from.point, to.point);
    const center = { x: (from.point.x + to.point.x) / 2, y: (from.point.y + to.point.y) / 2 };
    if (lengthPx < MIN_SEGMENT_LENGTH_PX || !isOnScreen(center, viewport)) return [];

    const direction = ringDirection ?? (to.point.x >= from.point.x ? 1 : -1);
    return {
      index,
      lengthM: getDistanceM(from.position, to.position),
      midpoint: projectVertex(interpolatePosition(from.position, to.position, 0.5)),
      normal: {
        x: (direction * (to.point.y - from.point.y)) / lengthPx,
        y: (direction * (from.point.x - to.point.x)) / lengthPx,
      },
    };
  });
}

function listPath(drawing: Drawing): LngLat[] {
  const { tool, circle, vertices } = drawing;
  if (tool === 'circle' && circle) return [circle.center, getRadiusHandlePosition(circle)];

  return isRing(drawing) ? closeRing(vertices) : getGeometry(drawing).coords;
}

function isRing({ tool, vertices }: Drawing): boolean {
  return tool === 'polygon' && vertices.length >= MIN_POLYGON_VERTEX_COUNT;
}

/** Returns 1 if the ring is clockwise on the screen, otherwise −1. */
function getRingDirection(segments: readonly Segment<ProjectedVertex>[]): number {
  const signedArea = sumBy(
    segments,
    ([from, to]) => from.point.x * to.point.y - to.point.x * from.point.y,
  );
  return signedArea >= 0 ? 1 : -1;
}
