import type { CsvRow, CsvTable } from '@/services/csv/readCsv';
import { unescapeText } from '@/services/csv/textEscape';

const MISSING_VALUE_PATTERN = /^(|na|#?n\/a|nan|null|[-–—])$/i;

export function getCell({ cells }: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

/** For columns that are not free text, where no marker of a missing value can be a real value. */
export function isMissingValue(cell: string): boolean {
  return MISSING_VALUE_PATTERN.test(cell);
}

/** In free text only `NA` is blank. */
export function readText(cell: string): string {
  return cell === 'NA' ? '' : unescapeText(cell);
}

/** Returns the rows that have a value in the column, each with that value. */
export function listFilledCells(
  { rows }: Pick<CsvTable, 'rows'>,
  columnIndex: number | undefined,
): { lineNumber: number; cell: string }[] {
  if (columnIndex === undefined) return [];

  return rows
    .map((row) => ({ lineNumber: row.lineNumber, cell: getCell(row, columnIndex) }))
    .filter(({ cell }) => !isMissingValue(cell));
}
