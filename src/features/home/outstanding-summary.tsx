import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Money } from '@/components/ui/money';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CURRENCY_CODE, formatMoney } from '@/domain/money';
import type { Receivables } from '@/features/customers';
import { useTranslation } from '@/i18n';
import { PAGE_PADDING } from '@/theme/tokens';

const CURRENCY_WIDTH = 56;

export function OutstandingSummary({ receivables }: { receivables: Receivables }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { outstandingFils } = receivables;
  return (
    <View className="items-start gap-1.5 bg-header px-4 pb-4 pt-1">
      <Touchable
        aria-label={`${t('home.outstanding')}, ${formatMoney(outstandingFils)}`}
        onPress={() => router.navigate('/invoices?status=unpaid')}
        className="items-start"
      >
        <Text variant="secondary" color="on-header-muted">
          {t('home.outstanding')}
        </Text>
        <View className="flex-row items-baseline gap-2" style={{ direction: 'ltr' }}>
          <Text variant="header" weight="medium" color="on-header-muted">
            {CURRENCY_CODE}
          </Text>
          <Money
            variant="figure"
            color="on-header"
            hasCurrency={false}
            fils={outstandingFils}
            maxWidth={width - 2 * PAGE_PADDING - CURRENCY_WIDTH}
          />
        </View>
      </Touchable>
      <OverduePill receivables={receivables} />
    </View>
  );
}

function OverduePill({ receivables }: { receivables: Receivables }): ReactNode {
  const { t } = useTranslation();
  const { overdueCount, overdueFils } = receivables;
  const hasOverdue = overdueCount > 0;
  const color = hasOverdue ? 'on-header-danger' : 'on-header-muted';
  const label = hasOverdue
    ? t('home.overdue', { count: overdueCount, amount: formatMoney(overdueFils) })
    : t('home.nothingOverdue');
  return (
    <Touchable
      aria-label={label}
      disabled={!hasOverdue}
      hitSlop={8}
      onPress={() => router.navigate('/invoices?status=overdue')}
      className="max-w-full flex-row items-center gap-1.5 rounded-card bg-header-tint py-1 pe-3 ps-2.5"
    >
      <Icon name={hasOverdue ? 'alert-circle' : 'checkmark-circle'} size={16} color={color} />
      <Text variant="secondary" weight="medium" color={color} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
