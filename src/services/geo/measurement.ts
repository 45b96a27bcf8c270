/** Distances, bearings and areas on a sphere. Coordinates are `[lng, lat]` in degrees. */
import { sumBy } from 'es-toolkit';
import { Geodesic } from 'geographiclib-geodesic';

import { listSegments, toRadians } from '@/services/geo/coordinates';
import type { LngLat } from '@/types/geo';

export const EARTH_RADIUS_M = 6_371_008.8;

const SPHERE = new Geodesic.Geodesic(EARTH_RADIUS_M, 0);

/** The haversine formula. */
export function getDistanceM([fromLng, fromLat]: LngLat, [toLng, toLat]: LngLat): number {
  const haversine =
    Math.sin(toRadians(toLat - fromLat) / 2) ** 2 +
    Math.cos(toRadians(fromLat)) *
      Math.cos(toRadians(toLat)) *
      Math.sin(toRadians(toLng - fromLng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The initial bearing, clockwise from north, from 0 up to 360. */
export function getBearingDeg([fromLng, fromLat]: LngLat, [toLng, toLat]: LngLat): number {
  const { azi1 = 0 } = SPHERE.Inverse(fromLat, fromLng, toLat, toLng);
  return (azi1 + 360) % 360;
}

/** The end of the great-circle arc of `distanceM` that leaves `[lng, lat]` at `bearingDeg`. */
export function getDestination([lng, lat]: LngLat, bearingDeg: number, distanceM: number): LngLat {
  const { lon2 = lng, lat2 = lat } = SPHERE.Direct(lat, lng, bearingDeg, distanceM);
  return [lon2, lat2];
}

/** The position at `fraction`, from 0 to 1, of the great-circle arc between `from` and `to`. */
export function interpolatePosition(from: LngLat, to: LngLat, fraction: number): LngLat {
  return getDestination(from, getBearingDeg(from, to), getDistanceM(from, to) * fraction);
}

export function getPathLengthM(coords: readonly LngLat[]): number {
  return sumBy(listSegments(coords), ([from, to]) => getDistanceM(from, to));
}

/**
 * The spherical-excess area of the smaller region that the ring bounds, in either winding. The
 * ring closes implicitly. The result is meaningless if edges cross: see `findCrossingEdges`.
 */
export function getPolygonAreaM2(coords: readonly LngLat[]): number {
  const polygon = SPHERE.Polygon(false);
  for (const [lng, lat] of coords) polygon.AddPoint(lat, lng);

  const { area: signedAreaM2 = 0 } = polygon.Compute(false, true);
  return Math.abs(signedAreaM2);
}

export function getCircleAreaM2(radiusM: number): number {
  return Math.PI * radiusM ** 2;
}

export function getCircumferenceM(radiusM: number): number {
  return 2 * Math.PI * radiusM;
}
