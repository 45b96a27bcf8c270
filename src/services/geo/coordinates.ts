import type { LngLat } from '@/types/geo';

export function toLngLat({ lng, lat }: { lng: number; lat: number }): LngLat {
  return [lng, lat];
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent of `lng` that is within 180° of `referenceLng`. */
export function wrapLongitude(lng: number, referenceLng = 0): number {
  return lng - 360 * Math.round((lng - referenceLng) / 360);
}
