import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Invoice } from '@/api/schema';
import { DetailRow } from '@/components/data/detail-row';
import { FigureCard } from '@/components/data/figure-card';
import { Divider } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { countDaysBetween, getToday } from '@/domain/dates';
import { calculateBalance, deriveInvoiceStatus } from '@/domain/invoice-status';
import { formatMoney } from '@/domain/money';
import { useTranslation } from '@/i18n';
import { hasWaitingCommand, type InvoiceView, useToday } from '@/sync';

import { InvoiceStatusBadge } from './invoice-status-badge';

/** The balance while something is owed, and otherwise the total. */
export function BalanceCard({ invoice }: { invoice: InvoiceView }): ReactNode {
  const { t, formatDate } = useTranslation();
  const today = useToday();
  const status = deriveInvoiceStatus(invoice, today);
  const balanceFils = calculateBalance(invoice);

  function getLabel(): string {
    if (balanceFils === 0) return t('invoices.summary.total');
    if (status === 'overdue') {
      return t('invoices.summary.late', { count: countDaysBetween(invoice.dueDate, today) });
    }
    return t('invoices.summary.due', { date: formatDate(invoice.dueDate, 'dayMonth') });
  }

  return (
    <FigureCard
      label={getLabel()}
      amountFils={balanceFils > 0 ? balanceFils : invoice.totalFils}
      color={status === 'void' ? 'muted' : undefined}
      badge={<InvoiceStatusBadge status={status} />}
    >
      {status === 'draft' && !hasWaitingCommand(invoice, 'invoice.issue') && (
        <Text variant="secondary" color="muted">
          {t('invoices.summary.draft')}
        </Text>
      )}
      {invoice.voidedAt !== null && (
        <Text variant="secondary" color="muted">
          {t('invoices.summary.void', { date: formatDate(getToday(new Date(invoice.voidedAt))) })}
        </Text>
      )}
      {status !== 'draft' && status !== 'void' && <Settlement invoice={invoice} />}
    </FigureCard>
  );
}

function Settlement({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { totalFils, paidFils, creditedFils, refundedFils } = invoice;
  const paidText = t('invoices.summary.paid', {
    paid: formatMoney(paidFils),
    total: formatMoney(totalFils),
  });
  return (
    <>
      <ProgressBar
        ratio={1 - calculateBalance(invoice) / totalFils}
        label={paidText}
        color={creditedFils === totalFils ? 'vat' : 'income'}
      />
      <Text variant="secondary" color="muted">
        {paidText}
      </Text>
      {creditedFils > 0 && (
        <View className="-mb-1.5">
          <Divider className="mb-1.5" />
          <DetailRow label={t('invoices.summary.credited')} amountFils={creditedFils} />
          {refundedFils > 0 && (
            <DetailRow label={t('invoices.summary.refunded')} amountFils={refundedFils} />
          )}
        </View>
      )}
    </>
  );
}
