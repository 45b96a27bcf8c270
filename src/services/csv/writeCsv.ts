import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { escapeText } from '@/services/csv/textEscape';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const QUOTED_TEXT_PATTERN = /[",\r\n]/;

export type CellValue = string | number | boolean | null | undefined;

export interface Column<Row> {
  header: string;
  getValue: (row: Row) => CellValue;
}

/** Returns RFC 4180 CSV in UTF-8. `Papa.unparse` is too slow for 50,000 rows on a phone. */
export function writeCsv<Row>(
  columns: readonly Column<Row>[],
  rows: readonly Row[],
  hasBom = false,
): Uint8Array {
  const headerLine = columns.map(({ header }) => formatCell(header)).join(',');
  const lines = rows.map((row) =>
    columns.map(({ getValue }) => formatCell(getValue(row))).join(','),
  );
  const text = [headerLine, ...lines, ''].join(LINE_END);
  return utf8fromStringLoose(hasBom ? BYTE_ORDER_MARK + text : text);
}

/** Only strings are escaped, so a negative number stays a number. */
function formatCell(value: CellValue): string {
  if (typeof value !== 'string') return String(value ?? '');

  const text = escapeText(value);
  return QUOTED_TEXT_PATTERN.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}
