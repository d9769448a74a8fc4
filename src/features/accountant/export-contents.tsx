import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/data/list-row';
import { Skeleton } from '@/components/data/skeleton';
import { RowCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import type { Period } from '@/domain/periods';
import { useTranslation } from '@/i18n';
import { useServerQuery } from '@/sync';

import { fetchExportSummary } from './export-request';

const COUNTS = [
  { name: 'invoices', field: 'invoiceCount' },
  { name: 'receipts', field: 'receiptCount' },
  { name: 'creditNotes', field: 'creditNoteCount' },
  { name: 'expenses', field: 'expenseCount' },
] as const;

/** What the accountant's ZIP holds for `period`. The counts are a dash when they cannot load. */
export function ExportContents({ period }: { period: Period | null }): ReactNode {
  const { t } = useTranslation();
  const { data: summary, isLoading } = useServerQuery(['exportSummary', period], (api) =>
    fetchExportSummary(api, { kind: 'accountant', period }),
  );
  return (
    <RowCard>
      <View className="flex-row flex-wrap gap-y-3 p-4">
        {COUNTS.map(({ name, field }) => (
          <View accessible key={name} className="w-1/2 items-start pe-2">
            <Text variant="secondary" color="muted">
              {t(`accountant.contents.${name}`)}
            </Text>
            {isLoading ? (
              <Skeleton className="my-[3px] h-5 w-12" />
            ) : (
              <Text variant="header">{summary?.[field].toLocaleString('en-US') ?? '–'}</Text>
            )}
          </View>
        ))}
      </View>
      <ListRow
        leading={<Tile icon="grid-outline" tone="income" />}
        title={t('accountant.contents.workbook')}
        subtitle={t('accountant.contents.workbookDetail')}
      />
      <ListRow
        leading={<Tile icon="images-outline" tone="info" />}
        title={t('accountant.contents.photos')}
        subtitle={
          summary
            ? t('accountant.contents.photoCount', { count: summary.imageCount })
            : t('accountant.contents.photosDetail')
        }
      />
    </RowCard>
  );
}
