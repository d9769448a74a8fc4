import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ProfitTotals, VatDue } from '@/api/schema';
import { ListRow } from '@/components/data/list-row';
import { ListSkeleton, Skeleton } from '@/components/data/skeleton';
import { Card } from '@/components/ui/card';
import { Money } from '@/components/ui/money';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { Touchable } from '@/components/ui/touchable';
import { getMonthKey } from '@/domain/dates';
import { DataAgeNotice } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { describeError } from '@/i18n/describe-error';
import { useBusiness } from '@/sync';
import { PAGE_PADDING } from '@/theme/tokens';

import { getDrillDownPath } from './drill-down';
import { useDashboard } from './use-reports';

const TILE_GAP = 12;
/** The start and end padding together. */
const TILE_PADDING = 24;
/** From AED 1,000,000, an amount would be too small to read in half the screen's width. */
const MIN_STACKED_FILS = 100_000_000;
const TILE_FIGURES = ['sales', 'expenses'] as const;

/** Home's sales and expenses of this month, and the VAT of the current VAT period. */
export function DashboardFigures(): ReactNode {
  const { t } = useTranslation();
  const query = useDashboard();
  const isVatRegistered = useBusiness()?.vatRegistered ?? false;
  const rowWidth = useWindowDimensions().width - 2 * PAGE_PADDING;
  const { data, error } = query;
  if (!data && error) {
    return (
      <Notice
        title={t('reports.dashboard.loadFailed')}
        message={describeError(error, t)}
        actions={[{ label: t('common.retry'), onPress: query.refetch }]}
      />
    );
  }
  const isStacked = TILE_FIGURES.some(
    (figure) => Math.abs(data?.month[`${figure}Fils`] ?? 0) >= MIN_STACKED_FILS,
  );
  const tileWidth = isStacked ? rowWidth : (rowWidth - TILE_GAP) / 2;
  return (
    <View className="gap-3">
      <DataAgeNotice isCompact query={query} />
      <View className={isStacked ? 'flex-col' : 'flex-row'} style={{ gap: TILE_GAP }}>
        {TILE_FIGURES.map((figure) => (
          <MonthTile
            key={figure}
            figure={figure}
            month={data?.month}
            isVatRegistered={isVatRegistered}
            width={tileWidth}
          />
        ))}
      </View>
      {isVatRegistered && !data && <ListSkeleton rowCount={1} />}
      {isVatRegistered && data?.vat && <VatDueCard vat={data.vat} />}
    </View>
  );
}

interface MonthTileProps {
  figure: (typeof TILE_FIGURES)[number];
  /** Undefined while loading. */
  month: ProfitTotals | undefined;
  isVatRegistered: boolean;
  width: number;
}

function MonthTile({ figure, month, isVatRegistered, width }: MonthTileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="grow">
      <Touchable
        disabled={!month}
        onPress={() => month && router.push(getDrillDownPath(figure, month))}
        className="grow items-start justify-between gap-0.5 py-3 pe-2 ps-4"
        style={{ width }}
      >
        <Text variant="secondary" color="muted">
          {t(`reports.dashboard.${figure}`)}
        </Text>
        <View className="items-start">
          {month ? (
            <Money variant="header" fils={month[`${figure}Fils`]} maxWidth={width - TILE_PADDING} />
          ) : (
            <Skeleton className="my-1 h-[18px] w-24" />
          )}
          {isVatRegistered && (
            <Text variant="caption" color="muted">
              {t('reports.dashboard.excludesVat')}
            </Text>
          )}
        </View>
      </Touchable>
    </Card>
  );
}

function VatDueCard({ vat }: { vat: VatDue }): ReactNode {
  const { t, joinParts, formatDate } = useTranslation();
  const { startDate, endDate, netPayableFils, filingDueDate } = vat;
  const length = getMonthKey(startDate) === getMonthKey(endDate) ? 'month' : 'quarter';
  const isRefundable = netPayableFils < 0;
  return (
    <Card className="py-1">
      <ListRow
        leading={<Tile text="5%" tone="vat" />}
        title={t(`reports.dashboard.${isRefundable ? 'vatRefundable' : 'vatDue'}.${length}`)}
        subtitle={joinParts(
          length === 'quarter' &&
            `${formatDate(startDate, 'month')} – ${formatDate(endDate, 'month')}`,
          t('reports.fileBy', { date: formatDate(filingDueDate, 'dayMonth') }),
        )}
        amountFils={Math.abs(netPayableFils)}
        amountColor={isRefundable ? 'income' : undefined}
        onPress={() => router.push(getDrillDownPath('net_payable', vat))}
      />
    </Card>
  );
}
