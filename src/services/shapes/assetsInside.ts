import { toLngLat } from '@/services/geo/coordinates';
import { getDistanceM } from '@/services/geo/measurement';
import { BOUNDARY_TOLERANCE_M, createContainmentTest } from '@/services/geo/polygon';
import type { ShapeGeometry } from '@/services/shapes/measureShape';
import type { Asset } from '@/types/records';

/** The "inside this shape" filter. An asset on the boundary is inside, and a line contains none. */
export function listAssetsInside(
  { kind, coords, radiusM }: ShapeGeometry,
  assets: readonly Asset[],
): Asset[] {
  if (kind === 'polygon') {
    const containsPosition = createContainmentTest(coords);
    return assets.filter((asset) => containsPosition(toLngLat(asset)));
  }

  const [center] = coords;
  if (kind === 'line' || !center || radiusM === null) return [];

  return assets.filter(
    (asset) => getDistanceM(center, toLngLat(asset)) <= radiusM + BOUNDARY_TOLERANCE_M,
  );
}
