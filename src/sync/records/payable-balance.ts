import { calculateBalance } from '@/domain/invoice-status';

import type { RecordView } from './record-views';

/**
 * The most that a new payment may be: the invoice's balance less its queued payments. A payment
 * whose response was lost is both queued and in `confirmedPayments`, and counts once.
 */
export function calculatePayableBalance(
  invoice: RecordView<'invoices'>,
  confirmedPayments: readonly { id: string }[],
): number {
  let balanceFils = calculateBalance(invoice);
  for (const { command, state } of invoice.sync?.commands ?? []) {
    if (command.operation !== 'payment.record' || state === 'rejected') continue;
    const isConfirmed = confirmedPayments.some(({ id }) => id === command.body.id);
    if (!isConfirmed) balanceFils -= command.body.amountFils;
  }
  return Math.max(balanceFils, 0);
}
