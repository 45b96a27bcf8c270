/**
 * The gnomonic projection maps great circles to straight lines. Plane geometry on its output is
 * therefore exact for the sphere, across the antimeridian and around a pole too.
 */
import { extent } from 'd3-array';

import { toRadians } from '@/services/geo/coordinates';
import { EARTH_RADIUS_M } from '@/services/geo/measurement';
import type { LngLat } from '@/types/geo';

/** The projection diverges at 90° from its centre. */
const MIN_CENTRAL_ANGLE_COSINE = Math.cos(toRadians(89));

/** Metres east and north of the projection's centre. */
export interface PlanePoint {
  x: number;
  y: number;
}

/** Returns null for a position outside the hemisphere around the projection's centre. */
type Projection = (position: LngLat) => PlanePoint | null;

/** Creates the projection that is centred on `coords`. */
export function createGnomonicProjection(coords: readonly LngLat[]): Projection {
  const center = getCenter(coords);
  const sinCenterLat = Math.sin(center.latRad);
  const cosCenterLat = Math.cos(center.latRad);

  return (position) => {
    const { x, y, z } = toUnitVector(position, center.lngRad);
    const centralAngleCosine = sinCenterLat * z + cosCenterLat * x;
    if (centralAngleCosine < MIN_CENTRAL_ANGLE_COSINE) return null;

    const scale = EARTH_RADIUS_M / centralAngleCosine;
    return { x: scale * y, y: scale * (cosCenterLat * z - sinCenterLat * x) };
  };
}

/** Uses the middle of the 3D bounding box, which a dense run of vertices does not bias. */
function getCenter(coords: readonly LngLat[]): { lngRad: number; latRad: number } {
  const vectors = coords.map((position) => toUnitVector(position, 0));
  const [x = 0, y = 0, z = 0] = (['x', 'y', 'z'] as const).map((axis) => {
    const [min = 0, max = 0] = extent(vectors, (vector) => vector[axis]);
    return (min + max) / 2;
  });
  return { lngRad: Math.atan2(y, x), latRad: Math.atan2(z, Math.hypot(x, y)) };
}

/** The x axis meets the equator at `originLngRad`, and the z axis is the north pole. */
function toUnitVector([lng, lat]: LngLat, originLngRad: number): Record<'x' | 'y' | 'z', number> {
  const lngRad = toRadians(lng) - originLngRad;
  const latRad = toRadians(lat);
  const cosLat = Math.cos(latRad);
  return { x: cosLat * Math.cos(lngRad), y: cosLat * Math.sin(lngRad), z: Math.sin(latRad) };
}
