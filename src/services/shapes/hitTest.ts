import { minBy } from 'es-toolkit';

import { createScreenProjection, type Viewport } from '@/services/geo/projection';
import type { LngLat, ScreenPoint, ScreenSize } from '@/types/geo';

export type Projected<Item> = Item & { point: ScreenPoint };

/** Returns the items that are in `viewport`, each with its screen point. */
export function projectVisibleItems<Item extends { position: LngLat }>(
  items: readonly Item[],
  viewport: Viewport,
): Projected<Item>[] {
  const projectToScreen = createScreenProjection(viewport);

  return items.flatMap((item) => {
    const point = projectToScreen(item.position);
    return isOnScreen(point, viewport) ? [{ ...item, point }] : [];
  });
}

export function findNearestItem<Item extends { point: ScreenPoint }>(
  items: readonly Item[],
  point: ScreenPoint,
  maxDistancePx = Infinity,
): Item | undefined {
  const nearestItem = minBy(items, (item) => getDistancePx(item.point, point));
  return nearestItem && getDistancePx(nearestItem.point, point) <= maxDistancePx
    ? nearestItem
    : undefined;
}

export function isOnScreen(
  { x, y }: ScreenPoint,
  { width, height }: ScreenSize,
  insetPx = 0,
): boolean {
  return x >= insetPx && x <= width - insetPx && y >= insetPx && y <= height - insetPx;
}

export function getDistancePx(from: ScreenPoint, to: ScreenPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
