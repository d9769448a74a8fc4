import type { CustomerSnapshot, Invoice, Payment, SellerSnapshot } from '@/api/schema';

import { LABELS, PAYMENT_METHOD_LABELS } from '../labels';
import type { DocumentModel, Fact, Field } from './document-model';
import { createDateField, createMoneyField, removeAbsent } from './fields';
import { buildCustomer, buildSeller } from './parties';

export interface ReceiptDocument {
  payment: Pick<
    Payment,
    | 'receiptNumber'
    | 'amountFils'
    | 'date'
    | 'method'
    | 'reference'
    | 'paidToDateFils'
    | 'balanceAfterFils'
    | 'reversedOn'
    | 'reversalReason'
  >;
  invoice: Pick<Invoice, 'number' | 'templateId' | 'vatRegistered' | 'totalFils'>;
  seller: SellerSnapshot;
  customer: CustomerSnapshot | null;
}

function buildDetails({ payment, invoice }: ReceiptDocument): Field[] {
  // From balance = total − credited − paid + refunded, as it stood after this payment.
  const netCreditFils = invoice.totalFils - payment.paidToDateFils - payment.balanceAfterFils;
  return removeAbsent<Field>([
    payment.reversedOn && createDateField(LABELS.reversedOn, payment.reversedOn),
    payment.reversalReason && { label: LABELS.reason, value: payment.reversalReason },
    { label: LABELS.method, value: PAYMENT_METHOD_LABELS[payment.method] },
    payment.reference && { label: LABELS.reference, value: payment.reference },
    createMoneyField(LABELS.invoiceTotal, invoice.totalFils),
    netCreditFils !== 0 && createMoneyField(LABELS.creditedLessRefunds, netCreditFils),
    createMoneyField(LABELS.paidToDate, payment.paidToDateFils),
    createMoneyField(LABELS.balanceDue, payment.balanceAfterFils),
  ]);
}

export function buildReceiptModel(receipt: ReceiptDocument): DocumentModel {
  const { payment, invoice, seller, customer } = receipt;
  const amountLabel = payment.reversedOn ? LABELS.amountReversed : LABELS.amountReceived;
  return {
    kind: 'receipt',
    title: LABELS.receipt,
    number: payment.receiptNumber,
    mark: payment.reversedOn ? { label: LABELS.reversed, kind: 'cancelled' } : null,
    seller: buildSeller(seller, invoice.vatRegistered),
    customer: buildCustomer(LABELS.receivedFrom, customer, invoice.vatRegistered),
    facts: removeAbsent<Fact>([
      createDateField(LABELS.date, payment.date),
      invoice.number && { label: LABELS.forInvoice, value: invoice.number },
    ]),
    figures: [createMoneyField(amountLabel, payment.amountFils)],
    details: buildDetails(receipt),
    tables: [],
    totals: [],
    bank: null,
    notes: null,
    footnotes: [],
  };
}
