import { LENGTH_UNITS } from '@/constants/units';
import { toRadians } from '@/services/geo/coordinates';
import { EARTH_RADIUS_M } from '@/services/geo/measurement';
import { getWorldSizePx } from '@/services/geo/projection';
import type { UnitSystem } from '@/types/geo';
import type { MapCamera } from '@/types/mapAdapters';
import { formatNumber } from '@/utils/formatNumber';

const MAX_BAR_WIDTH_PX = 96;

export function getMetersPerPixel(lat: number, zoom: number): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(lat))) / getWorldSizePx(zoom);
}

/** Returns the longest bar of 1, 2 or 5 times a power of ten that fits. */
export function getScaleBar(
  { center: [, lat], zoom }: MapCamera,
  units: UnitSystem,
): { label: string; widthPx: number } {
  const metersPerPixel = getMetersPerPixel(lat, zoom);
  const maxLengthM = metersPerPixel * MAX_BAR_WIDTH_PX;
  const { small, large } = LENGTH_UNITS[units];
  const { label: symbol, size: unitM } = maxLengthM < large.size ? small : large;

  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM / unitM));
  const factor = [5, 2].find((candidate) => candidate * magnitude * unitM <= maxLengthM) ?? 1;
  return {
    label: `${formatNumber(factor * magnitude)} ${symbol}`,
    widthPx: Math.round((factor * magnitude * unitM) / metersPerPixel),
  };
}
