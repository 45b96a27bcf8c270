import { NO_FIX_ACCURACY_M } from '@/constants/records';
import { toLngLat } from '@/services/geo/coordinates';
import { formatAccuracy, formatCoordinates, formatOffset } from '@/services/geo/formatPosition';
import { getDistanceM } from '@/services/geo/measurement';
import type { UnitSystem } from '@/types/geo';
import type { Asset, RecordPosition } from '@/types/records';

const MAX_ARRIVAL_DISTANCE_M = 10;

/** Example: `Packhouse east · T-014`. A code that repeats the name is omitted. */
export function describeAsset({ name, code }: Pick<Asset, 'name' | 'code'>): string {
  return code && code !== name ? `${name} · ${code}` : name;
}

/** Example: `−36.420300, 145.350700 · ± 3 m`. */
export function describeAssetPosition(position: RecordPosition, units: UnitSystem): string {
  const coordinates = formatCoordinates(position);
  if (position.accuracyM === NO_FIX_ACCURACY_M) return coordinates;
  return `${coordinates} · ${formatAccuracy(position.accuracyM, units)}`;
}

/** Example: `46 m NE`. Within the accuracy of `fix` a direction means nothing, so it gives none. */
export function describeAssetOffset(fix: RecordPosition, asset: Asset, units: UnitSystem): string {
  const isAtAsset =
    getDistanceM(toLngLat(fix), toLngLat(asset)) <= Math.min(fix.accuracyM, MAX_ARRIVAL_DISTANCE_M);
  return isAtAsset ? 'You’re here' : formatOffset(toLngLat(fix), toLngLat(asset), units);
}
