import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { RowCard } from '@/components/ui/card';
import { formatMoney } from '@/domain/money';
import { QueuedNotice } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { type QueuedCommandOf, useInvoiceDocuments } from '@/sync';

import { CreditNoteRow } from './credit-note-row';

/** The confirmed credit notes of an invoice, newest first. */
export function InvoiceCreditNotes({ invoiceId }: { invoiceId: string }): ReactNode {
  const { t, joinParts, formatDate } = useTranslation();
  const creditNotes = useInvoiceDocuments('creditNotes', invoiceId);
  if (creditNotes.length === 0) return null;
  return (
    <Section title={t('creditNotes.title')}>
      <RowCard>
        {creditNotes.map((creditNote) => (
          <CreditNoteRow
            key={creditNote.id}
            creditNote={creditNote}
            title={creditNote.number}
            subtitle={joinParts(
              t(`creditNotes.reasons.${creditNote.reason}`),
              formatDate(creditNote.date, 'dayMonth'),
            )}
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function QueuedCreditNoteNotice({
  queued,
}: {
  queued: QueuedCommandOf<'creditNote.issue'>;
}): ReactNode {
  const { t, joinParts } = useTranslation();
  const { id, invoiceId, expectedTotalFils, reason } = queued.command.body;
  const creditNote = joinParts(
    typeof expectedTotalFils === 'number' && formatMoney(expectedTotalFils),
    t(`creditNotes.reasons.${reason}`),
  );
  return (
    <QueuedNotice
      command={queued}
      title={t('creditNotes.queued')}
      message={t('creditNotes.queuedMessage', { creditNote })}
      rejectedTitle={t('creditNotes.rejected', { creditNote })}
      onEdit={() => router.push(`/credit-notes/edit?invoiceId=${invoiceId}&creditNoteId=${id}`)}
    />
  );
}
