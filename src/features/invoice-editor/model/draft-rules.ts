import type { Business, Customer, InvoiceInput, IssueInput } from '@/api/schema';
import type { InvoiceFormat } from '@/domain/enums';
import { MAX_AMOUNT_FILS, MAX_DESCRIPTION_LENGTH, MAX_NOTES_LENGTH } from '@/domain/input-limits';
import { isSimplifiedFormatAllowed } from '@/domain/invoice-format';
import { calculateInvoiceTotals, type DocumentTotals } from '@/domain/line-totals';

import type { Draft, DraftLine } from './draft';
import { getDefaultDates, type InvoiceDates } from './invoice-dates';

/** The facts outside a draft that decide its format, dates and totals. */
export interface DraftContext {
  business: Business;
  /** Null for a walk-in sale, and when the draft's customer was deleted. */
  customer: Customer | null;
  today: string;
}

export type DraftProblem =
  | { type: 'invalidLine'; line: DraftLine }
  | { type: 'noLines' | 'zeroTotal' | 'totalTooLarge' | 'notesTooLong' }
  | { type: 'customerRequired' }
  | { type: 'addressRequired' };

const totalsCache = new WeakMap<Draft['lines'], { modeKey: string; totals: DocumentTotals }>();

/** Cached per list of lines: selectors call it on every keystroke and need a stable result. */
export function getTotals(draft: Draft, vatRegistered: boolean): DocumentTotals {
  const { lines, pricesIncludeVat } = draft;
  const modeKey = `${pricesIncludeVat} ${vatRegistered}`;
  const cached = totalsCache.get(lines);
  if (cached?.modeKey === modeKey) return cached.totals;
  const totals = calculateInvoiceTotals(lines, { pricesIncludeVat, vatRegistered });
  totalsCache.set(lines, { modeKey, totals });
  return totals;
}

/** Without a choice, the format is full whenever that needs no further detail from the user. */
function getPreferredFormat(draft: Draft, { customer }: DraftContext): InvoiceFormat {
  return draft.chosenFormat ?? (customer?.address ? 'full' : 'simplified');
}

export function getFormat(draft: Draft, context: DraftContext): InvoiceFormat {
  const { vatRegistered } = context.business;
  const { totalFils } = getTotals(draft, vatRegistered);
  const customerTrn = context.customer?.trn;
  const isAllowed = isSimplifiedFormatAllowed({ totalFils, customerTrn, vatRegistered });
  return isAllowed ? getPreferredFormat(draft, context) : 'full';
}

export function isFullFormatForced(draft: Draft, context: DraftContext): boolean {
  return getFormat(draft, context) !== getPreferredFormat(draft, context);
}

export function areCustomerDetailsRequired(draft: Draft, context: DraftContext): boolean {
  return context.business.vatRegistered && getFormat(draft, context) === 'full';
}

export function getDates(
  { customDates }: Pick<Draft, 'customDates'>,
  { today, business }: DraftContext,
): InvoiceDates {
  return customDates ?? getDefaultDates(today, business.paymentTermsDays);
}

/** The first reason for which the server would refuse to store the draft. */
export function findSaveProblem(draft: Draft, { business }: DraftContext): DraftProblem | null {
  const line = draft.lines.find(({ description }) => description.length > MAX_DESCRIPTION_LENGTH);
  if (line) return { type: 'invalidLine', line };
  if (getTotals(draft, business.vatRegistered).totalFils > MAX_AMOUNT_FILS) {
    return { type: 'totalTooLarge' };
  }
  return draft.notes.trim().length > MAX_NOTES_LENGTH ? { type: 'notesTooLong' } : null;
}

/** The first reason for which the server would refuse to issue the draft. */
export function findIssueProblem(draft: Draft, context: DraftContext): DraftProblem | null {
  if (draft.lines.length === 0) return { type: 'noLines' };
  const saveProblem = findSaveProblem(draft, context);
  if (saveProblem) return saveProblem;
  const line = draft.lines.find(({ description }) => description === '');
  if (line) return { type: 'invalidLine', line };
  if (getTotals(draft, context.business.vatRegistered).totalFils === 0) {
    return { type: 'zeroTotal' };
  }
  if (!areCustomerDetailsRequired(draft, context)) return null;
  if (!context.customer) return { type: 'customerRequired' };
  return context.customer.address ? null : { type: 'addressRequired' };
}

export function buildInvoiceInput(draft: Draft, context: DraftContext): Required<InvoiceInput> {
  return {
    ...getDates(draft, context),
    format: getFormat(draft, context),
    customerId: context.customer?.id ?? null,
    hasCustomDates: draft.customDates !== null,
    templateId: draft.templateId,
    pricesIncludeVat: draft.pricesIncludeVat,
    notes: draft.notes.trim() || null,
    lines: draft.lines.map(({ discountPercent, ...line }) => line),
  };
}

/**
 * `paymentId` is used only when the draft is "Paid now". The payment takes the issue date, because a
 * back-dated paid sale was paid on the day of the sale.
 */
export function buildIssueInput(
  draft: Draft,
  context: DraftContext,
  paymentId: string,
): IssueInput {
  const { totalFils } = getTotals(draft, context.business.vatRegistered);
  return {
    ...buildInvoiceInput(draft, context),
    expectedTotalFils: totalFils,
    payment: draft.payment && {
      id: paymentId,
      amountFils: totalFils,
      date: getDates(draft, context).issueDate,
      method: draft.payment.method,
      reference: draft.payment.reference.trim() || null,
    },
  };
}
