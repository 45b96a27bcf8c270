import { uniq } from 'es-toolkit';

import type { CsvTable } from '@/services/csv/readCsv';
import { listFilledCells } from '@/services/import/cells';
import { shortenText } from '@/services/import/parseResult';
import type { ColumnMapping } from '@/services/import/targets';

const SAMPLED_ROW_COUNT = 100;
const EXAMPLE_COUNT = 2;

/** Returns the column's header and its first distinct values, such as `T-101 · T-102`. */
export function describeColumn(
  { headers, rows }: CsvTable,
  columnIndex: number,
): { label: string; description: string } {
  const cells = listFilledCells({ rows: rows.slice(0, SAMPLED_ROW_COUNT) }, columnIndex);
  const examples = uniq(cells.map(({ cell }) => cell)).slice(0, EXAMPLE_COUNT);

  return {
    label: shortenText(headers[columnIndex] || `Column ${columnIndex + 1}`),
    description: examples.map(shortenText).join(' · ') || 'The first rows are blank',
  };
}

export interface UnmappedColumn {
  header: string;
  index: number;
}

/** Omits the columns that have no header. */
export function listUnmappedColumns(
  { headers }: CsvTable,
  mapping: ColumnMapping,
): UnmappedColumn[] {
  const mappedIndexes = Object.values(mapping);
  return headers
    .map((header, index) => ({ header, index }))
    .filter(({ header, index }) => header && !mappedIndexes.includes(index));
}
