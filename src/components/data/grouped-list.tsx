import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';

import { useRefreshControl } from '../layout/refresh-control';
import { Divider } from '../ui/card';
import { Money } from '../ui/money';
import { Text } from '../ui/text';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { flattenGroups, type ListEntry, type RowGroup } from './row-groups';
import { ListSkeleton } from './skeleton';

export interface GroupedListProps<Row> {
  groups: readonly RowGroup<Row>[];
  getRowKey(row: Row): string;
  renderRow(row: Row): ReactNode;
  emptyState: EmptyStateProps;
  /** Pass it only while a search or filter is on: it selects the no-match state. */
  onClearFilters?(): void;
  /** Replaces the no-match state, for a filter that is often empty. */
  noMatchState?: EmptyStateProps;
  /** Shows the skeleton while there are no rows yet. */
  isLoading?: boolean;
  /** Notices and summaries that scroll with the list. */
  listHeader?: ReactElement;
  /** The state of the next page, below the last row. */
  listFooter?: ReactElement;
  onRefresh?(): Promise<unknown>;
  onEndReached?(): void;
  bottomPadding: number;
}

/** A virtualised list that draws each group as one card, and selects its own empty state. */
export function GroupedList<Row>({
  groups,
  getRowKey,
  renderRow,
  listHeader,
  listFooter,
  onRefresh,
  onEndReached,
  bottomPadding,
  ...placeholderProps
}: GroupedListProps<Row>): ReactNode {
  const entries = useMemo(() => flattenGroups(groups), [groups]);
  const refreshControl = useRefreshControl(onRefresh);

  function renderEntry({ item: entry }: { item: ListEntry<Row> }): ReactElement {
    if (entry.type === 'title') return <GroupTitle group={entry.group} />;
    return (
      <View
        className={clsx(
          'mx-4 bg-card',
          entry.isFirst && 'mt-1 rounded-t-card',
          entry.isLast && 'mb-2 rounded-b-card',
        )}
      >
        {!entry.isFirst && <Divider className="mx-4" />}
        {renderRow(entry.row)}
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      getItemType={(entry) => entry.type}
      keyExtractor={(entry) =>
        entry.type === 'row' ? getRowKey(entry.row) : `title:${entry.group.title}`
      }
      // The default keeps the old rows in view, which would hide a new record at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      ListHeaderComponent={listHeader && <View className="gap-3 px-4 py-1">{listHeader}</View>}
      ListFooterComponent={listFooter && <View className="px-4 py-1">{listFooter}</View>}
      ListEmptyComponent={<ListPlaceholder {...placeholderProps} />}
    />
  );
}

function GroupTitle({ group }: { group: RowGroup<unknown> }): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-3 px-4 pb-1 pt-2">
      <Text role="heading" variant="secondary" weight="semibold" color="muted" className="shrink">
        {group.title}
      </Text>
      {group.totalFils !== undefined && (
        <Money fils={group.totalFils} variant="secondary" weight="regular" color="muted" />
      )}
    </View>
  );
}

function ListPlaceholder({
  isLoading,
  onClearFilters,
  emptyState,
  noMatchState,
}: Pick<
  GroupedListProps<unknown>,
  'isLoading' | 'onClearFilters' | 'emptyState' | 'noMatchState'
>): ReactNode {
  const { t } = useTranslation();
  if (isLoading) return <ListSkeleton className="mx-4 mt-2" />;
  if (!onClearFilters) return <EmptyState {...emptyState} />;
  if (noMatchState) return <EmptyState {...noMatchState} />;
  return (
    <EmptyState
      icon="search"
      title={t('common.noMatch.title')}
      message={t('common.noMatch.message')}
      action={{ label: t('common.noMatch.action'), onPress: onClearFilters, variant: 'secondary' }}
    />
  );
}
