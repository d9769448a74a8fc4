import { useMemo } from 'react';

import { createRowSearch } from '@/domain/search';

/**
 * Returns the rows that contain every word of `query`. `getSearchText` must keep its identity
 * between renders, so that a row is normalised once and not once per keystroke.
 */
export function useSearch<Row extends object>(
  rows: readonly Row[],
  query: string,
  getSearchText: (row: Row) => string,
): readonly Row[] {
  const searchRows = useMemo(() => createRowSearch(getSearchText), [getSearchText]);
  return useMemo(() => searchRows(rows, query), [searchRows, rows, query]);
}
