import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import type { Expense } from '@/api/schema';
import { ListRow } from '@/components/data/list-row';
import { navigateBack } from '@/components/layout/header';
import { ListScreen } from '@/components/layout/list-screen';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import { Avatar, Tile } from '@/components/ui/tile';
import type { Period } from '@/domain/periods';
import { sortByKey } from '@/domain/sorting';
import { calculatePaidFils, CATEGORY_ICONS } from '@/features/expenses';
import { useTranslation } from '@/i18n';
import type { InvoiceSummary } from '@/sync';

import type { AttentionKind } from './attention';
import { attentionParamsSchema } from './route-params';
import { useAttentionRecords } from './use-attention-records';

export function VatAttentionScreen(): ReactNode {
  const params = attentionParamsSchema.safeParse(useLocalSearchParams()).data;
  return params ? <AttentionList period={params} kind={params.kind} /> : <NotFoundScreen />;
}

function AttentionList({ period, kind }: { period: Period; kind: AttentionKind }): ReactNode {
  const { t, formatPeriod } = useTranslation();
  const records = useAttentionRecords(period)[kind];
  const groups = useMemo(() => {
    const getDate = (record: Expense | InvoiceSummary): string =>
      'date' in record ? record.date : record.issueDate;
    return [{ rows: sortByKey<Expense | InvoiceSummary>(records, getDate) }];
  }, [records]);
  const count = records.length;
  return (
    <ListScreen
      title={t('vatReturn.attention.title')}
      subtitle={formatPeriod(period)}
      groups={groups}
      getRowKey={(record) => record.id}
      renderRow={(record) =>
        'date' in record ? <ExpenseRow expense={record} kind={kind} /> : <DraftRow draft={record} />
      }
      listHeader={
        count > 0 ? (
          <Notice
            tone="warning"
            title={t(`vatReturn.attention.${kind}.title`, { count })}
            message={t(`vatReturn.attention.${kind}.hint`)}
          />
        ) : undefined
      }
      emptyState={{
        icon: 'checkmark',
        tone: 'income',
        title: t('vatReturn.attention.doneTitle'),
        message: t('vatReturn.attention.doneMessage'),
        action: { label: t('common.done'), onPress: navigateBack },
      }}
    />
  );
}

function DraftRow({ draft }: { draft: InvoiceSummary }): ReactNode {
  const { t, formatDate } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={draft.customerName} />}
      title={draft.customerName ?? t('common.walkInCustomer')}
      subtitle={formatDate(draft.issueDate)}
      amountFils={draft.totalFils}
      badge={<Badge tone="info" label={t('vatReturn.attention.openDraft')} />}
      onPress={() => router.push(`/invoices/edit?id=${draft.id}`)}
    />
  );
}

interface Fix {
  name: 'addPhoto' | 'addTrn' | 'chooseSupplier';
  path: string;
}

function getFix({ id, supplierId }: Expense, kind: AttentionKind): Fix {
  if (kind === 'noTrn' && supplierId !== null)
    return { name: 'addTrn', path: `/suppliers/edit?id=${supplierId}` };
  const name = kind === 'noTrn' ? 'chooseSupplier' : 'addPhoto';
  return { name, path: `/expenses/edit?id=${id}` };
}

function ExpenseRow({ expense, kind }: { expense: Expense; kind: AttentionKind }): ReactNode {
  const { t, formatDate } = useTranslation();
  const fix = getFix(expense, kind);
  return (
    <ListRow
      leading={<Tile icon={CATEGORY_ICONS[expense.category]} />}
      title={expense.supplierName ?? t(`common.expenseCategory.${expense.category}`)}
      subtitle={formatDate(expense.date)}
      amountFils={calculatePaidFils(expense)}
      badge={<Badge tone="info" label={t(`vatReturn.attention.${fix.name}`)} />}
      onPress={() => router.push(fix.path)}
    />
  );
}
