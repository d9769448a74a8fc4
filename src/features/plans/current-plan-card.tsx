import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Entitlement } from '@/api/schema';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n';
import { useToday } from '@/sync';

import { getResetDate, getUsage, type Usage, USAGE_KINDS } from './usage';

const STATUS_TONES = { active: 'income', past_due: 'warning', cancelled: 'danger' } as const;
const LEVEL_COLORS = { normal: 'link', near: 'warning', reached: 'danger' } as const;

export function CurrentPlanCard({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t, formatDate } = useTranslation();
  const today = useToday();
  const { planId, planStatus, effectivePlan } = entitlement;
  return (
    <Card>
      <View className="flex-row items-center gap-3 rounded-t-card bg-header p-4">
        <View className="size-12 items-center justify-center rounded-control bg-header-tint">
          <Icon name="ribbon" size={24} color="on-header" />
        </View>
        <View className="flex-1">
          <Text variant="secondary" color="on-header-muted">
            {t('plans.currentPlan')}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <Text role="heading" variant="title" color="on-header">
              {t(`plans.names.${planId}`)}
            </Text>
            <Badge label={t(`plans.status.${planStatus}`)} tone={STATUS_TONES[planStatus]} />
          </View>
        </View>
      </View>
      <View className="gap-3.5 p-4">
        {USAGE_KINDS.map((kind) => (
          <UsageMeter
            key={kind}
            label={t(`plans.usage.${kind}`)}
            usage={getUsage(entitlement, kind, today)}
          />
        ))}
        {effectivePlan.monthlyInvoiceLimit !== null && (
          <Text variant="caption" color="muted">
            {t('plans.usage.resetDate', { date: formatDate(getResetDate(today), 'dayMonth') })}
          </Text>
        )}
      </View>
    </Card>
  );
}

function UsageMeter({ label, usage }: { label: string; usage: Usage }): ReactNode {
  const { t } = useTranslation();
  const { usedCount, limit, level } = usage;
  const color = LEVEL_COLORS[level];
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Text variant="secondary" className="flex-1">
          {label}
        </Text>
        <Text variant="secondary" weight="semibold" color={level === 'normal' ? 'text' : color}>
          {limit === null ? usedCount : t('plans.usage.ofLimit', { used: usedCount, limit })}
        </Text>
        {limit === null && <Badge label={t('plans.unlimited')} tone="primary" />}
      </View>
      {limit !== null && <ProgressBar ratio={usedCount / limit} label={label} color={color} />}
    </View>
  );
}
