import { useMemo } from 'react';

import { sortByKey } from '@/domain/sorting';
import {
  calculatePayableBalance,
  hasWaitingCommand,
  type InvoiceSummary,
  useRecords,
} from '@/sync';

export interface PayableInvoice extends InvoiceSummary {
  payableFils: number;
}

/** The invoices that accept a payment, earliest due date first. */
export function usePayableInvoices(customerId: string | undefined): PayableInvoice[] {
  const invoices = useRecords('invoices');
  const payments = useRecords('payments');
  return useMemo(() => {
    const payableInvoices = invoices.flatMap((invoice) => {
      if (customerId && invoice.customerId !== customerId) return [];
      const payableFils = calculatePayableBalance(invoice, payments);
      const isPayable = payableFils > 0 && !hasWaitingCommand(invoice, 'invoice.void');
      return isPayable ? { ...invoice, payableFils } : [];
    });
    return sortByKey(payableInvoices, (invoice) => invoice.dueDate + invoice.createdAt);
  }, [invoices, payments, customerId]);
}
