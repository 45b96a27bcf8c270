import { getWorldSizePx, toMercator } from '@/services/geo/projection';
import type { LngLat, ScreenPoint } from '@/types/geo';

const CELL_OFFSETS = [0, -1, 1];

interface Group<Item> {
  /** The position of the group's first item. */
  position: LngLat;
  items: Item[];
}

/**
 * Adds each item to an earlier group within `distancePx` at `zoom`, or starts a new group with it.
 * No two groups are therefore closer than `distancePx`.
 */
export function groupOverlapping<Item extends { position: LngLat }>(
  items: readonly Item[],
  zoom: number,
  distancePx: number,
): Group<Item>[] {
  // Points are in grid units of `distancePx`, so a group in range is in one of nine cells.
  const gridSize = Math.ceil(getWorldSizePx(zoom) / distancePx);
  const cells = new Map<number, (Group<Item> & ScreenPoint)[]>();
  const getCellKey = (x: number, y: number) => Math.floor(x) * gridSize + Math.floor(y);

  function findGroupInRange(x: number, y: number): Group<Item> | undefined {
    for (const offsetX of CELL_OFFSETS) {
      for (const offsetY of CELL_OFFSETS) {
        const group = cells
          .get(getCellKey(x + offsetX, y + offsetY))
          ?.find((candidate) => Math.hypot(candidate.x - x, candidate.y - y) < 1);
        if (group) return group;
      }
    }
    return undefined;
  }

  for (const item of items) {
    const worldPoint = toMercator(item.position);
    const x = worldPoint.x * gridSize;
    const y = worldPoint.y * gridSize;

    const group = findGroupInRange(x, y);
    if (group) {
      group.items.push(item);
    } else {
      const key = getCellKey(x, y);
      cells.set(key, [...(cells.get(key) ?? []), { x, y, position: item.position, items: [item] }]);
    }
  }
  return [...cells.values()].flat();
}
