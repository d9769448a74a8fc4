import { type ReactNode, useState } from 'react';

import type { Item } from '@/api/schema';
import { useSearch } from '@/components/data/use-search';
import { SearchSheet } from '@/components/layout/search-sheet';
import { Chip, ChipRow } from '@/components/ui/chip';
import { getItemSearchText, ItemRow } from '@/features/items';
import { useTranslation } from '@/i18n';

import { MAX_CHIP_COUNT } from '../model/recent-records';
import { useRecentItems } from './use-recent-items';

interface ItemSuggestionsProps {
  query: string;
  onSelect(item: Item): void;
}

/** The saved items that match the typed description, and a way to browse all of them. */
export function ItemSuggestions({ query, onSelect }: ItemSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const items = useRecentItems();
  const matchingItems = useSearch(items, query, getItemSearchText);
  const [isBrowsing, setIsBrowsing] = useState(false);
  if (items.length === 0) return null;

  function selectItem(item: Item): void {
    setIsBrowsing(false);
    onSelect(item);
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon="search-outline"
          label={t('editor.line.savedItems')}
          onPress={() => setIsBrowsing(true)}
        />
        {matchingItems.slice(0, MAX_CHIP_COUNT).map((item) => (
          <Chip key={item.id} label={item.name} onPress={() => selectItem(item)} />
        ))}
      </ChipRow>
      {isBrowsing && (
        <SearchSheet
          title={t('editor.line.savedItems')}
          placeholder={t('items.searchPlaceholder')}
          rows={items}
          getSearchText={getItemSearchText}
          renderRow={(item) => <ItemRow item={item} onPress={() => selectItem(item)} />}
          emptyMessage={t('items.empty.message')}
          onClose={() => setIsBrowsing(false)}
        />
      )}
    </>
  );
}
