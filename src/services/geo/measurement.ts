/** Distances and bearings on a sphere. Coordinates are `[lng, lat]` in degrees. */
import { Geodesic } from 'geographiclib-geodesic';

import { toRadians } from '@/services/geo/coordinates';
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
