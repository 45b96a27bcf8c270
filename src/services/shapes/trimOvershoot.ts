import { range, takeRightWhile } from 'es-toolkit';

import { closeRing, listSegments, type Segment } from '@/services/geo/coordinates';
import { getDistanceM, getPathLengthM, getPolygonAreaM2 } from '@/services/geo/measurement';
import { createProximityTest, findCrossingEdges } from '@/services/geo/polygon';
import { MIN_POLYGON_VERTEX_COUNT } from '@/services/shapes/measureShape';
import type { LngLat } from '@/types/geo';

/** The GPS drift allowed between two passes over the same ground. */
const MAX_DRIFT_M = 15;
/** Limits the crossing checks, each of which indexes the whole ring. */
const MAX_CROSSING_VERTEX_COUNT = 3;

/** Removes the trailing vertices of a walked ring that continue past its first vertex. */
export function trimOvershoot(vertices: LngLat[]): LngLat[] {
  const [start] = vertices;
  if (!start || vertices.length <= MIN_POLYGON_VERTEX_COUNT) return vertices;

  const trimWithin = (toleranceM: number) =>
    trimCrossingEnd(trimSecondLap(vertices, start, toleranceM), start, toleranceM);

  // Area ÷ perimeter is half the width of a narrow strip, which keeps its two sides distinct.
  const halfWidthM = getPolygonAreaM2(vertices) / getPathLengthM(closeRing(vertices));
  const strictRing = trimWithin(Math.min(MAX_DRIFT_M, halfWidthM));
  if (halfWidthM >= MAX_DRIFT_M || !findCrossingEdges(strictRing)) return strictRing;

  // On a small plot the drift can exceed `halfWidthM`. Allow more only if that removes the crossing.
  const relaxedRing = trimWithin(Math.min(MAX_DRIFT_M, 2 * halfWidthM));
  return findCrossingEdges(relaxedRing) ? strictRing : relaxedRing;
}

/** Cuts at the first segment that passes `start` and is followed only by ground already walked. */
function trimSecondLap(vertices: LngLat[], start: LngLat, toleranceM: number): LngLat[] {
  for (const [index, segment] of listSegments(vertices).entries()) {
    const vertexCount = index + 1;
    if (vertexCount < MIN_POLYGON_VERTEX_COUNT) continue;
    if (!passesPosition(segment, start, toleranceM)) continue;

    const firstLap = vertices.slice(0, vertexCount);
    const isOnFirstLap = createProximityTest(firstLap, toleranceM);
    if (vertices.slice(vertexCount).every(isOnFirstLap)) return firstLap;
  }
  return vertices;
}

/** True if the segment comes within `toleranceM` of `position` and ends with it behind. */
function passesPosition([from, to]: Segment, position: LngLat, toleranceM: number): boolean {
  const lengthM = getDistanceM(from, to);
  const approachM = getDistanceM(from, position);
  if (approachM > lengthM + toleranceM) return false;

  const isAngleAtEndAcute = approachM < Math.hypot(lengthM, getDistanceM(to, position));
  return isAngleAtEndAcute && createProximityTest([from, to], toleranceM)(position);
}

/** Drift can put the last vertices across the first edge, although they have not passed `start`. */
function trimCrossingEnd(vertices: LngLat[], start: LngLat, toleranceM: number): LngLat[] {
  const removableVertices = takeRightWhile(
    vertices.slice(MIN_POLYGON_VERTEX_COUNT).slice(-MAX_CROSSING_VERTEX_COUNT),
    (vertex) => getDistanceM(vertex, start) <= toleranceM,
  );
  if (removableVertices.length === 0) return vertices;

  const simpleRing = range(removableVertices.length + 1)
    .map((removedCount) => vertices.slice(0, vertices.length - removedCount))
    .find((ring) => !findCrossingEdges(ring));
  return simpleRing ?? vertices;
}
