import { useMemo } from 'react';

import { useTranslation } from '@/i18n';

import { groupByMonth, type RowGroup } from './row-groups';

/** `getDate` and `getAmountFils` must keep their identity between renders. */
export function useMonthGroups<Row>(
  rows: readonly Row[],
  getDate: (row: Row) => string,
  getAmountFils: (row: Row) => number,
): RowGroup<Row>[] {
  const { formatDate } = useTranslation();
  return useMemo(() => {
    const formatMonth = (monthKey: string) => formatDate(monthKey, 'monthYear');
    return groupByMonth(rows, { getDate, getAmountFils, formatMonth });
  }, [rows, getDate, getAmountFils, formatDate]);
}
