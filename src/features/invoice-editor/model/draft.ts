import type { Business, InvoiceInput, InvoiceLineInput, IssuePaymentInput } from '@/api/schema';
import type { InvoiceFormat, PaymentMethod } from '@/domain/enums';
import { formatQuantity } from '@/domain/money';

import type { InvoiceDates } from './invoice-dates';

export interface DraftLine extends Required<InvoiceLineInput> {
  /** Set when the discount was typed in percent, so that it follows a change of quantity. */
  discountPercent: string | null;
}

export interface DraftPayment {
  method: PaymentMethod;
  reference: string;
}

/** The invoice as the user has entered it. Whatever follows from these fields is derived. */
export interface Draft {
  invoiceId: string;
  /** Null until the user chooses: the format then follows the customer. */
  chosenFormat: InvoiceFormat | null;
  customerId: string | null;
  /** Null until the user sets a date: the dates then follow today. */
  customDates: InvoiceDates | null;
  templateId: number;
  pricesIncludeVat: boolean;
  notes: string;
  lines: readonly DraftLine[];
  /** Set for "Paid now". */
  payment: DraftPayment | null;
}

/** A stored invoice, or the body of a queued save or issue. */
export type InvoiceContent = InvoiceInput & { payment?: IssuePaymentInput | null };

export function createDraft(
  invoiceId: string,
  business: Business,
  customerId: string | null = null,
): Draft {
  return {
    invoiceId,
    chosenFormat: null,
    customerId,
    customDates: null,
    templateId: business.defaultTemplate,
    pricesIncludeVat: business.pricesIncludeVat,
    notes: business.defaultNotes ?? '',
    lines: [],
    payment: null,
  };
}

export function loadDraft(invoiceId: string, content: InvoiceContent): Draft {
  const { format, customerId = null, issueDate, supplyDate, dueDate, payment } = content;
  const isWalkInSale = customerId === null && format === 'simplified';
  return {
    invoiceId,
    chosenFormat: isWalkInSale ? null : format,
    customerId,
    customDates: content.hasCustomDates ? { issueDate, supplyDate, dueDate } : null,
    templateId: content.templateId ?? 1,
    pricesIncludeVat: content.pricesIncludeVat ?? false,
    notes: content.notes ?? '',
    lines: content.lines.map(loadLine),
    payment: payment ? { method: payment.method, reference: payment.reference ?? '' } : null,
  };
}

/** A duplicate is a new sale, so it takes neither the dates nor the payment of `content`. */
export function duplicateDraft(invoiceId: string, content: InvoiceContent): Draft {
  return { ...loadDraft(invoiceId, content), customDates: null, payment: null };
}

function loadLine(line: InvoiceLineInput): DraftLine {
  return {
    id: line.id,
    itemId: line.itemId ?? null,
    description: line.description,
    quantity: formatQuantity(line.quantity),
    unitPriceFils: line.unitPriceFils,
    discountFils: line.discountFils ?? 0,
    discountPercent: null,
    vatCategory: line.vatCategory ?? 'standard',
  };
}
