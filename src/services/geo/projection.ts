/** Web Mercator conversions for an unpitched map, with no call to the native view. */
import { extent } from 'd3-array';
import { clamp } from 'es-toolkit';

import { toDegrees, toRadians, wrapLongitude } from '@/services/geo/coordinates';
import type { LngLat, ScreenPoint, ScreenSize } from '@/types/geo';
import type { MapCamera } from '@/types/mapAdapters';

const WORLD_SIZE_AT_ZOOM_0_PX = 512;
const MAX_MERCATOR_LAT = 85.051129;
const MAX_FIT_ZOOM = 17;
export const FIT_PADDING_PX = 36;
const WORLD_CAMERA: MapCamera = { center: [0, 10], zoom: 1, headingDeg: 0 };

export interface Viewport extends MapCamera, ScreenSize {}

/** Returns world coordinates from 0 to 1, with the origin in the north-west. */
export function toMercator([lng, lat]: LngLat): ScreenPoint {
  const latRad = toRadians(clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT));
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

export function projectPosition(position: LngLat, viewport: Viewport): ScreenPoint {
  return createScreenProjection(viewport)(position);
}

/** For many positions: it computes the viewport's scale and centre once. */
export function createScreenProjection(viewport: Viewport): (position: LngLat) => ScreenPoint {
  const scale = getWorldSizePx(viewport.zoom);
  const center = toMercator(viewport.center);

  return ([lng, lat]) => {
    const world = toMercator([wrapLongitude(lng, viewport.center[0]), lat]);
    const offset = rotatePoint(
      { x: world.x - center.x, y: world.y - center.y },
      -viewport.headingDeg,
    );
    return { x: viewport.width / 2 + offset.x * scale, y: viewport.height / 2 + offset.y * scale };
  };
}

export function unprojectPoint({ x, y }: ScreenPoint, viewport: Viewport): LngLat {
  const scale = getWorldSizePx(viewport.zoom);
  const center = toMercator(viewport.center);
  const offset = rotatePoint(
    { x: x - viewport.width / 2, y: y - viewport.height / 2 },
    viewport.headingDeg,
  );
  return fromMercator({ x: center.x + offset.x / scale, y: center.y + offset.y / scale });
}

/** Returns the north-up camera that shows every position, across the antimeridian if shorter. */
export function fitCamera(
  positions: readonly LngLat[],
  { width, height }: ScreenSize,
  maxZoom = MAX_FIT_ZOOM,
): MapCamera {
  const [firstPosition] = positions;
  if (!firstPosition) return WORLD_CAMERA;

  const points = positions.map(([lng, lat]) =>
    toMercator([wrapLongitude(lng, firstPosition[0]), lat]),
  );
  const [minX = 0, maxX = 0] = extent(points, ({ x }) => x);
  const [minY = 0, maxY = 0] = extent(points, ({ y }) => y);
  const worldSizePx = Math.min(
    Math.max(1, width - 2 * FIT_PADDING_PX) / (maxX - minX),
    Math.max(1, height - 2 * FIT_PADDING_PX) / (maxY - minY),
  );

  return {
    center: fromMercator({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 }),
    zoom: clamp(Math.log2(worldSizePx / WORLD_SIZE_AT_ZOOM_0_PX), 0, maxZoom),
    headingDeg: 0,
  };
}

export function getWorldSizePx(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0_PX * 2 ** zoom;
}

function fromMercator({ x, y }: ScreenPoint): LngLat {
  return [wrapLongitude((x - 0.5) * 360), toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)))];
}

function rotatePoint({ x, y }: ScreenPoint, clockwiseDeg: number): ScreenPoint {
  const sin = Math.sin(toRadians(clockwiseDeg));
  const cos = Math.cos(toRadians(clockwiseDeg));
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}
