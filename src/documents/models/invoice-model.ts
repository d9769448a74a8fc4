import type { CustomerSnapshot, Invoice, InvoiceLine, SellerSnapshot } from '@/api/schema';
import { calculateBalance } from '@/domain/invoice-status';
import { formatQuantity } from '@/domain/money';

import { type Label, LABELS } from '../labels';
import type { DocumentModel, StatusMark, AmountField } from './document-model';
import { createDateField, createMoneyField, removeAbsent } from './fields';
import { buildLineTable, NOT_APPLICABLE, type NumberColumn, RATE_TEXTS } from './line-table';
import { buildBankDetails, buildCustomer, buildSeller } from './parties';

export type PrintableInvoiceLine = Pick<
  InvoiceLine,
  | 'description'
  | 'quantity'
  | 'unitPriceFils'
  | 'discountFils'
  | 'vatCategory'
  | 'lineNetFils'
  | 'lineVatFils'
>;

/** An `Invoice` fits. Unsaved editor state fits with a null `number` and no payment fields. */
export type PrintableInvoice = Pick<
  Invoice,
  | 'number'
  | 'format'
  | 'issueDate'
  | 'supplyDate'
  | 'dueDate'
  | 'templateId'
  | 'pricesIncludeVat'
  | 'vatRegistered'
  | 'notes'
  | 'subtotalFils'
  | 'vatFils'
  | 'totalFils'
> &
  Partial<Pick<Invoice, 'paidFils' | 'creditedFils' | 'refundedFils' | 'voidedAt'>> & {
    lines: readonly PrintableInvoiceLine[];
  };

export interface InvoiceDocument {
  invoice: PrintableInvoice;
  seller: SellerSnapshot;
  customer: CustomerSnapshot | null;
}

function getTitle({ vatRegistered, format }: PrintableInvoice): Label {
  if (!vatRegistered) return LABELS.invoice;
  return format === 'full' ? LABELS.taxInvoice : LABELS.simplifiedTaxInvoice;
}

function getMark(invoice: PrintableInvoice, balanceFils: number): StatusMark | null {
  if (invoice.number === null) return { label: LABELS.draft, kind: 'draft' };
  if (invoice.voidedAt) return { label: LABELS.void, kind: 'cancelled' };
  if (balanceFils > 0) return null;
  const isFullyCredited = invoice.creditedFils === invoice.totalFils;
  return { label: isFullyCredited ? LABELS.creditedInFull : LABELS.paidInFull, kind: 'settled' };
}

function getNumberColumns(invoice: PrintableInvoice): NumberColumn<PrintableInvoiceLine>[] {
  const isFull = invoice.vatRegistered && invoice.format === 'full';
  const hasDiscount = invoice.lines.some((line) => line.discountFils > 0);
  // Without the VAT column, a price that excludes VAT would not add up to its line total.
  const hasVatColumn = isFull || (invoice.vatRegistered && !invoice.pricesIncludeVat);
  return removeAbsent<NumberColumn<PrintableInvoiceLine>>([
    { label: LABELS.quantity, getCell: (line) => formatQuantity(line.quantity) },
    { label: LABELS.unitPrice, getCell: (line) => ({ fils: line.unitPriceFils }) },
    (isFull || hasDiscount) && {
      label: LABELS.discount,
      getCell: (line) => (line.discountFils > 0 ? { fils: line.discountFils } : NOT_APPLICABLE),
    },
    isFull && { label: LABELS.net, getCell: (line) => ({ fils: line.lineNetFils }) },
    isFull && { label: LABELS.rate, getCell: (line) => RATE_TEXTS[line.vatCategory] },
    hasVatColumn && { label: LABELS.vatColumn, getCell: (line) => ({ fils: line.lineVatFils }) },
    {
      label: LABELS.totalColumn,
      getCell: (line) => ({ fils: line.lineNetFils + line.lineVatFils }),
    },
  ]);
}

function buildTotals(invoice: PrintableInvoice): AmountField[] {
  const total = createMoneyField(LABELS.total, invoice.totalFils, 'grand');
  if (!invoice.vatRegistered) return [total];
  if (invoice.format === 'simplified') {
    return [total, createMoneyField(LABELS.vatIncluded, invoice.vatFils)];
  }
  const isStandardRated = invoice.lines.every((line) => line.vatCategory === 'standard');
  return [
    createMoneyField(LABELS.subtotal, invoice.subtotalFils),
    createMoneyField(isStandardRated ? LABELS.standardVat : LABELS.vat, invoice.vatFils),
    total,
  ];
}

function buildSettlement(invoice: PrintableInvoice, balanceFils: number): AmountField[] {
  const { paidFils = 0, creditedFils = 0, refundedFils = 0 } = invoice;
  return removeAbsent([
    creditedFils > 0 && createMoneyField(LABELS.credited, creditedFils),
    createMoneyField(LABELS.paid, paidFils),
    refundedFils > 0 && createMoneyField(LABELS.refunded, refundedFils),
    createMoneyField(LABELS.balanceDue, balanceFils, 'strong'),
  ]);
}

export function buildInvoiceModel({ invoice, seller, customer }: InvoiceDocument): DocumentModel {
  const {
    vatRegistered,
    paidFils = 0,
    creditedFils = 0,
    refundedFils = 0,
    voidedAt = null,
  } = invoice;
  // An invoice has a number exactly when it is issued.
  const issuedAt = invoice.number === null ? null : invoice.issueDate;
  const balanceFils = calculateBalance({
    totalFils: invoice.totalFils,
    issuedAt,
    paidFils,
    creditedFils,
    refundedFils,
    voidedAt,
  });
  const hasBalance = issuedAt !== null && voidedAt === null;
  const isFull = vatRegistered && invoice.format === 'full';
  return {
    kind: 'invoice',
    title: getTitle(invoice),
    number: invoice.number,
    mark: getMark(invoice, balanceFils),
    seller: buildSeller(seller, vatRegistered),
    customer: buildCustomer(LABELS.billTo, customer, vatRegistered),
    facts: removeAbsent([
      createDateField(LABELS.issueDate, invoice.issueDate),
      (isFull || invoice.supplyDate !== invoice.issueDate) &&
        createDateField(LABELS.supplyDate, invoice.supplyDate),
      createDateField(LABELS.dueDate, invoice.dueDate),
    ]),
    figures: [
      balanceFils > 0
        ? createMoneyField(LABELS.amountDue, balanceFils)
        : createMoneyField(LABELS.total, invoice.totalFils),
    ],
    details: [],
    tables: [buildLineTable(invoice.lines, getNumberColumns(invoice), vatRegistered)],
    totals: [...buildTotals(invoice), ...(hasBalance ? buildSettlement(invoice, balanceFils) : [])],
    bank: buildBankDetails(seller),
    notes: invoice.notes,
    footnotes: vatRegistered && invoice.pricesIncludeVat ? [LABELS.pricesIncludeVat] : [],
  };
}
