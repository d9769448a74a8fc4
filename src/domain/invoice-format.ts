import { countDaysBetween } from './dates';
import type { InvoiceFormat } from './enums';

export const SIMPLIFIED_FORMAT_THRESHOLD_FILS = 1_000_000;

/** The days after the supply date within which a tax invoice must be issued. */
export const ISSUE_DEADLINE_DAYS: Record<InvoiceFormat, number> = { full: 14, simplified: 0 };

interface FormatRuleInput {
  totalFils: number;
  customerTrn: string | null | undefined;
  /** The seller's registration. */
  vatRegistered: boolean;
}

interface IssueDeadlineInput {
  format: InvoiceFormat;
  issueDate: string;
  supplyDate: string;
  vatRegistered: boolean;
}

/** The format rule binds tax invoices only, so it never restricts an unregistered seller. */
export function isSimplifiedFormatAllowed({
  totalFils,
  customerTrn,
  vatRegistered,
}: FormatRuleInput): boolean {
  return !vatRegistered || !customerTrn || totalFils < SIMPLIFIED_FORMAT_THRESHOLD_FILS;
}

/** Whether a tax invoice is issued after its deadline. This causes a notice, not a refusal. */
export function isInvoiceLate(invoice: IssueDeadlineInput): boolean {
  const elapsedDayCount = countDaysBetween(invoice.supplyDate, invoice.issueDate);
  return invoice.vatRegistered && elapsedDayCount > ISSUE_DEADLINE_DAYS[invoice.format];
}
