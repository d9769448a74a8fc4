import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { DetailRow } from '@/components/data/detail-row';
import { useMonthGroups } from '@/components/data/use-month-groups';
import { useSearch } from '@/components/data/use-search';
import { ListScreen } from '@/components/layout/list-screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SearchField } from '@/components/ui/search-field';
import { calculateBalance } from '@/domain/invoice-status';
import { getAmountSearchText } from '@/domain/money';
import { sortNewestFirst } from '@/domain/sorting';
import { SyncBanner } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { type InvoiceSummary, useRecords, useRefresh, useToday } from '@/sync';

import { FilterChips } from './filter-chips';
import {
  getBilledFils,
  groupByFilter,
  type InvoiceFilter,
  parseInvoiceFilter,
} from './invoice-filters';
import { InvoiceRow } from './invoice-row';

const getIssueDate = (invoice: InvoiceSummary) => invoice.issueDate;
const getTotalFils = (invoice: InvoiceSummary) => invoice.totalFils;

function getSearchText({ number, customerName, totalFils }: InvoiceSummary): string {
  return `${number ?? ''} ${customerName ?? ''} ${getAmountSearchText(totalFils)}`;
}

export function InvoicesScreen(): ReactNode {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const today = useToday();
  // The route parameter is the filter's only state, so a link changes it on a mounted tab too.
  const filter = parseInvoiceFilter(useLocalSearchParams<{ status?: string }>().status);
  const setFilter = (status: InvoiceFilter) => router.setParams({ status });
  const [query, setQuery] = useState('');

  const invoices = useRecords('invoices');
  const sortedInvoices = useMemo(() => sortNewestFirst(invoices, getIssueDate), [invoices]);
  const matchingInvoices = useSearch(sortedInvoices, query, getSearchText);
  const rowsByFilter = useMemo(
    () => groupByFilter(matchingInvoices, today),
    [matchingInvoices, today],
  );
  const rows = rowsByFilter[filter];
  const groups = useMonthGroups(
    rows,
    getIssueDate,
    filter === 'all' ? getBilledFils : getTotalFils,
  );
  const isFiltered = invoices.length > 0 && (query !== '' || filter !== 'all');
  const createAction = {
    label: t('invoices.create'),
    onPress: () => router.push('/invoices/edit'),
  };

  function clearFilters(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <ListScreen
      variant="tab"
      title={t('common.tabs.invoices')}
      actions={
        <Button
          variant="link"
          label={t('payments.receipts.title')}
          onPress={() => router.push('/receipts')}
        />
      }
      toolbar={
        <>
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('invoices.searchPlaceholder')}
          />
          <FilterChips rowsByFilter={rowsByFilter} value={filter} onChange={setFilter} />
        </>
      }
      listHeader={
        <>
          <SyncBanner />
          {filter !== 'all' && <OwedTotal invoices={rows} />}
        </>
      }
      listKey={filter}
      groups={groups}
      getRowKey={(invoice) => invoice.id}
      renderRow={(invoice) => <InvoiceRow invoice={invoice} />}
      emptyState={{
        icon: 'document-text',
        title: t('invoices.empty.title'),
        message: t('invoices.empty.message'),
        action: createAction,
      }}
      onClearFilters={isFiltered ? clearFilters : undefined}
      createAction={createAction}
      onRefresh={refresh}
    />
  );
}

/** Rows show totals, so this is the sum that agrees with Home's outstanding and overdue figures. */
function OwedTotal({ invoices }: { invoices: readonly InvoiceSummary[] }): ReactNode {
  const { t } = useTranslation();
  const owedFils = invoices.reduce((sum, invoice) => sum + calculateBalance(invoice), 0);
  if (owedFils === 0) return null;
  return (
    <Card className="px-4 py-2">
      <DetailRow isEmphasized label={t('payments.stillOwed')} amountFils={owedFils} />
    </Card>
  );
}
