import { useMemo } from 'react';

import { useRecords, useToday } from '@/sync';

import { type Receivables, summarizeReceivables } from './receivables';

export function useReceivables(): Receivables {
  const invoices = useRecords('invoices');
  const today = useToday();
  return useMemo(() => summarizeReceivables(invoices, today), [invoices, today]);
}
