import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';

import { useSearch } from '../data/use-search';
import { SearchField } from '../ui/search-field';
import { Text } from '../ui/text';
import { Sheet } from './sheet';

interface SearchSheetProps<Row> {
  title: string;
  placeholder: string;
  rows: readonly Row[];
  /** Must keep its identity between renders: declare it outside the component. */
  getSearchText(row: Row): string;
  renderRow(row: Row): ReactElement;
  /** Rows above the results, such as "New customer", given the typed text. */
  renderActions?(query: string): ReactNode;
  emptyMessage: string;
  onClose(): void;
}

/** Picks one of the user's records from a searchable, virtualised list. */
export function SearchSheet<Row extends { id: string }>({
  title,
  onClose,
  ...listProps
}: SearchSheetProps<Row>): ReactNode {
  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      <SearchList {...listProps} />
    </Sheet>
  );
}

function SearchList<Row extends { id: string }>({
  placeholder,
  rows,
  getSearchText,
  renderRow,
  renderActions,
  emptyMessage,
}: Omit<SearchSheetProps<Row>, 'title' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingRows = useSearch(rows, query, getSearchText);
  return (
    <>
      <View className="px-4 pb-1">
        <SearchField value={query} onChangeText={setQuery} placeholder={placeholder} />
      </View>
      {renderActions?.(query.trim())}
      <FlashList
        data={matchingRows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => renderRow(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text color="muted" align="center" className="p-8">
            {rows.length === 0 ? emptyMessage : t('common.noMatch.title')}
          </Text>
        }
      />
    </>
  );
}
