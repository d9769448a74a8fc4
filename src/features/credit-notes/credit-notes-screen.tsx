import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { CreditNote } from '@/api/schema';
import { useMonthGroups } from '@/components/data/use-month-groups';
import { useSearch } from '@/components/data/use-search';
import { ListScreen } from '@/components/layout/list-screen';
import { SearchField } from '@/components/ui/search-field';
import { getAmountSearchText } from '@/domain/money';
import { SyncBanner } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useDocumentsWithInvoice, useRefresh, type WithInvoice } from '@/sync';

import { CreditNoteRow } from './credit-note-row';

const getDate = (creditNote: CreditNote) => creditNote.date;
const getTotalFils = (creditNote: CreditNote) => creditNote.totalFils;

function getSearchText(creditNote: WithInvoice<'creditNotes'>): string {
  const { number, invoiceNumber, customerName, totalFils } = creditNote;
  return [number, invoiceNumber, customerName, getAmountSearchText(totalFils)].join(' ');
}

export function CreditNotesScreen(): ReactNode {
  const { t, joinParts, formatDate } = useTranslation();
  const { refresh } = useRefresh();
  const [query, setQuery] = useState('');
  const rows = useSearch(useDocumentsWithInvoice('creditNotes'), query, getSearchText);
  const groups = useMonthGroups(rows, getDate, getTotalFils);
  return (
    <ListScreen
      title={t('creditNotes.title')}
      toolbar={
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('invoices.searchPlaceholder')}
        />
      }
      listHeader={<SyncBanner />}
      groups={groups}
      getRowKey={(creditNote) => creditNote.id}
      renderRow={(creditNote) => (
        <CreditNoteRow
          creditNote={creditNote}
          title={creditNote.customerName ?? t('common.walkInCustomer')}
          subtitle={joinParts(
            creditNote.number,
            creditNote.invoiceNumber,
            formatDate(creditNote.date, 'dayMonth'),
          )}
        />
      )}
      emptyState={{
        icon: 'return-down-back',
        tone: 'vat',
        title: t('creditNotes.empty.title'),
        message: t('creditNotes.empty.message'),
        action: {
          label: t('creditNotes.empty.action'),
          onPress: () => router.dismissTo('/invoices'),
        },
      }}
      onClearFilters={query === '' ? undefined : () => setQuery('')}
      onRefresh={refresh}
    />
  );
}
