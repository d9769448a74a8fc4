import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { useSearch } from '@/components/data/use-search';
import { ListScreen } from '@/components/layout/list-screen';
import { SearchField } from '@/components/ui/search-field';
import { sortByName } from '@/domain/sorting';
import { SyncBanner } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useRecords, useRefresh } from '@/sync';

import { getItemSearchText, ItemRow } from './item-row';

export function ItemsScreen(): ReactNode {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const [query, setQuery] = useState('');
  const items = useRecords('items');
  const sortedItems = useMemo(() => sortByName(items), [items]);
  const rows = useSearch(sortedItems, query, getItemSearchText);
  const createAction = { label: t('items.create'), onPress: () => router.push('/items/edit') };
  return (
    <ListScreen
      title={t('items.title')}
      toolbar={
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('items.searchPlaceholder')}
        />
      }
      listHeader={<SyncBanner />}
      groups={[{ rows }]}
      getRowKey={(item) => item.id}
      renderRow={(item) => (
        <ItemRow item={item} onPress={() => router.push(`/items/edit?id=${item.id}`)} />
      )}
      emptyState={{
        icon: 'pricetag',
        title: t('items.empty.title'),
        message: t('items.empty.message'),
        action: createAction,
      }}
      onClearFilters={query === '' ? undefined : () => setQuery('')}
      createAction={createAction}
      onRefresh={refresh}
    />
  );
}
