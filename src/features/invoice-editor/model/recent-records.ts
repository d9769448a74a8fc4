import { compareText, sortByName } from '@/domain/sorting';

export const MAX_CHIP_COUNT = 8;

/** Orders `records` by the newest invoice that uses them. Unused ones follow, by name. */
export function sortByRecentUse<
  Row extends { id: string; name: string },
  Invoice extends { createdAt: string },
>(
  records: readonly Row[],
  invoices: readonly Invoice[],
  getUsedIds: (invoice: Invoice) => readonly (string | null)[],
): Row[] {
  const lastUseById = new Map<string | null, string>();
  const getLastUse = (id: string | null) => lastUseById.get(id) ?? '';
  for (const invoice of invoices) {
    for (const id of getUsedIds(invoice)) {
      if (invoice.createdAt > getLastUse(id)) lastUseById.set(id, invoice.createdAt);
    }
  }
  return sortByName(records).sort((left, right) =>
    compareText(getLastUse(right.id), getLastUse(left.id)),
  );
}
