import type { CsvRow, CsvTable } from '@/services/csv/readCsv';
import { getCell, listFilledCells } from '@/services/import/cells';
import type { Axis } from '@/services/import/parseCoordinate';
import { splitHeaderWords, type ColumnMapping } from '@/services/import/targets';

const AXES = {
  lat: {
    letterPattern: /^[NS]$/i,
    negativeLetter: 'S',
    negativeHeaderPattern: /\blat(itude)? (deg |degrees )?s(outh)?$/,
  },
  lng: {
    letterPattern: /^[EW]$/i,
    negativeLetter: 'W',
    negativeHeaderPattern: /\b(lng|lon|long|longitude) (deg |degrees )?w(est)?$/,
  },
};
const SIGNED_COORDINATE_PATTERN = /^[-−–NSEW] ?\d|\d\W*[NSEW]$/i;

/** Returns N, S, E or W, or an empty string if the file gives no hemisphere outside the cell. */
export type HemisphereLookup = (row: CsvRow, axis: Axis) => string;

/** Finds hemispheres in a column after each coordinate, or in a header such as `Longitude (W)`. */
export function detectHemispheres(table: CsvTable, { lat, lng }: ColumnMapping): HemisphereLookup {
  if (lat === undefined || lng === undefined) return () => '';

  // Both are required, because a single column of compass letters could be a slope's aspect.
  if (isLetterColumn(table, lat + 1, 'lat') && isLetterColumn(table, lng + 1, 'lng')) {
    return (row, axis) => getCell(row, (axis === 'lat' ? lat : lng) + 1);
  }

  const letters = {
    lat: findHeaderLetter(table, lat, 'lat'),
    lng: findHeaderLetter(table, lng, 'lng'),
  };
  return (_row, axis) => letters[axis];
}

function isLetterColumn(table: CsvTable, columnIndex: number, axis: Axis): boolean {
  const cells = listFilledCells(table, columnIndex);
  return cells.length > 0 && cells.every(({ cell }) => AXES[axis].letterPattern.test(cell));
}

/** The header does not apply to a column whose values have their own signs. */
function findHeaderLetter(table: CsvTable, columnIndex: number, axis: Axis): string {
  const { negativeLetter, negativeHeaderPattern } = AXES[axis];
  const header = splitHeaderWords(table.headers[columnIndex] ?? '').join(' ');
  if (!negativeHeaderPattern.test(header)) return '';

  const cells = listFilledCells(table, columnIndex);
  return cells.some(({ cell }) => SIGNED_COORDINATE_PATTERN.test(cell)) ? '' : negativeLetter;
}
