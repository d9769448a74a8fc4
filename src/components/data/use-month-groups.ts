import { useMemo } from 'react';

import { getMonthKey } from '@/domain/dates';
import { useTranslation } from '@/i18n';

import type { RowGroup } from './grouped-list';

/**
 * Groups `rows`, which are already in date order, under month titles with totals. `getDate` and
 * `getAmountFils` must keep their identity between renders.
 */
export function useMonthGroups<Row>(
  rows: readonly Row[],
  getDate: (row: Row) => string,
  getAmountFils: (row: Row) => number,
): RowGroup<Row>[] {
  const { formatDate } = useTranslation();
  return useMemo(() => {
    const groupsByMonth = new Map<string, { title: string; totalFils: number; rows: Row[] }>();
    for (const row of rows) {
      const monthKey = getMonthKey(getDate(row));
      const group = groupsByMonth.get(monthKey) ?? {
        title: formatDate(monthKey, 'monthYear'),
        totalFils: 0,
        rows: [],
      };
      group.rows.push(row);
      group.totalFils += getAmountFils(row);
      groupsByMonth.set(monthKey, group);
    }
    return [...groupsByMonth.values()];
  }, [rows, getDate, getAmountFils, formatDate]);
}
