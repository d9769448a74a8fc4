import { normalizeSearchText } from './search';

/** Orders by code unit. Hermes delegates `localeCompare` to the system, which is far slower. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns a copy in the order of `getKey`, which runs once for each row. */
export function sortByKey<Row>(rows: readonly Row[], getKey: (row: Row) => string): Row[] {
  return rows
    .map((row) => ({ row, key: getKey(row) }))
    .sort((left, right) => compareText(left.key, right.key))
    .map(({ row }) => row);
}

export function sortByName<Row extends { name: string }>(rows: readonly Row[]): Row[] {
  return sortByKey(rows, (row) => normalizeSearchText(row.name));
}

/** Latest date first, and on one date the latest created first. */
export function sortNewestFirst<Row extends { createdAt: string }>(
  rows: readonly Row[],
  getDate: (row: Row) => string,
): Row[] {
  return sortByKey(rows, (row) => getDate(row) + row.createdAt).reverse();
}
