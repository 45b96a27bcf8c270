import { toLngLat } from '@/services/geo/coordinates';
import type { Viewport } from '@/services/geo/projection';
import { findNearestItem, projectVisibleItems } from '@/services/shapes/hitTest';
import type { LngLat, ScreenPoint } from '@/types/geo';
import type { Asset, Shape } from '@/types/records';

const SNAP_DISTANCE_PX = 16;
const ASSET_TAP_DISTANCE_PX = 28;

export interface SnapTarget {
  position: LngLat;
  /** Absent for a vertex. */
  asset?: Asset;
}

/** The assets, and the vertices and circle centres of `shapes`. */
export function listSnapTargets(assets: readonly Asset[], shapes: readonly Shape[]): SnapTarget[] {
  return [
    ...assets.map((asset) => ({ position: toLngLat(asset), asset })),
    ...shapes.flatMap(({ coords }) => coords.map((position) => ({ position }))),
  ];
}

/** Projects `targets` once. The returned function finds the position that a point snaps to. */
export function createSnapFinder(
  targets: readonly SnapTarget[],
  viewport: Viewport,
): (point: ScreenPoint) => LngLat | undefined {
  const visibleTargets = projectVisibleItems(targets, viewport);
  return (point) => findNearestItem(visibleTargets, point, SNAP_DISTANCE_PX)?.position;
}

export function findTappedAsset(
  targets: readonly SnapTarget[],
  viewport: Viewport,
  point: ScreenPoint,
): Asset | undefined {
  const markers = projectVisibleItems(
    targets.filter(({ asset }) => asset),
    viewport,
  );
  return findNearestItem(markers, point, ASSET_TAP_DISTANCE_PX)?.asset;
}
