import type { TestClient } from '@test/sync/test-client';

import type { AccountContent } from './model';

function mapById<Row extends { id: string }, Value>(
  rows: readonly Row[],
  getValue: (row: Row) => Value,
): Map<string, Value> {
  return new Map(rows.map((row) => [row.id, getValue(row)]));
}

/** What the phone's screens read, reduced to the fields that the model has. */
export function getAccountContent({ views }: TestClient): AccountContent {
  return {
    tradeName: views.getBusiness()?.tradeName,
    customers: mapById(views.getRecords('customers'), ({ name }) => name),
    items: mapById(views.getRecords('items'), ({ name }) => name),
    suppliers: mapById(views.getRecords('suppliers'), ({ name }) => name),
    expenses: mapById(views.getRecords('expenses'), ({ note, supplierId, receiptImagePath }) => ({
      note,
      supplierId,
      receiptImagePath,
    })),
    invoices: mapById(views.getRecords('invoices'), (invoice) => ({
      notes: invoice.notes,
      customerId: invoice.customerId,
      totalFils: invoice.totalFils,
      number: invoice.number,
      paidFils: invoice.paidFils,
      creditedFils: invoice.creditedFils,
      refundedFils: invoice.refundedFils,
      isVoid: invoice.voidedAt !== null,
      isShared: invoice.firstSharedAt !== null,
    })),
    payments: mapById(views.getRecords('payments'), (payment) => ({
      invoiceId: payment.invoiceId,
      number: payment.receiptNumber,
      amountFils: payment.amountFils,
      isReversed: payment.reversedOn !== null,
    })),
    creditNotes: mapById(views.getRecords('creditNotes'), ({ invoiceId, number, totalFils }) => ({
      invoiceId,
      number,
      amountFils: totalFils,
    })),
  };
}
