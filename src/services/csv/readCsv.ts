import { ensureString } from 'ensure-string';
import Papa from 'papaparse';

import { MAX_IMPORT_ROW_COUNT } from '@/constants/limits';
import { detectLayout, hasMeasuredValue, type Layout } from '@/services/csv/detectLayout';
import { unescapeText } from '@/services/csv/textEscape';
import { UserError } from '@/utils/errors';
import { formatNumber } from '@/utils/formatNumber';

const MAX_COLUMN_COUNT = 500;

export interface CsvRow {
  /** The 1-based line of the file on which the row starts. */
  lineNumber: number;
  /** Trimmed. */
  cells: string[];
}

export interface CsvTable {
  delimiter: string;
  headerLineNumber: number;
  headers: string[];
  rows: CsvRow[];
}

/** Skips title, comment and empty lines. Throws a `UserError` if the file is not a usable table. */
export function readCsv(bytes: Uint8Array, isKnownHeader: (cell: string) => boolean): CsvTable {
  const text = ensureString(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw new UserError('This is not a CSV file. Save your table as CSV and choose that file.');
  }

  const layout = detectLayout(text, isKnownHeader);
  const [headerRow, ...rows] = parseRows(text, layout);
  if (!headerRow) throw new UserError('This file is empty.');

  const headers = headerRow.cells.map(unescapeText);
  if (hasMeasuredValue(headers) && !headers.some(isKnownHeader)) {
    throw new UserError('This file has no header row. Add a first line that names each column.');
  }
  if (rows.length === 0) throw new UserError('This file has no rows under its header.');

  return { delimiter: layout.delimiter, headerLineNumber: headerRow.lineNumber, headers, rows };
}

function parseRows(text: string, { delimiter, headerOffset }: Layout): CsvRow[] {
  const tableText = removeQuotePadding(text.slice(headerOffset), delimiter);
  const rows: CsvRow[] = [];
  let lineNumber = 1 + countLineBreaks(text.slice(0, headerOffset));
  let offset = 0;

  Papa.parse<string[]>(tableText, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      // An unbalanced quote would merge the following rows into one cell.
      if (errors.length > 0) {
        throw new UserError(
          `Row ${lineNumber} has a quotation mark (") that is not closed at the end of its cell. Remove it and try again.`,
        );
      }

      const cells = data.map((cell) => cell.trim());
      if (hasData(cells)) rows.push({ lineNumber, cells });
      checkLimits(rows.length - 1, cells.length);

      lineNumber += countLineBreaks(tableText.slice(offset, meta.cursor));
      offset = meta.cursor;
    },
  });
  return rows;
}

/** In a file written as `a, "b"`, Papa would keep the quotation marks as part of the cell. */
function removeQuotePadding(tableText: string, delimiter: string): string {
  const [headerLine = ''] = tableText.split('\n', 1);
  const [, ...laterHeaders] = headerLine.split(delimiter);
  if (!laterHeaders.every((header) => header.startsWith(' '))) return tableText;

  return tableText.replace(new RegExp(`([${delimiter}]) +("(?:[^"]|"")*")`, 'g'), '$1$2');
}

function hasData(cells: string[]): boolean {
  const isComment = cells[0]?.startsWith('#') && !cells.slice(1).some(Boolean);
  return !isComment && cells.some(Boolean);
}

function checkLimits(rowCount: number, columnCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new UserError(
      `This file has more than ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows. Split it into smaller files and import each one.`,
    );
  }
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new UserError(
      `This file has more than ${MAX_COLUMN_COUNT} columns. Remove the ones you do not need.`,
    );
  }
}

function countLineBreaks(text: string): number {
  return text.split('\n').length - 1;
}
