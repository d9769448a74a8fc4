import { router } from 'expo-router';
import { type ReactNode, useCallback, useMemo } from 'react';

import { DetailRow } from '@/components/data/detail-row';
import { useMonthGroups } from '@/components/data/use-month-groups';
import { useSearch } from '@/components/data/use-search';
import { ListScreen } from '@/components/layout/list-screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SearchField } from '@/components/ui/search-field';
import { calculateBalance } from '@/domain/invoice-status';
import { sortNewestFirst } from '@/domain/sorting';
import { SyncBanner } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { type InvoiceSummary, type RecordView, useRecords, useRefresh, useToday } from '@/sync';

import { FilterChips } from './filter-chips';
import {
  getInvoiceSearchText,
  getListedFils,
  groupByFilter,
  isUnpaidFilter,
} from './invoice-filters';
import { InvoiceRow } from './invoice-row';
import { useListFilters } from './use-list-filters';

const getIssueDate = (invoice: InvoiceSummary) => invoice.issueDate;

/** The invoices that match `query`, newest first. Walk-in sales match their displayed name. */
function useMatchingInvoices(query: string): readonly RecordView<'invoices'>[] {
  const walkInName = useTranslation().t('common.walkInCustomer');
  const invoices = useRecords('invoices');
  const sortedInvoices = useMemo(() => sortNewestFirst(invoices, getIssueDate), [invoices]);
  const getSearchText = useCallback(
    (invoice: InvoiceSummary) => getInvoiceSearchText(invoice, walkInName),
    [walkInName],
  );
  return useSearch(sortedInvoices, query, getSearchText);
}

export function InvoicesScreen(): ReactNode {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const today = useToday();
  const [{ filter, query }, setFilters] = useListFilters();
  const hasInvoices = useRecords('invoices').length > 0;
  const matchingInvoices = useMatchingInvoices(query);
  const rowsByFilter = useMemo(
    () => groupByFilter(matchingInvoices, today),
    [matchingInvoices, today],
  );
  const rows = rowsByFilter[filter];
  const getAmountFils = useCallback((row: InvoiceSummary) => getListedFils(row, filter), [filter]);
  const groups = useMonthGroups(rows, getIssueDate, getAmountFils);
  const isFiltered = hasInvoices && (query !== '' || filter !== 'all');
  const createAction = {
    label: t('invoices.create'),
    onPress: () => router.push('/invoices/edit'),
  };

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
            onChangeText={(text) => setFilters({ filter, query: text })}
            placeholder={t('invoices.searchPlaceholder')}
          />
          <FilterChips
            rowsByFilter={rowsByFilter}
            value={filter}
            onChange={(value) => setFilters({ filter: value, query })}
          />
        </>
      }
      listHeader={
        <>
          <SyncBanner />
          {isUnpaidFilter(filter) && <OwedTotal invoices={rows} />}
        </>
      }
      listKey={filter}
      groups={groups}
      getRowKey={(invoice) => invoice.id}
      renderRow={(invoice) => (
        <InvoiceRow invoice={invoice} isBalanceShown={isUnpaidFilter(filter)} />
      )}
      emptyState={{
        icon: 'document-text',
        title: t('invoices.empty.title'),
        message: t('invoices.empty.message'),
        action: createAction,
      }}
      onClearFilters={isFiltered ? () => setFilters({ filter: 'all', query: '' }) : undefined}
      createAction={createAction}
      onRefresh={refresh}
    />
  );
}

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
