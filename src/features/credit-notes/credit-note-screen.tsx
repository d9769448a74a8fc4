import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import type { CreditNote, Invoice } from '@/api/schema';
import { DetailRow } from '@/components/data/detail-row';
import { FigureCard } from '@/components/data/figure-card';
import { Screen } from '@/components/layout/screen';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { DocumentCard, InvoiceLoader, type InvoiceParties, ShareButtons } from '@/features/sharing';
import { useTranslation } from '@/i18n';
import { useRecord, useRefresh } from '@/sync';

import { buildCreditNoteShare } from './credit-note-share';

export function CreditNoteScreen(): ReactNode {
  const { t } = useTranslation();
  const creditNote = useRecord('creditNotes', useLocalSearchParams<{ id: string }>().id);
  return (
    <InvoiceLoader invoiceId={creditNote?.invoiceId} title={t('creditNotes.creditNote')}>
      {(invoice, parties) =>
        creditNote && (
          <CreditNoteDetail creditNote={creditNote} invoice={invoice} parties={parties} />
        )
      }
    </InvoiceLoader>
  );
}

interface CreditNoteDetailProps {
  creditNote: CreditNote;
  invoice: Invoice;
  parties: InvoiceParties;
}

function CreditNoteDetail({ creditNote, invoice, parties }: CreditNoteDetailProps): ReactNode {
  const translator = useTranslation();
  const { t, joinParts, formatDate } = translator;
  const { refresh } = useRefresh();
  const share = useMemo(
    () => buildCreditNoteShare(creditNote, invoice, parties, translator),
    [creditNote, invoice, parties, translator],
  );
  const { refundMethod } = creditNote;
  return (
    <Screen
      title={creditNote.number}
      subtitle={parties.customer?.name ?? t('common.walkInCustomer')}
      footer={<ShareButtons share={share} />}
      onRefresh={refresh}
    >
      <FigureCard
        label={t('creditNotes.creditedOn', { date: formatDate(creditNote.date) })}
        amountFils={creditNote.totalFils}
        badge={<Badge tone="vat" label={t(`creditNotes.reasons.${creditNote.reason}`)} />}
      />
      <DocumentCard document={share.document} />
      <Card className="px-4 py-2">
        <DetailRow
          label={t('payments.receipt.for')}
          value={invoice.number ?? ''}
          color="link"
          onPress={() => router.dismissTo(`/invoices/${invoice.id}`)}
        />
        <DetailRow label={t('creditNotes.valueBefore')} amountFils={creditNote.valueBeforeFils} />
        <DetailRow label={t('creditNotes.valueAfter')} amountFils={creditNote.valueAfterFils} />
        {invoice.vatRegistered && (
          <DetailRow label={t('creditNotes.vat')} amountFils={creditNote.vatFils} />
        )}
        {refundMethod && (
          <DetailRow
            label={joinParts(t('creditNotes.refund'), t(`common.paymentMethod.${refundMethod}`))}
            amountFils={creditNote.refundFils}
          />
        )}
        {creditNote.note !== null && <DetailRow label={t('fields.note')} value={creditNote.note} />}
      </Card>
    </Screen>
  );
}
