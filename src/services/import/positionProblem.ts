import type { CsvTable } from '@/services/csv/readCsv';
import { toLngLat } from '@/services/geo/coordinates';
import { getDistanceM } from '@/services/geo/measurement';
import { getCell, isMissingValue } from '@/services/import/cells';
import { isProjectedCoordinate, parseCoordinate } from '@/services/import/parseCoordinate';
import type { ColumnMapping } from '@/services/import/targets';
import type { LngLat } from '@/types/geo';
import type { Asset } from '@/types/records';

const SAMPLED_ROW_COUNT = 50;
const SAMPLED_ASSET_COUNT = 20;
const NEARBY_DISTANCE_M = 200_000;

type PositionProblem = 'projected' | 'swapped';

/** True if the pair is a position only when its two values are swapped. */
export function isSwappedPosition(latText: string, lngText: string): boolean {
  return !parsePosition(latText, lngText) && parsePosition(lngText, latText) !== null;
}

/**
 * Returns the problem that most positions in the file share. A swap that leaves both values in
 * range is detected only if undoing it moves the positions next to the project's `assets`.
 */
export function detectPositionProblem(
  { rows }: CsvTable,
  mapping: ColumnMapping,
  assets: readonly Asset[],
): PositionProblem | null {
  const pairs = rows
    .map((row) => ({ lat: getCell(row, mapping.lat), lng: getCell(row, mapping.lng) }))
    .filter(({ lat }) => !isMissingValue(lat))
    .slice(0, SAMPLED_ROW_COUNT);
  const holdsForMost = (predicate: (lat: string, lng: string) => boolean) =>
    pairs.filter(({ lat, lng }) => predicate(lat, lng)).length > pairs.length / 2;

  function isNearAssets(latText: string, lngText: string): boolean {
    const position = parsePosition(latText, lngText);
    return assets
      .slice(0, SAMPLED_ASSET_COUNT)
      .some((asset) => position && getDistanceM(position, toLngLat(asset)) < NEARBY_DISTANCE_M);
  }

  if (holdsForMost((lat, lng) => isProjectedCoordinate(lat) || isProjectedCoordinate(lng))) {
    return 'projected';
  }
  const isSwapped =
    holdsForMost(isSwappedPosition) ||
    holdsForMost((lat, lng) => isNearAssets(lng, lat) && !isNearAssets(lat, lng));
  return isSwapped ? 'swapped' : null;
}

function parsePosition(latText: string, lngText: string): LngLat | null {
  const lat = parseCoordinate(latText, 'lat').value;
  const lng = parseCoordinate(lngText, 'lng').value;
  return lat === undefined || lng === undefined ? null : [lng, lat];
}
