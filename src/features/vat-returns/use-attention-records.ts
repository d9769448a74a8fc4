import { useMemo } from 'react';

import type { Period } from '@/domain/periods';
import { useRecords } from '@/sync';

import { type AttentionRecords, findAttentionRecords } from './attention';

export function useAttentionRecords({ startDate, endDate }: Period): AttentionRecords {
  const invoices = useRecords('invoices');
  const expenses = useRecords('expenses');
  const suppliers = useRecords('suppliers');
  const vatReturns = useRecords('vatReturns');
  return useMemo(
    () =>
      findAttentionRecords({ startDate, endDate }, { invoices, expenses, suppliers, vatReturns }),
    [startDate, endDate, invoices, expenses, suppliers, vatReturns],
  );
}
