import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/data/list-row';
import { Section } from '@/components/layout/section';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Tile } from '@/components/ui/tile';
import { ReceivableRow, type Receivables } from '@/features/customers';
import { useTranslation } from '@/i18n';

const MAX_ROW_COUNT = 5;

/** "Who owes you": the largest balances. */
export function TopReceivables({ receivables }: { receivables: Receivables }): ReactNode {
  const { t } = useTranslation();
  const rows = [...receivables.byCustomerId.values()].slice(0, MAX_ROW_COUNT);
  return (
    <Section
      title={t('home.whoOwesYou')}
      action={
        rows.length > 0 && (
          <Button
            variant="link"
            label={t('common.seeAll')}
            onPress={() => router.push('/customers?filter=owing')}
          />
        )
      }
    >
      <RowCard>
        {rows.map((receivable) => (
          <ReceivableRow key={receivable.customerId ?? 'walk-in'} receivable={receivable} />
        ))}
        {rows.length === 0 && (
          <ListRow
            leading={<Tile icon="checkmark-done" tone="income" />}
            title={t('home.nobodyOwes.title')}
            subtitle={t('home.nobodyOwes.message')}
          />
        )}
      </RowCard>
    </Section>
  );
}
