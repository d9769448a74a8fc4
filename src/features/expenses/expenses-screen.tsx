import { router } from 'expo-router';
import { type ReactNode, useCallback, useMemo, useState } from 'react';

import type { Expense } from '@/api/schema';
import type { RowGroup } from '@/components/data/row-groups';
import { useMonthGroups } from '@/components/data/use-month-groups';
import { useSearch } from '@/components/data/use-search';
import { ListScreen } from '@/components/layout/list-screen';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/search-field';
import type { ExpenseCategory } from '@/domain/enums';
import { sortNewestFirst } from '@/domain/sorting';
import { SyncBanner } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useBusiness, useRecords, useRefresh } from '@/sync';

import { calculatePaidFils } from './expense-amounts';
import { getExpenseSearchText, listUsedCategories } from './expense-filters';
import { ExpenseRow } from './expense-row';

function getExpenseDate(expense: Expense): string {
  return expense.date;
}

/** The titles state the VAT basis, because Home and the reports exclude VAT. */
function useExpenseGroups<Row extends Expense>(rows: readonly Row[]): RowGroup<Row>[] {
  const { t, joinParts } = useTranslation();
  const basisText = useBusiness()?.vatRegistered && t('expenses.includesVat');
  const groups = useMonthGroups<Row>(rows, getExpenseDate, calculatePaidFils);
  return useMemo(
    () => groups.map((group) => ({ ...group, title: joinParts(group.title, basisText) })),
    [groups, joinParts, basisText],
  );
}

export function ExpensesScreen(): ReactNode {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<ExpenseCategory | null>(null);
  const expenses = useRecords('expenses');
  const sortedExpenses = useMemo(() => sortNewestFirst(expenses, getExpenseDate), [expenses]);
  const getSearchText = useCallback((expense: Expense) => getExpenseSearchText(expense, t), [t]);
  const matchingExpenses = useSearch(sortedExpenses, query, getSearchText);
  const rows = useMemo(
    () => matchingExpenses.filter((expense) => category === null || expense.category === category),
    [matchingExpenses, category],
  );
  const groups = useExpenseGroups(rows);
  const createAction = {
    label: t('expenses.create'),
    onPress: () => router.push('/expenses/edit'),
  };

  function clearFilters(): void {
    setQuery('');
    setCategory(null);
  }

  return (
    <ListScreen
      variant="tab"
      title={t('expenses.title')}
      actions={
        <Button
          variant="link"
          label={t('suppliers.title')}
          onPress={() => router.push('/suppliers')}
        />
      }
      toolbar={
        <>
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('expenses.searchPlaceholder')}
          />
          <CategoryChips expenses={sortedExpenses} value={category} onChange={setCategory} />
        </>
      }
      listHeader={<SyncBanner />}
      listKey={category ?? 'all'}
      groups={groups}
      getRowKey={(expense) => expense.id}
      renderRow={(expense) => <ExpenseRow expense={expense} />}
      emptyState={{
        icon: 'camera',
        title: t('expenses.empty.title'),
        message: t('expenses.empty.message'),
        action: createAction,
      }}
      onClearFilters={query === '' && category === null ? undefined : clearFilters}
      createAction={createAction}
      onRefresh={refresh}
    />
  );
}

interface CategoryChipsProps {
  expenses: readonly Expense[];
  value: ExpenseCategory | null;
  onChange(category: ExpenseCategory | null): void;
}

function CategoryChips({ expenses, value, onChange }: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();
  const categories = useMemo(() => listUsedCategories(expenses), [expenses]);
  return (
    <ChipRow>
      <Chip label={t('common.all')} isSelected={value === null} onPress={() => onChange(null)} />
      {categories.map((category) => (
        <Chip
          key={category}
          label={t(`common.expenseCategory.${category}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
