import { useMemo } from 'react';

import type { Period } from '@/domain/periods';
import { useRecords, useToday } from '@/sync';

import { getDefaultYearIndex, listFinancialYears } from './financial-year';

/** The financial years, newest first, and the index of the one to show first. */
export function useFinancialYears(startMonth: number): { years: Period[]; defaultIndex: number } {
  const today = useToday();
  const invoices = useRecords('invoices');
  const expenses = useRecords('expenses');
  return useMemo(() => {
    const years = listFinancialYears(today, startMonth);
    const documentDates = [
      ...invoices.filter(({ number }) => number !== null).map(({ issueDate }) => issueDate),
      ...expenses.map(({ date }) => date),
    ];
    return { years, defaultIndex: getDefaultYearIndex(years, documentDates) };
  }, [today, startMonth, invoices, expenses]);
}
