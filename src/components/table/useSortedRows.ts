import { isEqual } from 'es-toolkit';
import { useMemo } from 'react';

import { sortByColumn, type Columns, type TableSort } from '@/services/tables/columns';

/** Rows that tie under `sort` are in `defaultSort` order. */
export function useSortedRows<Row>(
  rows: readonly Row[],
  columns: Columns<Row>,
  sort: TableSort,
  defaultSort: TableSort,
): readonly Row[] {
  const defaultRows = useMemo(
    () => sortByColumn(rows, columns, defaultSort),
    [rows, columns, defaultSort],
  );

  return useMemo(
    () => (isEqual(sort, defaultSort) ? defaultRows : sortByColumn(defaultRows, columns, sort)),
    [defaultRows, columns, sort, defaultSort],
  );
}
