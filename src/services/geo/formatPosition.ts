import { NO_FIX_ACCURACY_M } from '@/constants/records';
import { LENGTH_UNITS } from '@/constants/units';
import { getBearingDeg, getDistanceM } from '@/services/geo/measurement';
import type { LngLat, UnitSystem } from '@/types/geo';
import { formatNumber } from '@/utils/formatNumber';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
const MAX_SMALL_UNIT_COUNT = 999;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Example: `−36.420312, 145.350741`. */
export function formatCoordinates({ lat, lng }: { lat: number; lng: number }): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`.replaceAll('-', '−');
}

/** A rounded distance for orientation, such as `46 m` or `1.2 km`. Measurements keep 2 decimals. */
export function formatRoundedDistance(distanceM: number, units: UnitSystem): string {
  const { small, large } = LENGTH_UNITS[units];
  const smallCount = Math.round(distanceM / small.size);
  if (smallCount <= MAX_SMALL_UNIT_COUNT) return `${smallCount} ${small.label}`;

  const largeCount = distanceM / large.size;
  return `${formatNumber(largeCount, largeCount < 10 ? 1 : 0)} ${large.label}`;
}

/** Example: `± 3 m`. */
export function formatAccuracy(accuracyM: number, units: UnitSystem): string {
  if (accuracyM === NO_FIX_ACCURACY_M) return 'No GPS fix';
  return `± ${formatRoundedDistance(Math.max(1, accuracyM), units)}`;
}

export function getCompassPoint(bearingDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length] ?? 'N';
}

/** Example: `46 m NE`. */
export function formatOffset(from: LngLat, to: LngLat, units: UnitSystem): string {
  return `${formatRoundedDistance(getDistanceM(from, to), units)} ${getCompassPoint(getBearingDeg(from, to))}`;
}
