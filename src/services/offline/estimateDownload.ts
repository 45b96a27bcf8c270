import { range, sumBy } from 'es-toolkit';

import { toMercator } from '@/services/geo/projection';
import { formatStorageSize } from '@/services/offline/describeArea';
import type { Bounds } from '@/types/geo';
import type { BaseLayer } from '@/types/mapAdapters';
import type { AreaCoverage, OfflineArea } from '@/types/offline';
import { formatNumber } from '@/utils/formatNumber';

export const MAX_TILE_COUNT = 6_000;
export const MAX_OFFLINE_BYTES = 2_000_000_000;

/** Assumed averages. The measured size replaces the estimate when the download ends. */
const BYTES_PER_TILE: Record<BaseLayer, number> = {
  satellite: 60_000,
  street: 30_000,
  terrain: 40_000,
  monochrome: 30_000,
};

export function estimateDownload({ bounds, minZoom, maxZoom, baseLayer }: AreaCoverage): {
  tileCount: number;
  sizeBytes: number;
} {
  const tileCount = sumBy(range(minZoom, maxZoom + 1), (zoom) => countTiles(bounds, zoom));
  return { tileCount, sizeBytes: tileCount * BYTES_PER_TILE[baseLayer] };
}

export function getUsedBytes(areas: readonly OfflineArea[]): number {
  return sumBy(areas, ({ sizeBytes }) => sizeBytes);
}

export function isUnfinished({ state }: OfflineArea): boolean {
  return state === 'queued' || state === 'downloading';
}

/** An unfinished download reserves its estimated size. */
export function getFreeBytes(areas: readonly OfflineArea[]): number {
  const reservedBytes = sumBy(areas, (area) =>
    Math.max(area.sizeBytes, isUnfinished(area) ? estimateDownload(area).sizeBytes : 0),
  );
  return Math.max(0, MAX_OFFLINE_BYTES - reservedBytes);
}

/** Returns what the user has to reduce, or null if `coverage` is within both limits. */
export function findLimitMessage(
  coverage: AreaCoverage,
  areas: readonly OfflineArea[],
): string | null {
  const { tileCount, sizeBytes } = estimateDownload(coverage);

  if (tileCount > MAX_TILE_COUNT) {
    const allowedZoom = range(coverage.maxZoom - 1, coverage.minZoom, -1).find(
      (maxZoom) => estimateDownload({ ...coverage, maxZoom }).tileCount <= MAX_TILE_COUNT,
    );
    const alternative = allowedZoom ? `, or lower the detail to zoom ${allowedZoom}` : '';
    return `That is over ${formatNumber(MAX_TILE_COUNT)} tiles. Frame a smaller area${alternative}.`;
  }
  if (sizeBytes > getFreeBytes(areas)) {
    return `Offline maps can use up to ${formatStorageSize(MAX_OFFLINE_BYTES)}. Delete an area, frame a smaller one or lower the detail.`;
  }
  return null;
}

function countTiles([west, south, east, north]: Bounds, zoom: number): number {
  const tilesPerAxis = 2 ** zoom;
  const northWest = toMercator([west, north]);
  const southEast = toMercator([east, south]);
  const countAlongAxis = (start: number, end: number) =>
    Math.min(tilesPerAxis, Math.floor(end * tilesPerAxis) - Math.floor(start * tilesPerAxis) + 1);

  return countAlongAxis(northWest.x, southEast.x) * countAlongAxis(northWest.y, southEast.y);
}
