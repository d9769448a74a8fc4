import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/data/list-row';
import { PeriodPicker } from '@/components/form/period-picker';
import type { PeriodSelection } from '@/components/form/period-selection';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Tile } from '@/components/ui/tile';
import { usePlanFeature } from '@/features/plans';
import { useTranslation } from '@/i18n';
import { useBusiness, useCommands, useRefresh, useSyncStatus } from '@/sync';

import { ExportContents } from './export-contents';
import type { ExportRequest } from './export-request';
import { ExportSheet } from './export-sheet';
import { useFinancialYears } from './use-financial-years';
import { JANUARY, useStartMonth } from './use-start-month';

/** Starts as a financial year, which is a custom range unless it starts in January. */
function usePeriodSelection(): [PeriodSelection, (selection: PeriodSelection) => void] {
  const [startMonth] = useStartMonth();
  const { years, defaultIndex } = useFinancialYears(startMonth);
  const [chosenSelection, setChosenSelection] = useState<PeriodSelection>();
  const kind = startMonth === JANUARY ? 'year' : 'custom';
  return [chosenSelection ?? { kind, period: years[defaultIndex]! }, setChosenSelection];
}

export function AccountantScreen(): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  const { refresh } = useRefresh();
  const { isOnline } = useSyncStatus();
  const unsyncedCount = useCommands().length;
  const { isIncluded, openPlan } = usePlanFeature('csvExport');
  const [isAllTime, setIsAllTime] = useState(false);
  const [selection, setSelection] = usePeriodSelection();
  const [request, setRequest] = useState<ExportRequest | null>(null);
  const period = isAllTime ? null : selection.period;
  return (
    <Screen
      title={t('accountant.title')}
      onRefresh={refresh}
      footer={
        isIncluded ? (
          <Button
            icon="download-outline"
            label={t('accountant.export')}
            onPress={() => setRequest({ kind: 'accountant', period })}
          />
        ) : (
          <Button icon="lock-closed-outline" label={t('accountant.upgrade')} onPress={openPlan} />
        )
      }
    >
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('accountant.offline')} />
      )}
      {unsyncedCount > 0 && (
        <Notice icon="sync-outline" message={t('accountant.unsynced', { count: unsyncedCount })} />
      )}
      <SegmentedControl
        label={t('accountant.scope.label')}
        options={[
          { value: false, label: t('accountant.scope.period') },
          { value: true, label: t('accountant.scope.allTime') },
        ]}
        value={isAllTime}
        onChange={setIsAllTime}
      />
      {!isAllTime && (
        <PeriodPicker
          value={selection}
          vatCycle={business?.vatCycle}
          isVatRegistered={business?.vatRegistered}
          onChange={setSelection}
        />
      )}
      <Section
        title={t('accountant.contents.title')}
        action={!isIncluded && <Badge tone="vat" label={t('plans.names.pro')} />}
      >
        <ExportContents period={period} />
      </Section>
      <RowCard>
        <ListRow
          hasChevron
          leading={<Tile icon="calendar-outline" />}
          title={t('accountant.year.title')}
          subtitle={t('accountant.year.subtitle')}
          onPress={() => router.push('/accountant/year-summary')}
        />
        <ListRow
          hasChevron
          leading={<Tile icon="archive-outline" />}
          title={t('accountant.archive.title')}
          subtitle={t('accountant.archive.subtitle')}
          onPress={() => setRequest({ kind: 'archive' })}
        />
      </RowCard>
      {request && <ExportSheet request={request} onClose={() => setRequest(null)} />}
    </Screen>
  );
}
