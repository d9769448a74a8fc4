import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { RowCard } from '@/components/ui/card';
import { formatMoney } from '@/domain/money';
import { QueuedNotice } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { type QueuedCommandOf, useInvoiceDocuments } from '@/sync';

import { ReceiptRow } from './receipt-row';

/** The confirmed payments of an invoice, newest first. */
export function InvoicePayments({ invoiceId }: { invoiceId: string }): ReactNode {
  const { t, joinParts, formatDate } = useTranslation();
  const payments = useInvoiceDocuments('payments', invoiceId);
  if (payments.length === 0) return null;
  return (
    <Section title={t('payments.title')}>
      <RowCard>
        {payments.map((payment) => (
          <ReceiptRow
            key={payment.id}
            payment={payment}
            title={payment.receiptNumber}
            subtitle={joinParts(
              t(`common.paymentMethod.${payment.method}`),
              formatDate(payment.date, 'dayMonth'),
            )}
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function QueuedPaymentNotice({
  queued,
}: {
  queued: QueuedCommandOf<'payment.record'>;
}): ReactNode {
  const { t, joinParts } = useTranslation();
  const { id, invoiceId, amountFils, method } = queued.command.body;
  const payment = joinParts(formatMoney(amountFils), t(`common.paymentMethod.${method}`));
  return (
    <QueuedNotice
      command={queued}
      title={t('payments.queued')}
      message={t('payments.queuedMessage', { payment })}
      rejectedTitle={t('payments.rejected', { payment })}
      onEdit={() => router.push(`/payments/edit?invoiceId=${invoiceId}&paymentId=${id}`)}
    />
  );
}
