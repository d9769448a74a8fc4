import { type ReactNode, useMemo, useState } from 'react';

import { ListRow } from '@/components/data/list-row';
import { useSearch } from '@/components/data/use-search';
import { navigateBack } from '@/components/layout/header';
import { ListScreen } from '@/components/layout/list-screen';
import { Badge } from '@/components/ui/badge';
import { SearchField } from '@/components/ui/search-field';
import { Avatar } from '@/components/ui/tile';
import { getAmountSearchText } from '@/domain/money';
import { sortByKey } from '@/domain/sorting';
import { useTranslation } from '@/i18n';
import {
  calculatePayableBalance,
  hasWaitingCommand,
  type InvoiceSummary,
  useRecords,
  useToday,
} from '@/sync';

interface PayableInvoice extends InvoiceSummary {
  payableFils: number;
}

function getSearchText({ number, customerName, payableFils, totalFils }: PayableInvoice): string {
  const amounts = [payableFils, totalFils].map(getAmountSearchText);
  return [number, customerName, ...amounts].join(' ');
}

/** The invoices that accept a payment, earliest due date first. */
function usePayableInvoices(customerId: string | undefined): PayableInvoice[] {
  const invoices = useRecords('invoices');
  const payments = useRecords('payments');
  return useMemo(() => {
    const payableInvoices = invoices.flatMap((invoice) => {
      if (customerId && invoice.customerId !== customerId) return [];
      const payableFils = calculatePayableBalance(invoice, payments);
      const isPayable = payableFils > 0 && !hasWaitingCommand(invoice, 'invoice.void');
      return isPayable ? { ...invoice, payableFils } : [];
    });
    return sortByKey(payableInvoices, (invoice) => invoice.dueDate + invoice.createdAt);
  }, [invoices, payments, customerId]);
}

interface InvoicePickerProps {
  customerId: string | undefined;
  onSelect(invoiceId: string): void;
}

export function InvoicePicker({ customerId, onSelect }: InvoicePickerProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const today = useToday();
  const [query, setQuery] = useState('');
  const rows = useSearch(usePayableInvoices(customerId), query, getSearchText);
  return (
    <ListScreen
      variant="editor"
      title={t('payments.record')}
      subtitle={t('payments.picker.subtitle')}
      toolbar={
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('invoices.searchPlaceholder')}
        />
      }
      groups={[{ rows }]}
      getRowKey={(invoice) => invoice.id}
      renderRow={({ id, number, customerName, dueDate, payableFils }) => (
        <ListRow
          leading={<Avatar name={customerName} />}
          title={customerName ?? t('common.walkInCustomer')}
          subtitle={number ?? undefined}
          amountFils={payableFils}
          badge={
            dueDate < today ? (
              <Badge tone="danger" label={t('common.invoiceStatus.overdue')} />
            ) : (
              <Badge
                tone="info"
                label={t('payments.picker.due', { date: formatDate(dueDate, 'dayMonth') })}
              />
            )
          }
          onPress={() => onSelect(id)}
        />
      )}
      emptyState={{
        icon: 'checkmark',
        tone: 'income',
        title: t('payments.picker.emptyTitle'),
        message: t('payments.picker.emptyMessage'),
        action: { label: t('common.back'), variant: 'secondary', onPress: navigateBack },
      }}
      onClearFilters={query === '' ? undefined : () => setQuery('')}
    />
  );
}
