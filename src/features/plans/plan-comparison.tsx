import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Plan, PlanId } from '@/api/schema';
import { Section } from '@/components/layout/section';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n';

import { getLimit, isUsageKind, LIMIT_KINDS, type LimitKind } from './usage';

const COMMON_BENEFITS = ['designs', 'receipts', 'reports', 'archive'] as const;

interface PlanComparisonProps {
  plans: Plan[];
  selectedPlanId: PlanId;
}

export function PlanComparison({ plans, selectedPlanId }: PlanComparisonProps): ReactNode {
  const { t } = useTranslation();
  const getCellClassName = ({ id }: Plan) =>
    clsx(
      'min-h-11 flex-[3] items-center justify-center',
      id === selectedPlanId ? 'bg-tint' : 'bg-transparent',
    );
  return (
    <Section title={t('plans.comparison.title')}>
      <Card className="overflow-hidden">
        <View className="flex-row">
          <View className="flex-[4]" />
          {plans.map((plan) => (
            <View key={plan.id} className={getCellClassName(plan)}>
              <Text variant="caption" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
                {t(`plans.names.${plan.id}`)}
              </Text>
            </View>
          ))}
        </View>
        {LIMIT_KINDS.map((kind) => (
          <View key={kind} className="flex-row border-t border-border">
            <View className="flex-[4] justify-center">
              <Text variant="secondary" className="py-2 ps-4">
                {t(`plans.comparison.${kind}`)}
              </Text>
            </View>
            {plans.map((plan) => (
              <ComparisonCell
                key={plan.id}
                plan={plan}
                kind={kind}
                className={getCellClassName(plan)}
              />
            ))}
          </View>
        ))}
      </Card>
    </Section>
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
