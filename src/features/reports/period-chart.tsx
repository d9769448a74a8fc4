import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { formatMoney } from '@/domain/money';
import { useTranslation } from '@/i18n';
import { getFontFamily } from '@/theme/fonts';
import { PAGE_PADDING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { calculateDomain, type ChartPoints, formatCompactAmount } from './chart-points';

export const SERIES_COLORS = { first: 'income', second: 'expense' } as const;

const CHART_HEIGHT = 196;
/** Narrower pairs of bars have no room for their values. */
const MIN_LABELLED_POINT_WIDTH = 88;

interface PeriodChartProps extends ChartPoints {
  firstName: string;
  secondName: string;
}

/** Pairs of bars across a full-width card. Time runs left to right in both languages. */
export function PeriodChart({ unit, points, firstName, secondName }: PeriodChartProps): ReactNode {
  const { t, isRtl, formatDate, formatPeriod } = useTranslation();
  const colors = useColors();
  const width = useWindowDimensions().width - 2 * PAGE_PADDING;
  const isSparse = width / points.length >= MIN_LABELLED_POINT_WIDTH;
  const summaryEntries = points.map((point) =>
    t('reports.chart.summaryEntry', {
      period: formatPeriod(point),
      firstName,
      firstAmount: formatMoney(point.firstFils),
      secondName,
      secondAmount: formatMoney(point.secondFils),
    }),
  );
  return (
    <View style={{ direction: 'ltr' }}>
      <BarChart
        accessibilityLabel={summaryEntries.join(' ')}
        width={width}
        height={CHART_HEIGHT}
        data={points.map((point) => ({ ...point }))}
        xKey="startDate"
        series={[
          { yKey: 'firstFils', color: colors[SERIES_COLORS.first] },
          { yKey: 'secondFils', color: colors[SERIES_COLORS.second] },
        ]}
        yDomain={calculateDomain(points)}
        yTickCount={4}
        legend={false}
        barRadius={isSparse ? 5 : 2}
        barWidthRatio={points.length === 1 ? 0.45 : 0.8}
        barGapRatio={0.06}
        showHorizontalGridLines={!isSparse}
        showValuesOnTopOfBars={isSparse}
        formatYLabel={formatCompactAmount}
        formatXLabel={(date) =>
          unit === 'year' ? String(date).slice(0, 4) : formatDate(String(date), 'month')
        }
        theme={{
          background: colors.card,
          plotBackground: colors.card,
          grid: colors.border,
          mutedText: colors.muted,
          typography: { fontFamily: getFontFamily('regular', '', isRtl), axisLabelSize: 11 },
        }}
      />
    </View>
  );
}
