import { getMonthKey } from '@/domain/dates';

export interface RowGroup<Row> {
  /** Omit it for a list with a single, untitled group. */
  title?: string;
  totalFils?: number;
  rows: readonly Row[];
}

export type ListEntry<Row> =
  | { type: 'title'; group: RowGroup<Row> }
  | { type: 'row'; row: Row; isFirst: boolean; isLast: boolean };

interface MonthGrouping<Row> {
  getDate(row: Row): string;
  getAmountFils(row: Row): number;
  formatMonth(monthKey: string): string;
}

/** Groups `rows`, which are already in date order, under month titles with totals. */
export function groupByMonth<Row>(
  rows: readonly Row[],
  { getDate, getAmountFils, formatMonth }: MonthGrouping<Row>,
): RowGroup<Row>[] {
  const groupsByMonth = new Map<string, { title: string; totalFils: number; rows: Row[] }>();
  for (const row of rows) {
    const monthKey = getMonthKey(getDate(row));
    let group = groupsByMonth.get(monthKey);
    if (!group) {
      group = { title: formatMonth(monthKey), totalFils: 0, rows: [] };
      groupsByMonth.set(monthKey, group);
    }
    group.rows.push(row);
    group.totalFils += getAmountFils(row);
  }
  return [...groupsByMonth.values()];
}

export function flattenGroups<Row>(groups: readonly RowGroup<Row>[]): ListEntry<Row>[] {
  const entries: ListEntry<Row>[] = [];
  for (const group of groups) {
    const lastIndex = group.rows.length - 1;
    if (group.title !== undefined && lastIndex >= 0) entries.push({ type: 'title', group });
    group.rows.forEach((row, index) =>
      entries.push({ type: 'row', row, isFirst: index === 0, isLast: index === lastIndex }),
    );
  }
  return entries;
}
