import type {
  CreditNote,
  CreditNoteLine,
  CustomerSnapshot,
  Invoice,
  SellerSnapshot,
} from '@/api/schema';
import type { CreditReason } from '@/domain/enums';
import { formatQuantity } from '@/domain/money';

import { CREDIT_REASON_LABELS, type Label, LABELS, PAYMENT_METHOD_LABELS } from '../labels';
import type { DocumentModel, Fact, Field, AmountField } from './document-model';
import { createDateField, createMoneyField, removeAbsent } from './fields';
import { buildLineTable, NOT_APPLICABLE, type NumberColumn, RATE_TEXTS } from './line-table';
import { buildCustomer, buildSeller } from './parties';

type PrintableCreditLine = Pick<
  CreditNoteLine,
  'description' | 'quantity' | 'vatCategory' | 'netFils' | 'vatFils'
>;

export interface CreditNoteDocument {
  creditNote: Pick<
    CreditNote,
    | 'number'
    | 'date'
    | 'reason'
    | 'note'
    | 'subtotalFils'
    | 'vatFils'
    | 'totalFils'
    | 'valueBeforeFils'
    | 'valueAfterFils'
    | 'refundFils'
    | 'refundMethod'
  > & { lines: readonly PrintableCreditLine[] };
  invoice: Pick<Invoice, 'number' | 'issueDate' | 'templateId' | 'vatRegistered'>;
  seller: SellerSnapshot;
  customer: CustomerSnapshot | null;
}

function getNumberColumns(vatRegistered: boolean): NumberColumn<PrintableCreditLine>[] {
  return removeAbsent<NumberColumn<PrintableCreditLine>>([
    {
      label: LABELS.quantity,
      getCell: (line) => (line.quantity ? formatQuantity(line.quantity) : NOT_APPLICABLE),
    },
    vatRegistered && { label: LABELS.net, getCell: (line) => ({ fils: line.netFils }) },
    vatRegistered && { label: LABELS.rate, getCell: (line) => RATE_TEXTS[line.vatCategory] },
    vatRegistered && { label: LABELS.vatColumn, getCell: (line) => ({ fils: line.vatFils }) },
    { label: LABELS.totalColumn, getCell: (line) => ({ fils: line.netFils + line.vatFils }) },
  ]);
}

/** A document of an unregistered seller never mentions VAT. */
function getReasonLabel(reason: CreditReason, vatRegistered: boolean): Label {
  const isVatReason = reason === 'vat_treatment_changed' || reason === 'vat_charged_in_error';
  return isVatReason && !vatRegistered ? LABELS.correction : CREDIT_REASON_LABELS[reason];
}

function buildDetails({ creditNote, invoice }: CreditNoteDocument): Field[] {
  return removeAbsent<Field>([
    { label: LABELS.reason, value: getReasonLabel(creditNote.reason, invoice.vatRegistered) },
    createMoneyField(LABELS.valueBefore, creditNote.valueBeforeFils),
    createMoneyField(LABELS.valueAfter, creditNote.valueAfterFils),
    createMoneyField(LABELS.difference, creditNote.valueBeforeFils - creditNote.valueAfterFils),
    invoice.vatRegistered && createMoneyField(LABELS.vatOnDifference, creditNote.vatFils),
    creditNote.refundMethod && {
      label: LABELS.refundMethod,
      value: PAYMENT_METHOD_LABELS[creditNote.refundMethod],
    },
  ]);
}

function buildTotals({ creditNote, invoice }: CreditNoteDocument): AmountField[] {
  return removeAbsent([
    invoice.vatRegistered && createMoneyField(LABELS.subtotal, creditNote.subtotalFils),
    invoice.vatRegistered && createMoneyField(LABELS.vat, creditNote.vatFils),
    createMoneyField(LABELS.totalCredit, creditNote.totalFils, 'grand'),
    creditNote.refundFils > 0 && createMoneyField(LABELS.refunded, creditNote.refundFils),
  ]);
}

export function buildCreditNoteModel(document: CreditNoteDocument): DocumentModel {
  const { creditNote, invoice, seller, customer } = document;
  const { vatRegistered } = invoice;
  return {
    kind: 'credit_note',
    title: vatRegistered ? LABELS.taxCreditNote : LABELS.creditNote,
    number: creditNote.number,
    mark: null,
    seller: buildSeller(seller, vatRegistered),
    customer: buildCustomer(LABELS.customer, customer, vatRegistered),
    facts: removeAbsent<Fact>([
      createDateField(LABELS.issueDate, creditNote.date),
      invoice.number && { label: LABELS.forInvoice, value: invoice.number },
      createDateField(LABELS.invoiceDate, invoice.issueDate),
    ]),
    figures: [createMoneyField(LABELS.totalCredit, creditNote.totalFils)],
    details: buildDetails(document),
    tables: [buildLineTable(creditNote.lines, getNumberColumns(vatRegistered), vatRegistered)],
    totals: buildTotals(document),
    bank: null,
    notes: creditNote.note,
    footnotes: [],
  };
}
