import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Payment } from '@/api/schema';
import { useMonthGroups } from '@/components/data/use-month-groups';
import { useSearch } from '@/components/data/use-search';
import { ListScreen } from '@/components/layout/list-screen';
import { SearchField } from '@/components/ui/search-field';
import { getAmountSearchText } from '@/domain/money';
import { SyncBanner } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useDocumentsWithInvoice, useRefresh, type WithInvoice } from '@/sync';

import { ReceiptRow } from './receipt-row';

const getDate = (payment: Payment) => payment.date;
const getReceivedFils = (payment: Payment) => (payment.reversedOn ? 0 : payment.amountFils);

function getSearchText(payment: WithInvoice<'payments'>): string {
  const { receiptNumber, invoiceNumber, customerName, reference, amountFils } = payment;
  const amount = getAmountSearchText(amountFils);
  return [receiptNumber, invoiceNumber, customerName, reference, amount].join(' ');
}

export function ReceiptsScreen(): ReactNode {
  const { t, joinParts, formatDate } = useTranslation();
  const { refresh } = useRefresh();
  const [query, setQuery] = useState('');
  const rows = useSearch(useDocumentsWithInvoice('payments'), query, getSearchText);
  const groups = useMonthGroups(rows, getDate, getReceivedFils);
  const createAction = {
    label: t('payments.record'),
    onPress: () => router.push('/payments/edit'),
  };
  return (
    <ListScreen
      title={t('payments.receipts.title')}
      toolbar={
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('invoices.searchPlaceholder')}
        />
      }
      listHeader={<SyncBanner />}
      groups={groups}
      getRowKey={(payment) => payment.id}
      renderRow={(payment) => (
        <ReceiptRow
          payment={payment}
          title={payment.customerName ?? t('common.walkInCustomer')}
          subtitle={joinParts(
            payment.receiptNumber,
            payment.invoiceNumber,
            formatDate(payment.date, 'dayMonth'),
          )}
        />
      )}
      emptyState={{
        icon: 'receipt',
        tone: 'income',
        title: t('payments.receipts.emptyTitle'),
        message: t('payments.receipts.emptyMessage'),
        action: createAction,
      }}
      onClearFilters={query === '' ? undefined : () => setQuery('')}
      createAction={createAction}
      onRefresh={refresh}
    />
  );
}
