import { addDays, endOfDay } from 'date-fns';
import { medianBy } from 'es-toolkit';

import { toLngLat } from '@/services/geo/coordinates';
import { getDistanceM } from '@/services/geo/measurement';
import type { ImportedContent } from '@/services/import/duplicates';
import type { ImportProject } from '@/services/import/importProject';
import type { ValidRow } from '@/services/import/previewImport';
import type { LngLat } from '@/types/geo';
import { formatCount } from '@/utils/formatNumber';

const MAX_ASSET_DISTANCE_M = 2_000;
const MIN_OUTLIER_DISTANCE_M = 50_000;
/** Relative to the median distance of the rows from their centre. */
const MIN_OUTLIER_DISTANCE_RATIO = 20;

/** Returns a message for each kind of valid row that suggests a mistake in the file or its mapping. */
export function listImportWarnings(
  rows: readonly ValidRow[],
  project: ImportProject,
  todayMs: number,
): string[] {
  // Tomorrow's date is already current in another time zone.
  const maxTakenAt = endOfDay(addDays(todayMs, 1)).getTime();

  function isFarFromAsset(content: ImportedContent): boolean {
    const asset = content.collection === 'sample' && project.findAssetById(content.assetId);
    return asset ? getDistanceM(toLngLat(asset), toLngLat(content)) > MAX_ASSET_DISTANCE_M : false;
  }

  function isInFuture(content: ImportedContent): boolean {
    return content.collection === 'sample' && content.takenAt > maxTakenAt;
  }

  return [
    describeRows(rows, isFarFromAsset, 'far from the asset. Check the latitude and longitude.'),
    describeRows(
      rows,
      createOutlierCheck(rows),
      'far from the rest. Check the position, and its minus signs.',
    ),
    describeRows(rows, isInFuture, 'dated in the future. Check the day, month and year.'),
  ].filter((message) => message !== null);
}

/** Detects assets with a lost minus sign, a swapped pair, or `0, 0` for an unknown position. */
function createOutlierCheck(rows: readonly ValidRow[]): (content: ImportedContent) => boolean {
  const assets = rows
    .map(({ content }) => content)
    .filter(({ collection }) => collection === 'asset');
  if (assets.length === 0) return () => false;

  const center: LngLat = [medianBy(assets, ({ lng }) => lng), medianBy(assets, ({ lat }) => lat)];
  const getOffsetM = (content: ImportedContent) => getDistanceM(center, toLngLat(content));
  const maxOffsetM = Math.max(
    MIN_OUTLIER_DISTANCE_M,
    MIN_OUTLIER_DISTANCE_RATIO * medianBy(assets, getOffsetM),
  );
  return (content) => getOffsetM(content) > maxOffsetM;
}

function describeRows(
  rows: readonly ValidRow[],
  hasProblem: (content: ImportedContent) => boolean,
  problem: string,
): string | null {
  const [firstRow, ...otherRows] = rows.filter(({ content }) => hasProblem(content));
  if (!firstRow) return null;

  return otherRows.length === 0
    ? `Row ${firstRow.lineNumber} is ${problem}`
    : `Row ${firstRow.lineNumber} and ${formatCount(otherRows.length, 'other')} are ${problem}`;
}
