import { wrapLongitude } from '@/services/geo/coordinates';
import { fitCamera, unprojectPoint, type Viewport } from '@/services/geo/projection';
import type { Bounds, LngLat, ScreenSize } from '@/types/geo';
import type { MapCamera } from '@/types/mapAdapters';

/** Distances in pixels from the map's edges. */
export interface MapInsets {
  top?: number;
  bottom?: number;
  horizontal?: number;
}

export function toCamera({ center, zoom, headingDeg }: Viewport): MapCamera {
  return { center, zoom, headingDeg };
}

/** West is always less than east, so across the antimeridian one of them is beyond ±180. */
export function getViewportBounds(
  viewport: Viewport,
  { top = 0, bottom = 0, horizontal = 0 }: MapInsets = {},
): Bounds {
  const corners = [horizontal, viewport.width - horizontal].flatMap((x) =>
    [top, viewport.height - bottom].map((y) => unprojectPoint({ x, y }, viewport)),
  );
  const lngs = corners.map(([lng]) => wrapLongitude(lng, viewport.center[0]));
  const lats = corners.map(([, lat]) => lat);
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
}

export function containsPosition([west, south, east, north]: Bounds, [lng, lat]: LngLat): boolean {
  const nearestLng = wrapLongitude(lng, (west + east) / 2);
  return nearestLng >= west && nearestLng <= east && lat >= south && lat <= north;
}

export function intersectsBounds([west, south, east, north]: Bounds, other: Bounds): boolean {
  const [otherWest, otherSouth, otherEast, otherNorth] = other;
  const otherCenterLng = (otherWest + otherEast) / 2;
  const offsetDeg = wrapLongitude(otherCenterLng, (west + east) / 2) - otherCenterLng;
  return (
    otherWest + offsetDeg <= east &&
    otherEast + offsetDeg >= west &&
    otherSouth <= north &&
    otherNorth >= south
  );
}

/** Returns the corners as a closed ring. */
export function toBoundsRing([west, south, east, north]: Bounds): LngLat[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** Like `fitCamera`, for a map whose edges are covered by `insets`. */
export function fitCameraInside(
  positions: readonly LngLat[],
  { width, height }: ScreenSize,
  { top = 0, bottom = 0, horizontal = 0 }: MapInsets,
): MapCamera {
  const camera = fitCamera(positions, {
    width: width - 2 * horizontal,
    height: height - top - bottom,
  });
  if (top === bottom) return camera;

  const centerPoint = { x: width / 2, y: (height + bottom - top) / 2 };
  return { ...camera, center: unprojectPoint(centerPoint, { ...camera, width, height }) };
}
