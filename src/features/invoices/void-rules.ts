import type { Invoice } from '@/api/schema';
import type { VatCycle } from '@/domain/enums';
import { getVatPeriod } from '@/domain/periods';

export type VoidRefusal = 'hasPayments' | 'hasCreditNotes' | 'isFiled';
export type VoidCaution = 'isShared' | 'hasPeriodEnded';

/** Why the server would refuse the void. A queued command reaches the server before it. */
export function findVoidRefusal(
  invoice: Pick<Invoice, 'paidFils' | 'creditedFils' | 'vatReturnId'>,
  queued: { hasPayment: boolean; hasCreditNote: boolean },
): VoidRefusal | null {
  if (invoice.paidFils > 0 || queued.hasPayment) return 'hasPayments';
  if (invoice.creditedFils > 0 || queued.hasCreditNote) return 'hasCreditNotes';
  return invoice.vatReturnId === null ? null : 'isFiled';
}

/** Why a credit note is recommended over a void that is allowed. */
export function findVoidCaution(
  invoice: Pick<Invoice, 'firstSharedAt' | 'vatRegistered' | 'issueDate' | 'supplyDate'>,
  vatCycle: VatCycle | null,
  today: string,
): VoidCaution | null {
  if (invoice.firstSharedAt !== null) return 'isShared';
  if (!invoice.vatRegistered) return null;
  // A VAT return dates an invoice by the earlier of its supply and issue dates.
  const taxDate = invoice.supplyDate < invoice.issueDate ? invoice.supplyDate : invoice.issueDate;
  return getVatPeriod(taxDate, vatCycle).endDate < today ? 'hasPeriodEnded' : null;
}
