import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/data/list-row';
import { RowCard } from '@/components/ui/card';
import { Tile } from '@/components/ui/tile';
import { useTranslation } from '@/i18n';
import { useRecords } from '@/sync';

export function ReportLinks({ isVatRegistered }: { isVatRegistered: boolean }): ReactNode {
  const { t } = useTranslation();
  const invoices = useRecords('invoices');
  const vatReturns = useRecords('vatReturns');
  // A business that cancelled its registration still has a last return to file and old ones to read.
  const hasReturns =
    isVatRegistered ||
    vatReturns.length > 0 ||
    invoices.some(({ number, vatRegistered }) => number !== null && vatRegistered);
  return (
    <RowCard>
      {hasReturns && (
        <ListRow
          hasChevron
          leading={<Tile icon="calculator-outline" />}
          title={t('reports.links.vatReturn.title')}
          subtitle={t('reports.links.vatReturn.subtitle')}
          onPress={() => router.push('/vat-returns')}
        />
      )}
      <ListRow
        hasChevron
        leading={<Tile icon="hourglass-outline" />}
        title={t('reports.ageing.title')}
        subtitle={t('reports.ageing.subtitle')}
        onPress={() => router.push('/reports/ageing')}
      />
      <ListRow
        hasChevron
        leading={<Tile icon="folder-open-outline" />}
        title={t('reports.links.accountant.title')}
        subtitle={t('reports.links.accountant.subtitle')}
        onPress={() => router.push('/accountant')}
      />
    </RowCard>
  );
}
