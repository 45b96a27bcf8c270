import type { OfflineArea, ZoomRange } from '@/types/offline';
import { formatNumber } from '@/utils/formatNumber';

const BYTES_PER_MB = 1_000_000;
const MB_PER_GB = 1_000;

/** What can be made out from each zoom level, closest first. */
const DETAIL_LEVELS = [
  { minZoom: 18, label: 'single trees' },
  { minZoom: 16, label: 'buildings' },
  { minZoom: 14, label: 'tracks' },
  { minZoom: 11, label: 'roads' },
];

/** Examples: `0.4 MB`, `24 MB`, `1.98 GB`. */
export function formatStorageSize(sizeBytes: number): string {
  const sizeMb = sizeBytes / BYTES_PER_MB;
  if (Math.round(sizeMb) >= MB_PER_GB) return `${formatNumber(sizeMb / MB_PER_GB, 2)} GB`;
  return `${formatNumber(sizeMb, sizeMb < 10 ? 1 : 0)} MB`;
}

/** Example: `Zoom 12 to 18 · single trees`. */
export function describeZoomRange({ minZoom, maxZoom }: ZoomRange): string {
  const detail = DETAIL_LEVELS.find((level) => maxZoom >= level.minZoom)?.label ?? 'towns';
  return `Zoom ${minZoom} to ${maxZoom} · ${detail}`;
}

/** Areas are shared by every user of the device, so the default does not reveal a project's name. */
export function suggestAreaName(areas: readonly OfflineArea[]): string {
  const usedNames = new Set(areas.map(({ name }) => name));
  let areaNumber = areas.length + 1;
  while (usedNames.has(`Area ${areaNumber}`)) areaNumber += 1;
  return `Area ${areaNumber}`;
}

export function describeTransfer({ state }: OfflineArea, isOnline: boolean): string {
  if (!isOnline) return 'Waiting for a connection';
  return state === 'downloading' ? 'Downloading' : 'Waiting its turn';
}

export function describeFailure({ isOverStorageLimit }: OfflineArea): string {
  return isOverStorageLimit
    ? 'This area does not fit in the space left. Delete another area first.'
    : 'The download stopped part way.';
}
