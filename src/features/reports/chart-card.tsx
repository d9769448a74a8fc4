import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/data/empty-state';
import { ListRow } from '@/components/data/list-row';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatAmount } from '@/domain/money';
import { useTranslation } from '@/i18n';
import type { ColorName } from '@/theme/tokens';

import { type ChartPoint, groupChartPoints } from './chart-points';
import { ColorDot } from './color-dot';
import { getDrillDownPath } from './drill-down';
import { PeriodChart, SERIES_COLORS } from './period-chart';

interface ChartCardProps {
  months: ChartPoint[];
  firstName: string;
  secondName: string;
  /** The figure that is the first amount less the second. */
  netFigure: 'profit' | 'net_payable';
}

/** A report's chart, with the exact amounts of each period on request. */
export function ChartCard({ months, firstName, secondName, netFigure }: ChartCardProps): ReactNode {
  const { t, joinParts, formatPeriod } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { unit, points } = groupChartPoints(months);
  const activePoints = points.filter((point) => point.firstFils !== 0 || point.secondFils !== 0);
  if (activePoints.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="bar-chart"
          title={t('reports.empty.title')}
          message={t('reports.empty.message')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-3 px-4 pt-4">
        <Text role="heading" weight="semibold" className="grow">
          {t(unit === 'year' ? 'reports.chart.byYear' : 'reports.chart.byMonth')}
        </Text>
        <LegendEntry name={firstName} color={SERIES_COLORS.first} />
        <LegendEntry name={secondName} color={SERIES_COLORS.second} />
      </View>
      <PeriodChart unit={unit} points={points} firstName={firstName} secondName={secondName} />
      {isExpanded &&
        activePoints.map((point) => (
          <View key={point.startDate}>
            <Divider className="mx-4" />
            <ListRow
              title={formatPeriod(point)}
              subtitle={joinParts(
                `${firstName} ${formatAmount(point.firstFils)}`,
                `${secondName} ${formatAmount(point.secondFils)}`,
              )}
              amountFils={point.firstFils - point.secondFils}
              onPress={() => router.push(getDrillDownPath(netFigure, point))}
            />
          </View>
        ))}
      <Divider className="mx-4" />
      <Button
        variant="link"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={t(isExpanded ? 'reports.chart.hideFigures' : 'reports.chart.showFigures')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Card>
  );
}

function LegendEntry({ name, color }: { name: string; color: ColorName }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <ColorDot color={color} />
      <Text variant="caption" color="muted">
        {name}
      </Text>
    </View>
  );
}
