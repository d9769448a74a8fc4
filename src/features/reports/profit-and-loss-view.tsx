import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ProfitAndLoss } from '@/api/schema';
import { DetailRow } from '@/components/data/detail-row';
import { FigureCard } from '@/components/data/figure-card';
import { Badge } from '@/components/ui/badge';
import { Card, Divider } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n';

import { ChartCard } from './chart-card';
import { getProfitPoints } from './chart-points';
import { getDrillDownPath } from './drill-down';
import { ExcludedVatNote } from './excluded-vat-note';
import { describeFigure, formatShare } from './figure-text';
import { ShareRow } from './share-row';

export function ProfitAndLossView({ report }: { report: ProfitAndLoss }): ReactNode {
  const { t } = useTranslation();
  const { salesFils, expensesFils, profitFils } = report;
  const { labelKey, fils } = describeFigure('profit', profitFils);
  return (
    <>
      <FigureCard
        label={t(labelKey)}
        amountFils={fils}
        color={profitFils < 0 ? 'danger' : 'income'}
        badge={
          profitFils > 0 && (
            <Badge
              tone="income"
              label={t('reports.margin', { percent: formatShare(profitFils, salesFils) })}
            />
          )
        }
        onPress={() => router.push(getDrillDownPath('profit', report))}
      >
        <View className="-mb-2">
          <Divider className="my-1" />
          <DetailRow
            label={t('reports.figures.sales')}
            amountFils={salesFils}
            onPress={() => router.push(getDrillDownPath('sales', report))}
          />
          <DetailRow
            label={t('reports.figures.expenses')}
            amountFils={-expensesFils}
            onPress={() => router.push(getDrillDownPath('expenses', report))}
          />
        </View>
        <ExcludedVatNote />
      </FigureCard>
      <ChartCard
        months={getProfitPoints(report)}
        firstName={t('reports.figures.sales')}
        secondName={t('reports.figures.expenses')}
        netFigure="profit"
      />
      {expensesFils > 0 && <CategoryCard report={report} />}
    </>
  );
}

function CategoryCard({ report }: { report: ProfitAndLoss }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="px-4 pb-2 pt-4">
      <Text role="heading" weight="semibold" className="mb-1">
        {t('reports.byCategory')}
      </Text>
      {report.expensesByCategory.map(({ category, amountFils }) => (
        <ShareRow
          key={category}
          label={t(`common.expenseCategory.${category}`)}
          caption={formatShare(amountFils, report.expensesFils)}
          amountFils={amountFils}
          totalFils={report.expensesFils}
          color="expense"
          onPress={() => router.push(getDrillDownPath('expenses', report, category))}
        />
      ))}
    </Card>
  );
}
