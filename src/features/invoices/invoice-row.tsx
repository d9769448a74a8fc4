import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/data/list-row';
import { Avatar, Tile } from '@/components/ui/tile';
import { calculateBalance, deriveInvoiceStatus } from '@/domain/invoice-status';
import { formatMoney } from '@/domain/money';
import { SyncBadge } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { hasWaitingCommand, type RecordView, useToday } from '@/sync';

import { InvoiceStatusBadge } from './invoice-status-badge';

/** The first match labels the row. */
const WAITING_LABELS = [
  { operation: 'invoice.issue', labelKey: 'invoices.queued.issue' },
  { operation: 'invoice.void', labelKey: 'invoices.queued.void' },
  { operation: 'creditNote.issue', labelKey: 'invoices.queued.creditNote' },
  { operation: 'payment.record', labelKey: 'invoices.queued.payment' },
  { operation: 'invoice.saveDraft', labelKey: 'common.invoiceStatus.draft' },
] as const;

interface InvoiceRowProps {
  invoice: RecordView<'invoices'>;
  /** Titles the row with the invoice number, for the list of one customer. */
  isCustomerHidden?: boolean;
  /** Makes the balance the row's amount, for a list that must add up to what is owed. */
  isBalanceShown?: boolean;
}

/** An invoice in a list. A tap opens its detail screen. */
export function InvoiceRow({
  invoice,
  isCustomerHidden = false,
  isBalanceShown = false,
}: InvoiceRowProps): ReactNode {
  const { t, joinParts, formatDate } = useTranslation();
  const status = deriveInvoiceStatus(invoice, useToday());
  const { sync, number, customerName } = invoice;
  const waiting = WAITING_LABELS.find(({ operation }) => hasWaitingCommand(invoice, operation));
  const isIssuing = waiting?.operation === 'invoice.issue';
  const numberText = number ?? t('invoices.noNumber');
  const amountFils = isBalanceShown ? calculateBalance(invoice) : invoice.totalFils;
  const subtitleLines = [
    joinParts(
      !isCustomerHidden && numberText,
      !isIssuing && formatDate(invoice.issueDate, isCustomerHidden ? 'full' : 'dayMonth'),
    ),
    amountFils !== invoice.totalFils &&
      t('invoices.rowTotal', { amount: formatMoney(invoice.totalFils) }),
  ];
  return (
    <ListRow
      leading={
        isCustomerHidden ? <Tile icon="document-text-outline" /> : <Avatar name={customerName} />
      }
      title={isCustomerHidden ? numberText : (customerName ?? t('common.walkInCustomer'))}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      amountFils={amountFils}
      amountColor={status === 'void' ? 'muted' : undefined}
      badge={
        sync && (waiting || sync.error) ? (
          <SyncBadge sync={sync} pendingLabel={waiting && t(waiting.labelKey)} />
        ) : (
          <InvoiceStatusBadge status={status} />
        )
      }
      onPress={() => router.push(`/invoices/${invoice.id}`)}
    />
  );
}
