import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ContactRow } from '@/components/data/contact-row';
import { useSearch } from '@/components/data/use-search';
import { getContactSearchText } from '@/components/form/contact-schema';
import { ListScreen } from '@/components/layout/list-screen';
import { SearchField } from '@/components/ui/search-field';
import { SyncBadge, SyncBanner } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useRefresh } from '@/sync';

import { useSortedSuppliers } from './use-sorted-suppliers';

export function SuppliersScreen(): ReactNode {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const [query, setQuery] = useState('');
  const rows = useSearch(useSortedSuppliers(), query, getContactSearchText);
  const createAction = {
    label: t('suppliers.create'),
    onPress: () => router.push('/suppliers/edit'),
  };
  return (
    <ListScreen
      title={t('suppliers.title')}
      toolbar={
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('suppliers.searchPlaceholder')}
        />
      }
      listHeader={<SyncBanner />}
      groups={[{ rows }]}
      getRowKey={(supplier) => supplier.id}
      renderRow={(supplier) => (
        <ContactRow
          hasChevron
          contact={supplier}
          badge={supplier.sync && <SyncBadge sync={supplier.sync} />}
          onPress={() => router.push(`/suppliers/edit?id=${supplier.id}`)}
        />
      )}
      emptyState={{
        icon: 'storefront',
        title: t('suppliers.empty.title'),
        message: t('suppliers.empty.message'),
        action: createAction,
      }}
      onClearFilters={query === '' ? undefined : () => setQuery('')}
      createAction={createAction}
      onRefresh={refresh}
    />
  );
}
