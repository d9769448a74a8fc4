import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BillingPeriod, Plan, PlanId } from '@/api/schema';
import { Section } from '@/components/layout/section';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Money } from '@/components/ui/money';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatMoney } from '@/domain/money';
import { useTranslation } from '@/i18n';

import { calculateAnnualSavingFils, getPriceFils, type Offer } from './offers';

const PERIODS: BillingPeriod[] = ['monthly', 'annual'];

interface OfferPickerProps {
  plans: Plan[];
  currentPlanId: PlanId;
  offer: Offer;
  onChange(offer: Offer): void;
}

export function OfferPicker({
  plans,
  currentPlanId,
  offer,
  onChange,
}: OfferPickerProps): ReactNode {
  const { t } = useTranslation();
  const offeredPlans = plans.filter(({ id }) => id !== 'free' || currentPlanId !== 'free');
  return (
    <Section title={t('plans.choose')}>
      <SegmentedControl
        label={t('plans.period.label')}
        options={PERIODS.map((value) => ({ value, label: t(`plans.period.${value}`) }))}
        value={offer.period}
        onChange={(period) => onChange({ ...offer, period })}
      />
      <View role="radiogroup" aria-label={t('plans.choose')} className="gap-3">
        {offeredPlans.map((plan) => (
          <OfferCard
            key={plan.id}
            offer={{ ...offer, plan }}
            isCurrent={plan.id === currentPlanId}
            isSelected={plan.id === offer.plan.id}
            onPress={() => onChange({ ...offer, plan })}
          />
        ))}
      </View>
    </Section>
  );
}

interface OfferCardProps {
  offer: Offer;
  isCurrent: boolean;
  isSelected: boolean;
  onPress(): void;
}

function OfferCard({ offer, isCurrent, isSelected, onPress }: OfferCardProps): ReactNode {
  const { t } = useTranslation();
  const { plan, period } = offer;
  const savingFils = period === 'annual' ? calculateAnnualSavingFils(plan) : 0;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'flex-row gap-3 rounded-card border-2 bg-card p-3.5',
        isSelected ? 'border-primary' : 'border-border',
      )}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'muted'}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="header">{t(`plans.names.${plan.id}`)}</Text>
          <Money fils={getPriceFils(offer)} variant="header" />
        </View>
        <View className="flex-row gap-2">
          <Text variant="secondary" color="muted" className="flex-1">
            {t(`plans.taglines.${plan.id}`, { limit: plan.monthlyInvoiceLimit ?? '' })}
          </Text>
          <Text variant="secondary" color="muted">
            {t(`plans.perPeriod.${period}`)}
          </Text>
        </View>
        {(isCurrent || savingFils > 0) && (
          <View className="mt-1.5 flex-row flex-wrap gap-2">
            {isCurrent && <Badge label={t('plans.currentPlan')} tone="primary" />}
            {savingFils > 0 && (
              <Badge label={t('plans.saving', { amount: formatMoney(savingFils) })} tone="income" />
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
}
