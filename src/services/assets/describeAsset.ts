import { NO_FIX_ACCURACY_M } from '@/constants/records';
import { formatAccuracy, formatCoordinates } from '@/services/geo/formatPosition';
import type { UnitSystem } from '@/types/geo';
import type { Asset, RecordPosition } from '@/types/records';

/** Example: `Packhouse east · T-014`. */
export function describeAsset({ name, code }: Pick<Asset, 'name' | 'code'>): string {
  return code ? `${name} · ${code}` : name;
}

/** Example: `−36.420300, 145.350700 · ± 3 m`. */
export function describeAssetPosition(position: RecordPosition, units: UnitSystem): string {
  const coordinates = formatCoordinates(position);
  if (position.accuracyM === NO_FIX_ACCURACY_M) return coordinates;
  return `${coordinates} · ${formatAccuracy(position.accuracyM, units)}`;
}
