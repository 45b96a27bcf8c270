/**
 * Coordinates for drawing and export. Longitudes are continuous, so they pass ±180° where an
 * outline crosses the antimeridian; a map would otherwise draw that edge around the world.
 */
import { range, sumBy } from 'es-toolkit';

import { closeRing, listSegments, wrapLongitude, type Segment } from '@/services/geo/coordinates';
import { getDestination, getDistanceM, interpolatePosition } from '@/services/geo/measurement';
import type { LngLat } from '@/types/geo';

const CIRCLE_VERTEX_COUNT = 180;
/** Up to 60° of latitude, a straight map line of this length is within 1 m of the great circle. */
const MAX_STRAIGHT_LENGTH_M = 5_000;
const MAX_SUBDIVISION_COUNT = 32;

export function listCircleVertices(center: LngLat, radiusM: number): LngLat[] {
  return range(CIRCLE_VERTEX_COUNT).map((index) =>
    getDestination(center, (360 * index) / CIRCLE_VERTEX_COUNT, radiusM),
  );
}

/** Subdivides long segments, so that the map shows the great circles that are measured. */
export function buildPathOutline(coords: readonly LngLat[]): LngLat[] {
  const outline = coords.slice(0, 1);
  for (const [lng, lat] of listSegments(coords).flatMap(subdivideSegment)) {
    outline.push([wrapLongitude(lng, outline.at(-1)?.[0]), lat]);
  }
  return outline;
}

/** Returns a closed, counter-clockwise ring, as GeoJSON requires. */
export function buildRingOutline(coords: readonly LngLat[]): LngLat[] {
  const ring = closeThroughPole(buildPathOutline(closeRing(coords)));
  return isClockwise(ring) ? ring.reverse() : ring;
}

/** Returns the positions after `from`, up to and including `to`. */
function subdivideSegment([from, to]: Segment): LngLat[] {
  const lengthM = getDistanceM(from, to);
  if (lengthM <= MAX_STRAIGHT_LENGTH_M) return [to];

  const partCount = Math.min(Math.ceil(lengthM / MAX_STRAIGHT_LENGTH_M), MAX_SUBDIVISION_COUNT);
  return [
    ...range(1, partCount).map((index) => interpolatePosition(from, to, index / partCount)),
    to,
  ];
}

/** A ring around a pole ends 360° from its start. Any other ring is returned unchanged. */
function closeThroughPole(ring: LngLat[]): LngLat[] {
  const start = ring[0];
  const end = ring.at(-1);
  if (!start || !end || start[0] === end[0]) return ring;

  const poleLat = sumBy(ring, ([, lat]) => lat) > 0 ? 90 : -90;
  return [...ring, [end[0], poleLat], [start[0], poleLat], start];
}

function isClockwise(ring: readonly LngLat[]): boolean {
  return sumBy(listSegments(ring), ([from, to]) => (to[0] - from[0]) * (to[1] + from[1])) > 0;
}
