import { foldText } from '@/services/tables/foldText';
import { sortIndexes } from '@/services/tables/sortIndexes';
import { groupByKey } from '@/utils/groupByKey';

const DIGIT_RUNS = /\d+/g;
const PADDED_DIGIT_COUNT = 20;
/** Sorts before every other character, so a text precedes the texts that start with it. */
const INDEX_SEPARATOR = '\0';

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

/** Sorts each distinct text once. */
function sortByText<Row>(
  rows: readonly Row[],
  getSortKey: (row: Row) => SortKey,
  direction: SortDirection,
): Row[] {
  const rowsByText = groupByKey(rows, getSortKey);
  const blankRows = rowsByText.get(undefined) ?? [];
  rowsByText.delete(undefined);

  const groups = Array.from(rowsByText.values());
  const groupIndexes = sortTextIndexes(Array.from(rowsByText.keys(), String));
  if (direction === 'descending') groupIndexes.reverse();

  // Faster than `flatMap` for 50,000 rows.
  const sortedRows: Row[] = [];
  groupIndexes.forEach((index) => groups[index]?.forEach((row) => sortedRows.push(row)));
  return sortedRows.concat(blankRows);
}

/** Appends each index to its collation key, so the built-in string sort carries it along. */
function sortTextIndexes(texts: readonly string[]): number[] {
  return texts
    .map((text, index) => [buildCollationKey(text), index].join(INDEX_SEPARATOR))
    .sort()
    .map((key) => Number(key.slice(key.lastIndexOf(INDEX_SEPARATOR) + 1)));
}

function buildCollationKey(text: string): string {
  return foldText(text).replace(DIGIT_RUNS, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}
