import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/data/empty-state';
import { useRefreshControl } from '@/components/layout/refresh-control';
import { useReceivables } from '@/features/customers';
import { PastDueNotice, UsageNotice } from '@/features/plans';
import { DashboardFigures } from '@/features/reports';
import { SyncBanner } from '@/features/sync-status';
import { VatReturnReminder } from '@/features/vat-returns';
import { useTranslation } from '@/i18n';
import { useBusiness, useRecords, useRefresh } from '@/sync';

import { BusinessBar } from './business-bar';
import { OutstandingSummary } from './outstanding-summary';
import { QuickActions } from './quick-actions';
import { TopReceivables } from './top-receivables';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  const receivables = useReceivables();
  const hasInvoices = useRecords('invoices').length > 0;
  const hasExpenses = useRecords('expenses').length > 0;
  const refreshControl = useRefreshControl(useRefresh().refresh, 'on-header');
  if (!business) return null;
  return (
    <View className="flex-1 bg-background">
      {/* Shows behind the content while it is pulled down. */}
      <View className="absolute inset-x-0 top-0 h-1/2 bg-header" />
      <BusinessBar business={business} />
      <ScrollView refreshControl={refreshControl} contentContainerClassName="grow">
        <View className="grow bg-background">
          <OutstandingSummary receivables={receivables} />
          <QuickActions />
          <View className="gap-3 px-4 pb-6 pt-3">
            <SyncBanner />
            <VatReturnReminder />
            {(hasInvoices || hasExpenses) && <DashboardFigures />}
            <PastDueNotice />
            <UsageNotice kind="invoices" />
            {hasInvoices ? (
              <TopReceivables receivables={receivables} />
            ) : (
              <EmptyState
                icon="add"
                title={t('home.empty.title')}
                message={t('home.empty.message')}
                action={{
                  label: t('home.empty.action'),
                  onPress: () => router.push('/invoices/edit'),
                }}
              />
            )}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
