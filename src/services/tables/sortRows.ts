import { foldText } from '@/services/tables/foldText';
import { groupByKey } from '@/services/tables/groupByKey';
import { sortIndexes } from '@/services/tables/sortIndexes';

const DIGIT_RUNS = /\d+/g;
const PADDED_DIGIT_COUNT = 20;

export type SortDirection = 'ascending' | 'descending';

/** Undefined is a blank cell. The other keys of one sort are all numbers or all strings. */
export type SortKey = number | string | undefined;

/**
 * A stable sort with blanks last in both directions. Text is in natural order: T-2 precedes T-10.
 * It avoids a comparator function, which would be called 800,000 times for 50,000 rows.
 */
export function sortRows<Row>(
  rows: readonly Row[],
  getSortKey: (row: Row) => SortKey,
  direction: SortDirection = 'ascending',
): Row[] {
  const filledRow = rows.find((row) => getSortKey(row) !== undefined);
  const isNumeric = filledRow !== undefined && typeof getSortKey(filledRow) === 'number';
  return isNumeric
    ? sortByNumber(rows, getSortKey, direction)
    : sortByText(rows, getSortKey, direction);
}

function sortByNumber<Row>(
  rows: readonly Row[],
  getSortKey: (row: Row) => SortKey,
  direction: SortDirection,
): Row[] {
  const keys: number[] = [];
  const filledRows: Row[] = [];
  const blankRows: Row[] = [];
  rows.forEach((row) => {
    const key = getSortKey(row);
    if (typeof key === 'number') {
      keys.push(direction === 'ascending' ? key : -key);
      filledRows.push(row);
    } else {
      blankRows.push(row);
    }
  });

  return sortIndexes(keys)
    .map((index) => filledRows[index] as Row)
    .concat(blankRows);
}

/** Builds one collation key per distinct text, and sorts the keys with the built-in comparison. */
function sortByText<Row>(
  rows: readonly Row[],
  getSortKey: (row: Row) => SortKey,
  direction: SortDirection,
): Row[] {
  const rowsByText = groupByKey(rows, getSortKey);
  const texts = [...rowsByText.keys()].filter((key) => typeof key === 'string');
  const textsByKey = groupByKey(texts, buildCollationKey);
  const sortedTexts = [...textsByKey.keys()].sort().flatMap((key) => textsByKey.get(key) ?? []);
  if (direction === 'descending') sortedTexts.reverse();

  // Faster than `flatMap` for 50,000 rows.
  const sortedRows: Row[] = [];
  for (const text of [...sortedTexts, undefined]) {
    rowsByText.get(text)?.forEach((row) => sortedRows.push(row));
  }
  return sortedRows;
}

function buildCollationKey(text: string): string {
  return foldText(text).replace(DIGIT_RUNS, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}
