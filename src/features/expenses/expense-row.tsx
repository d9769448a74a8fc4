import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/data/list-row';
import { Icon } from '@/components/ui/icon';
import { Tile } from '@/components/ui/tile';
import { SyncBadge } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import type { RecordView } from '@/sync';

import { CATEGORY_ICONS } from './category-icons';
import { calculatePaidFils } from './expense-amounts';

export function ExpenseRow({ expense }: { expense: RecordView<'expenses'> }): ReactNode {
  const { t, joinParts, formatDate } = useTranslation();
  const { id, category, date, supplierName, note, receiptImagePath, sync } = expense;
  const categoryName = t(`common.expenseCategory.${category}`);
  const title = supplierName ?? note;
  const photoIndicator = receiptImagePath !== null && (
    <View role="img" aria-label={t('expenses.photo.attached')}>
      <Icon name="attach" size={18} color="muted" />
    </View>
  );
  return (
    <ListRow
      leading={<Tile icon={CATEGORY_ICONS[category]} />}
      title={title ?? categoryName}
      subtitle={joinParts(title !== null && categoryName, formatDate(date, 'dayMonth'))}
      amountFils={calculatePaidFils(expense)}
      badge={sync ? <SyncBadge sync={sync} /> : photoIndicator}
      onPress={() => router.push(`/expenses/edit?id=${id}`)}
    />
  );
}
