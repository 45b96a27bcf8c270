import { isEqual } from 'es-toolkit';
import { useMemo } from 'react';

import { sortByColumn, type Columns, type TableSort } from '@/services/tables/columns';

export interface SortedRowOptions<Row> {
  allRows: readonly Row[];
  /** The subset of `allRows` to return. */
  rows: readonly Row[];
  columns: Columns<Row>;
  sort: TableSort;
  /** Orders the rows that tie under `sort`. */
  defaultSort: TableSort;
}

/** Sorts `allRows` and then selects `rows`, so a new filter or search needs no sort. */
export function useSortedRows<Row>(options: SortedRowOptions<Row>): readonly Row[] {
  const { allRows, rows, columns, sort, defaultSort } = options;
  const defaultRows = useMemo(
    () => sortByColumn(allRows, columns, defaultSort),
    [allRows, columns, defaultSort],
  );
  const sortedRows = useMemo(
    () => (isEqual(sort, defaultSort) ? defaultRows : sortByColumn(defaultRows, columns, sort)),
    [defaultRows, columns, sort, defaultSort],
  );

  return useMemo(() => {
    if (rows === allRows) return sortedRows;

    const rowSet = new Set(rows);
    return sortedRows.filter((row) => rowSet.has(row));
  }, [allRows, rows, sortedRows]);
}
