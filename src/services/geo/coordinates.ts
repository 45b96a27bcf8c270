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

export type Segment<Vertex = LngLat> = [from: Vertex, to: Vertex];

/** Returns each pair of consecutive vertices. */
export function listSegments<Vertex>(vertices: readonly Vertex[]): Segment<Vertex>[] {
  return vertices.slice(1).map((to, index) => [vertices[index] as Vertex, to]);
}

/** Repeats the first vertex at the end. */
export function closeRing<Vertex>(vertices: readonly Vertex[]): Vertex[] {
  return [...vertices, ...vertices.slice(0, 1)];
}
