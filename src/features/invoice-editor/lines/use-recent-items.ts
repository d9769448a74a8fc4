import { useMemo } from 'react';

import { type RecordView, useRecords } from '@/sync';

import { sortByRecentUse } from '../model/recent-records';

/** Every saved item, the most recently invoiced first. */
export function useRecentItems(): RecordView<'items'>[] {
  const items = useRecords('items');
  const invoices = useRecords('invoices');
  return useMemo(
    () => sortByRecentUse(items, invoices, ({ itemIds }) => itemIds),
    [items, invoices],
  );
}
