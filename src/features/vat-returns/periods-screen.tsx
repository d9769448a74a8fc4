import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { VatPeriod } from '@/api/schema';
import { EmptyState } from '@/components/data/empty-state';
import { ListRow } from '@/components/data/list-row';
import { ListSkeleton } from '@/components/data/skeleton';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Button } from '@/components/ui/button';
import { Card, RowCard } from '@/components/ui/card';
import { Tile } from '@/components/ui/tile';
import { ServerData, SyncBadge } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { type RecordView, useBusiness, useRefresh } from '@/sync';

import { CycleQuestionScreen, CycleSheet } from './cycle-choice';
import { openReturn } from './navigation';
import { PeriodRow } from './period-row';
import { findOldestUnfiled } from './periods';
import { useVatPeriods } from './queries';

export function VatPeriodsScreen(): ReactNode {
  const { t, formatPeriod } = useTranslation();
  const business = useBusiness();
  const query = useVatPeriods();
  const { refresh } = useRefresh();
  if (!business) return null;
  if (business.vatRegistered && business.vatCycle === null)
    return <CycleQuestionScreen business={business} />;

  const nextPeriod = findOldestUnfiled(query.data ?? []);
  // A business that cancelled its registration keeps the returns from before.
  const hasReturns = business.vatRegistered || Boolean(query.data?.length);
  return (
    <Screen
      title={t('vatReturn.listTitle')}
      onRefresh={refresh}
      footer={
        nextPeriod && (
          <Button
            label={t('vatReturn.review', { period: formatPeriod(nextPeriod) })}
            onPress={() => openReturn(nextPeriod)}
          />
        )
      }
    >
      {hasReturns ? (
        <>
          <CycleRow business={business} />
          <ServerData query={query} skeleton={<ListSkeleton rowCount={4} />}>
            {(periods) => <PeriodSections periods={periods} />}
          </ServerData>
        </>
      ) : (
        <EmptyState
          icon="checkmark"
          title={t('vatReturn.notRegistered.title')}
          message={t('vatReturn.notRegistered.message')}
          action={{
            label: t('vatReturn.notRegistered.action'),
            onPress: () => router.push('/settings/business/edit'),
          }}
        />
      )}
    </Screen>
  );
}

function CycleRow({ business }: { business: RecordView<'business'> }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card>
      <ListRow
        hasChevron
        leading={<Tile icon="calendar-outline" tone="vat" />}
        title={t('vatReturn.cycle.title')}
        subtitle={t(`common.vatCycle.${business.vatCycle ?? 'quarterly_january'}`)}
        badge={business.sync && <SyncBadge sync={business.sync} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CycleSheet business={business} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

function PeriodSections({ periods }: { periods: VatPeriod[] }): ReactNode {
  const { t } = useTranslation();
  const sections = [
    {
      title: t('vatReturn.unfiledPeriods'),
      rows: periods.filter((period) => period.status !== 'filed'),
    },
    {
      title: t('vatReturn.filedPeriods'),
      rows: periods.filter((period) => period.status === 'filed').reverse(),
    },
  ];
  return sections
    .filter(({ rows }) => rows.length > 0)
    .map(({ title, rows }) => (
      <Section key={title} title={title}>
        <RowCard>
          {rows.map((period) => (
            <PeriodRow key={period.startDate} period={period} />
          ))}
        </RowCard>
      </Section>
    ));
}
