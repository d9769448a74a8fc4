import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/data/list-row';
import { RowCard } from '@/components/ui/card';
import { Tile } from '@/components/ui/tile';
import { useTranslation } from '@/i18n';

export function ReportLinks({ isVatRegistered }: { isVatRegistered: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowCard>
      {isVatRegistered && (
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
