import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/data/list-row';
import { useSearch } from '@/components/data/use-search';
import { navigateBack } from '@/components/layout/header';
import { ListScreen } from '@/components/layout/list-screen';
import { Badge } from '@/components/ui/badge';
import { SearchField } from '@/components/ui/search-field';
import { Avatar } from '@/components/ui/tile';
import { getAmountSearchText } from '@/domain/money';
import { useTranslation } from '@/i18n';
import { useToday } from '@/sync';

import type { PayableInvoice } from './use-payable-invoices';

function getSearchText({ number, customerName, payableFils, totalFils }: PayableInvoice): string {
  const amounts = [payableFils, totalFils].map(getAmountSearchText);
  return [number, customerName, ...amounts].join(' ');
}

interface InvoicePickerProps {
  invoices: readonly PayableInvoice[];
  onSelect(invoiceId: string): void;
}

export function InvoicePicker({ invoices, onSelect }: InvoicePickerProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const today = useToday();
  const [query, setQuery] = useState('');
  const rows = useSearch(invoices, query, getSearchText);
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
