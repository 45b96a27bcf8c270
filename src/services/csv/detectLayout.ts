import { maxBy, uniq } from 'es-toolkit';
import Papa from 'papaparse';

/** The earlier one wins a tie, because decimal commas also split on a comma. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SCANNED_ROW_COUNT = 100;
const SCANNED_CHARACTER_COUNT = 100_000;

const LABEL_PATTERN = /^[^\d+\-−.]/;
/** The start of a decimal number, a date or an angle. */
const VALUE_PATTERN = /^[+-]?\d+[.,/°-]\d/;

export interface Layout {
  delimiter: string;
  /** The index in the text at which the header row starts. */
  headerOffset: number;
}

/**
 * Finds the delimiter and the header row together: the header is the row that splits into the most
 * labels, counting known column names twice. `text` must have `\n` line ends.
 */
export function detectLayout(text: string, isKnownHeader: (cell: string) => boolean): Layout {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const rows = parseLeadingRows(text, delimiter);
    return rows.flatMap(({ cells, offset }, index) => {
      if (cells.length < 2) return [];

      const labels = uniq(cells.filter((cell) => LABEL_PATTERN.test(cell)));
      // A sentence with many commas cannot score above the width of the table under it.
      const columnCount = Math.max(0, ...rows.slice(index + 1).map((row) => row.cells.length));
      // In a row of data, `North` or `Trap` is a value and not a column name.
      const knownCount = hasMeasuredValue(cells) ? 0 : labels.filter(isKnownHeader).length;
      const score = Math.min(labels.length, columnCount) + knownCount;
      return { delimiter, headerOffset: offset, score };
    });
  });
  return maxBy(candidates, ({ score }) => score) ?? { delimiter: ',', headerOffset: 0 };
}

export function hasMeasuredValue(cells: readonly string[]): boolean {
  return cells.some((cell) => VALUE_PATTERN.test(cell));
}

function parseLeadingRows(text: string, delimiter: string): { cells: string[]; offset: number }[] {
  const rows: { cells: string[]; offset: number }[] = [];
  let offset = 0;
  Papa.parse<string[]>(text.slice(0, SCANNED_CHARACTER_COUNT), {
    delimiter,
    newline: '\n',
    preview: SCANNED_ROW_COUNT,
    step({ data, meta }) {
      rows.push({ cells: data.map((cell) => cell.trim()), offset });
      offset = meta.cursor;
    },
  });
  return rows;
}
