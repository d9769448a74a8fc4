import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { QuickAction } from '@/components/ui/quick-action';
import { useTranslation } from '@/i18n';

/** The card overlaps the lower edge of the navy header. */
export function QuickActions(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="px-4">
      <View className="absolute inset-x-0 -top-px h-10 bg-header" />
      <Card className="flex-row px-1 py-3.5">
        <QuickAction
          isPrimary
          icon="add"
          label={t('home.newInvoice')}
          onPress={() => router.push('/invoices/edit')}
        />
        <QuickAction
          icon="cash-outline"
          label={t('home.recordPayment')}
          onPress={() => router.push('/payments/edit')}
        />
        <QuickAction
          icon="camera-outline"
          label={t('home.addExpense')}
          onPress={() => router.push('/expenses/edit')}
        />
      </Card>
    </View>
  );
}
