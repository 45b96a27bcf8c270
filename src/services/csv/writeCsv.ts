import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';

import { escapeText } from '@/services/csv/textEscape';

type CellValue = string | number | boolean | null | undefined;

export interface Column<Row> {
  header: string;
  getValue: (row: Row) => CellValue;
}

/** Returns UTF-8 with a header row. Only strings are escaped, so a negative number stays a number. */
export function writeCsv<Row>(
  columns: readonly Column<Row>[],
  rows: readonly Row[],
  hasBom = false,
): Uint8Array {
  const text = Papa.unparse([
    columns.map(({ header }) => escapeText(header)),
    ...rows.map((row) => columns.map(({ getValue }) => escapeCell(getValue(row)))),
  ]);
  return utf8fromStringLoose(`${hasBom ? Papa.BYTE_ORDER_MARK : ''}${text}\r\n`);
}

function escapeCell(value: CellValue): CellValue {
  return typeof value === 'string' ? escapeText(value) : value;
}
