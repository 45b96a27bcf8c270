import { AREA_UNITS, LENGTH_UNITS, type Unit, type UnitPair } from '@/constants/units';
import { getCompassPoint } from '@/services/geo/formatPosition';
import type { UnitSystem } from '@/types/geo';

const TWO_DECIMALS = new Intl.NumberFormat('en-GB', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});
const HALF_OF_LAST_DECIMAL = 0.005;
const MAX_SMALL_UNIT_COUNT = 1_000_000;
const MIN_LARGE_UNIT_COUNT = 0.1;

export interface Quantity {
  value: string;
  unit: string;
}

/** Examples: `833.16 m`, `1.25 km`. */
export function formatLength(lengthM: number, units: UnitSystem): Quantity {
  const { small, large } = LENGTH_UNITS[units];
  const roundsToLargeUnit = lengthM >= large.size - HALF_OF_LAST_DECIMAL * small.size;
  return formatInUnit(lengthM, roundsToLargeUnit ? large : small);
}

/** Keeps the precision that `formatLength` drops from a long line: `1,254.30 m (1.25 km)`. */
export function formatFullLength(lengthM: number, units: UnitSystem): Quantity {
  return lengthM < LENGTH_UNITS[units].large.size
    ? formatInUnit(lengthM, LENGTH_UNITS[units].small)
    : formatInBothUnits(lengthM, LENGTH_UNITS[units]);
}

/** Examples: `1.00 m²`, `31,415.93 m² (3.14 ha)`, `314.16 ha`. */
export function formatArea(areaM2: number, units: UnitSystem): Quantity {
  return formatInBothUnits(areaM2, AREA_UNITS[units]);
}

/** Example: `48.4° NE`. */
export function formatBearing(bearingDeg: number): string {
  const roundedDeg = (Math.round(bearingDeg * 10) / 10) % 360;
  return `${roundedDeg.toFixed(1)}° ${getCompassPoint(bearingDeg)}`;
}

export function joinQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

function formatInBothUnits(amount: number, { small, large }: UnitPair): Quantity {
  if (amount >= MAX_SMALL_UNIT_COUNT * small.size) return formatInUnit(amount, large);
  if (amount < MIN_LARGE_UNIT_COUNT * large.size) return formatInUnit(amount, small);

  const { value, unit } = formatInUnit(amount, small);
  return { value, unit: `${unit} (${joinQuantity(formatInUnit(amount, large))})` };
}

function formatInUnit(amount: number, { label, size }: Unit): Quantity {
  return { value: TWO_DECIMALS.format(amount / size), unit: label };
}
