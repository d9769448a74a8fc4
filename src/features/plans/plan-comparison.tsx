import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Plan, PlanId } from '@/api/schema';
import { Section } from '@/components/layout/section';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n';

import { getLimit, isUsageKind, LIMIT_KINDS, type LimitKind } from './usage';

const COMMON_BENEFITS = ['designs', 'receipts', 'reports', 'archive'] as const;
/** Below this width, in points at normal text size, each label goes above its cells. */
const LABEL_COLUMN_MIN_WIDTH = 300;

interface PlanComparisonProps {
  plans: Plan[];
  selectedPlanId: PlanId;
}

export function PlanComparison({ plans, selectedPlanId }: PlanComparisonProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasLabelColumn = width / fontScale >= LABEL_COLUMN_MIN_WIDTH;
  const getCellClassName = ({ id }: Plan) =>
    clsx(
      'min-h-11 flex-[3] items-center justify-center',
      id === selectedPlanId ? 'bg-tint' : 'bg-transparent',
    );
  return (
    <Section title={t('plans.comparison.title')}>
      <Card className="overflow-hidden">
        <View className="flex-row">
          {hasLabelColumn && <View className="flex-[4]" />}
          {plans.map((plan) => (
            <View key={plan.id} className={getCellClassName(plan)}>
              <Text variant="caption" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
                {t(`plans.names.${plan.id}`)}
              </Text>
            </View>
          ))}
        </View>
        {LIMIT_KINDS.map((kind) => (
          <ComparisonRow
            key={kind}
            label={t(`plans.comparison.${kind}`)}
            hasLabelColumn={hasLabelColumn}
          >
            {plans.map((plan) => (
              <ComparisonCell
                key={plan.id}
                plan={plan}
                kind={kind}
                className={getCellClassName(plan)}
              />
            ))}
          </ComparisonRow>
        ))}
      </Card>
    </Section>
  );
}

interface ComparisonRowProps {
  label: string;
  hasLabelColumn: boolean;
  children: ReactNode;
}

function ComparisonRow({ label, hasLabelColumn, children }: ComparisonRowProps): ReactNode {
  const labelText = (
    <Text variant="secondary" className="py-2 ps-4">
      {label}
    </Text>
  );
  return (
    <View className="border-t border-border">
      {!hasLabelColumn && labelText}
      <View className="flex-row">
        {hasLabelColumn && <View className="flex-[4] justify-center">{labelText}</View>}
        {children}
      </View>
    </View>
  );
}

interface ComparisonCellProps {
  plan: Plan;
  kind: LimitKind;
  className: string;
}

function ComparisonCell({ plan, kind, className }: ComparisonCellProps): ReactNode {
  const { t } = useTranslation();
  let value: string;
  let content: ReactNode;
  if (isUsageKind(kind)) {
    const limit = getLimit(plan, kind);
    value = limit === null ? t('plans.unlimited') : String(limit);
    content =
      limit === null ? (
        <Icon name="infinite" color="primary" />
      ) : (
        <Text weight="medium">{value}</Text>
      );
  } else {
    const isIncluded = plan.features.includes(kind);
    value = t(isIncluded ? 'plans.included' : 'plans.notIncluded');
    content = (
      <Icon name={isIncluded ? 'checkmark' : 'remove'} color={isIncluded ? 'income' : 'muted'} />
    );
  }
  const label = t('plans.comparison.cell', { plan: t(`plans.names.${plan.id}`), value });
  return (
    <View accessible aria-label={label} className={className}>
      {content}
    </View>
  );
}

export function CommonBenefits(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('plans.everyPlan.title')}>
      <Card className="gap-3 p-4">
        {COMMON_BENEFITS.map((benefit) => (
          <View key={benefit} className="flex-row gap-2.5">
            <Icon name="checkmark-circle" size={20} color="income" />
            <Text variant="secondary" className="flex-1">
              {t(`plans.everyPlan.${benefit}`)}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
