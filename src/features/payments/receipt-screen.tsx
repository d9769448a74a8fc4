import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import type { Invoice } from '@/api/schema';
import { DetailRow } from '@/components/data/detail-row';
import { FigureCard } from '@/components/data/figure-card';
import { ListRow } from '@/components/data/list-row';
import { Screen } from '@/components/layout/screen';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Tile } from '@/components/ui/tile';
import { DocumentCard, InvoiceLoader, type InvoiceParties, ShareButtons } from '@/features/sharing';
import { QueuedNotice } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { findCommands, type RecordView, useRecord, useRefresh } from '@/sync';

import { ReversalBadge } from './receipt-row';
import { buildReceiptShare } from './receipt-share';
import { ReversalSheet } from './reversal-sheet';

export function ReceiptScreen(): ReactNode {
  const { t } = useTranslation();
  const payment = useRecord('payments', useLocalSearchParams<{ id: string }>().id);
  return (
    <InvoiceLoader invoiceId={payment?.invoiceId} title={t('payments.receipt.title')}>
      {(invoice, parties) =>
        payment && <ReceiptDetail payment={payment} invoice={invoice} parties={parties} />
      }
    </InvoiceLoader>
  );
}

interface ReceiptDetailProps {
  payment: RecordView<'payments'>;
  invoice: Invoice;
  parties: InvoiceParties;
}

function ReceiptDetail({ payment, invoice, parties }: ReceiptDetailProps): ReactNode {
  const translator = useTranslation();
  const { t, formatDate } = translator;
  const { refresh } = useRefresh();
  const [isReversing, setIsReversing] = useState(false);
  const share = useMemo(
    () => buildReceiptShare(payment, invoice, parties, translator),
    [payment, invoice, parties, translator],
  );
  const [reversal] = findCommands(payment, 'payment.reverse');
  return (
    <Screen
      title={payment.receiptNumber}
      subtitle={parties.customer?.name ?? t('common.walkInCustomer')}
      footer={<ShareButtons share={share} />}
      onRefresh={refresh}
    >
      {reversal && (
        <QueuedNotice
          command={reversal}
          title={t('payments.reversal.queued')}
          message={t('payments.reversal.queuedMessage', { reason: reversal.command.body.reason })}
          rejectedTitle={t('payments.reversal.rejected', { reason: reversal.command.body.reason })}
          onEdit={payment.reversedOn ? undefined : () => setIsReversing(true)}
        />
      )}
      <FigureCard
        label={t('payments.receipt.receivedOn', { date: formatDate(payment.date) })}
        amountFils={payment.amountFils}
        color={payment.reversedOn ? 'muted' : 'income'}
        badge={payment.reversedOn && <ReversalBadge payment={payment} />}
      >
        {payment.reversedOn && (
          <Notice
            tone="danger"
            icon="arrow-undo"
            title={t('payments.reversal.reversedOn', { date: formatDate(payment.reversedOn) })}
            message={payment.reversalReason ?? ''}
          />
        )}
      </FigureCard>
      <DocumentCard document={share.document} />
      <Card className="px-4 py-2">
        <DetailRow
          label={t('payments.receipt.for')}
          value={invoice.number ?? ''}
          color="link"
          onPress={() => router.dismissTo(`/invoices/${invoice.id}`)}
        />
        <DetailRow
          label={t('payments.method')}
          value={t(`common.paymentMethod.${payment.method}`)}
        />
        {payment.reference !== null && (
          <DetailRow label={t('payments.reference')} value={payment.reference} />
        )}
        <DetailRow
          label={t('payments.receipt.balanceAfter')}
          amountFils={payment.balanceAfterFils}
        />
      </Card>
      {!payment.reversedOn && !reversal && (
        <Card>
          <ListRow
            leading={<Tile icon="arrow-undo-outline" tone="danger" />}
            title={t('payments.reversal.action')}
            titleColor="danger"
            subtitle={t('payments.reversal.hint')}
            onPress={() => setIsReversing(true)}
          />
        </Card>
      )}
      {isReversing && <ReversalSheet payment={payment} onClose={() => setIsReversing(false)} />}
    </Screen>
  );
}
