import type { UnitSystem } from '@/types/geo';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const SQUARE_FEET_PER_ACRE = 43_560;

export interface Unit {
  label: string;
  /** In metres for a length, and in square metres for an area. */
  size: number;
}

export interface UnitPair {
  small: Unit;
  large: Unit;
}

export const LENGTH_UNITS: Record<UnitSystem, UnitPair> = {
  metric: { small: { label: 'm', size: 1 }, large: { label: 'km', size: 1000 } },
  imperial: {
    small: { label: 'ft', size: METERS_PER_FOOT },
    large: { label: 'mi', size: METERS_PER_MILE },
  },
};

export const AREA_UNITS: Record<UnitSystem, UnitPair> = {
  metric: { small: { label: 'm²', size: 1 }, large: { label: 'ha', size: 10_000 } },
  imperial: {
    small: { label: 'ft²', size: METERS_PER_FOOT ** 2 },
    large: { label: 'acres', size: SQUARE_FEET_PER_ACRE * METERS_PER_FOOT ** 2 },
  },
};
