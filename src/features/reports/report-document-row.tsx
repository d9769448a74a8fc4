import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { ReportDocument } from '@/api/schema';
import { ListRow, type ListRowProps } from '@/components/data/list-row';
import { Tile } from '@/components/ui/tile';
import { CATEGORY_ICONS } from '@/features/expenses';
import { useTranslation } from '@/i18n';

const DOCUMENT_TYPES = {
  invoice: { icon: 'document-text-outline', tone: 'income', path: '/invoices/' },
  credit_note: { icon: 'arrow-undo-outline', tone: 'warning', path: '/credit-notes/' },
  expense: { icon: 'wallet-outline', tone: 'primary', path: '/expenses/edit?id=' },
} as const;

interface ReportDocumentRowProps extends Partial<ListRowProps> {
  document: ReportDocument;
}

/** A document with its share of a figure. A tap opens the document. */
export function ReportDocumentRow({ document, ...rowProps }: ReportDocumentRowProps): ReactNode {
  const { t, joinParts, formatDate } = useTranslation();
  const { type, id, number, date, partyName, category, amountFils } = document;
  const { icon, tone, path } = DOCUMENT_TYPES[type];
  const categoryName = category && t(`common.expenseCategory.${category}`);
  return (
    <ListRow
      leading={<Tile icon={category ? CATEGORY_ICONS[category] : icon} tone={tone} />}
      title={partyName ?? categoryName ?? t('common.walkInCustomer')}
      subtitle={joinParts(partyName && categoryName, number, formatDate(date))}
      amountFils={amountFils}
      onPress={() => router.push(`${path}${id}`)}
      {...rowProps}
    />
  );
}
