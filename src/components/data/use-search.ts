import { useMemo } from 'react';

import { normalizeSearchText } from '@/domain/search';

/**
 * Returns the rows that contain every word of `query`. `getSearchText` must keep its identity
 * between renders, so that the rows are normalised once per search and not once per keystroke.
 */
export function useSearch<Row>(
  rows: readonly Row[],
  query: string,
  getSearchText: (row: Row) => string,
): readonly Row[] {
  const normalizedQuery = normalizeSearchText(query);
  const isSearching = normalizedQuery !== '';
  const searchTexts = useMemo(
    () => (isSearching ? rows.map((row) => normalizeSearchText(getSearchText(row))) : null),
    [rows, getSearchText, isSearching],
  );

  return useMemo(() => {
    if (!searchTexts) return rows;
    const words = normalizedQuery.split(' ');
    return rows.filter((_row, index) => words.every((word) => searchTexts[index]?.includes(word)));
  }, [rows, searchTexts, normalizedQuery]);
}
