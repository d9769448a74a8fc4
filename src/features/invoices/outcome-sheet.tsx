import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Invoice } from '@/api/schema';
import { CreditNoteSheet } from '@/features/credit-notes';
import { ReceiptSheet } from '@/features/payments';
import type { InvoiceParties } from '@/features/sharing';
import { useRecord } from '@/sync';

import { IssuedSheet } from './issued-sheet';

function clearOutcomeParams(): void {
  router.setParams({ issued: undefined, receipt: undefined, creditNote: undefined });
}

/**
 * The success sheet that the route's `issued`, `receipt` or `creditNote` parameter asks for. It
 * needs the confirmed record, so for a queued command it opens when the server has answered.
 */
export function OutcomeSheet(props: { invoice: Invoice; parties: InvoiceParties }): ReactNode {
  const params = useLocalSearchParams<{ issued?: string; receipt?: string; creditNote?: string }>();
  const payment = useRecord('payments', params.receipt);
  const creditNote = useRecord('creditNotes', params.creditNote);
  // A sheet has its own window, and would otherwise cover the screens above this one.
  if (!useIsFocused() || props.invoice.issuedAt === null) return null;

  const sheetProps = { ...props, onClose: clearOutcomeParams };
  if (params.issued) return <IssuedSheet {...sheetProps} payment={payment} />;
  if (payment) return <ReceiptSheet {...sheetProps} payment={payment} />;
  return creditNote && <CreditNoteSheet {...sheetProps} creditNote={creditNote} />;
}
