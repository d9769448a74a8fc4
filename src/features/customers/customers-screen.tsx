import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { ContactRow } from '@/components/data/contact-row';
import { DetailRow } from '@/components/data/detail-row';
import { useSearch } from '@/components/data/use-search';
import { getContactSearchText } from '@/components/form/contact-schema';
import { ListScreen } from '@/components/layout/list-screen';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/search-field';
import { SyncBadge, SyncBanner } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { type RecordView, useRecords, useRefresh } from '@/sync';

import { CUSTOMER_FILTERS, type CustomerFilter, filterCustomers } from './customer-filters';
import { ReceivableRow } from './receivable-row';
import type { Receivable, Receivables } from './receivables';
import { useReceivables } from './use-receivables';

export function CustomersScreen(): ReactNode {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = CUSTOMER_FILTERS.find((name) => name === params.filter) ?? 'all';
  const [query, setQuery] = useState('');
  const customers = useRecords('customers');
  const receivables = useReceivables();
  const filteredCustomers = useMemo(
    () => filterCustomers(customers, filter, receivables),
    [customers, filter, receivables],
  );
  const rows = useSearch(filteredCustomers, query, getContactSearchText);
  const createAction = {
    label: t('customers.create'),
    onPress: () => router.push('/customers/edit'),
  };

  return (
    <ListScreen
      title={t('customers.title')}
      toolbar={
        <>
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('customers.searchPlaceholder')}
          />
          <FilterChips filter={filter} />
        </>
      }
      listHeader={
        <>
          <SyncBanner />
          {filter === 'owing' && query === '' && <OwedSummary receivables={receivables} />}
        </>
      }
      groups={[{ rows }]}
      getRowKey={(customer) => customer.id}
      renderRow={(customer) => (
        <CustomerRow customer={customer} receivable={receivables.byCustomerId.get(customer.id)} />
      )}
      emptyState={{
        icon: 'people',
        title: t('customers.empty.title'),
        message: t('customers.empty.message'),
        action: createAction,
      }}
      // The default filter hides archived customers, so a filter is on whenever any exist.
      onClearFilters={customers.length > 0 ? () => setQuery('') : undefined}
      noMatchState={
        filteredCustomers.length > 0
          ? undefined
          : {
              icon: filter === 'owing' ? 'checkmark-done' : 'archive',
              title: t(`customers.emptyFilter.${filter}.title`),
              message: t(`customers.emptyFilter.${filter}.message`),
            }
      }
      createAction={createAction}
      onRefresh={refresh}
    />
  );
}

function FilterChips({ filter }: { filter: CustomerFilter }): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {CUSTOMER_FILTERS.map((name) => (
        <Chip
          key={name}
          label={t(`customers.filters.${name}`)}
          isSelected={name === filter}
          onPress={() => router.setParams({ filter: name })}
        />
      ))}
    </ChipRow>
  );
}

/** Walk-in sales have no customer row, so they appear here and the list adds up to the total. */
function OwedSummary({ receivables }: { receivables: Receivables }): ReactNode {
  const { t } = useTranslation();
  const walkInReceivable = receivables.byCustomerId.get(null);
  return (
    <>
      <Card className="px-4 py-2">
        <DetailRow
          isEmphasized
          label={t('customers.totalOwed')}
          amountFils={receivables.outstandingFils}
        />
      </Card>
      {walkInReceivable && (
        <Card>
          <ReceivableRow receivable={walkInReceivable} />
        </Card>
      )}
    </>
  );
}

interface CustomerRowProps {
  customer: RecordView<'customers'>;
  receivable: Receivable | undefined;
}

function CustomerRow({ customer, receivable }: CustomerRowProps): ReactNode {
  if (receivable) return <ReceivableRow receivable={receivable} />;
  return (
    <ContactRow
      contact={customer}
      amountFils={0}
      amountColor="muted"
      badge={customer.sync && <SyncBadge sync={customer.sync} />}
      onPress={() => router.push(`/customers/${customer.id}`)}
    />
  );
}
