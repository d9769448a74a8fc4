import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Invoice } from '@/api/schema';
import { DetailRow } from '@/components/data/detail-row';
import { ListRow } from '@/components/data/list-row';
import { Section } from '@/components/layout/section';
import { RowCard } from '@/components/ui/card';
import { Avatar } from '@/components/ui/tile';
import { getToday } from '@/domain/dates';
import { useTranslation } from '@/i18n';
import { useRecord } from '@/sync';

/** The link to the customer, and the invoice's dates. */
export function InvoiceFacts({ invoice }: { invoice: Invoice }): ReactNode {
  const { t, formatDate } = useTranslation();
  const customer = useRecord('customers', invoice.customerId);
  const { firstSharedAt } = invoice;
  return (
    <Section title={t('invoices.details.title')}>
      <RowCard>
        {customer && (
          <ListRow
            hasChevron
            leading={<Avatar name={customer.name} />}
            title={customer.name}
            subtitle={t('invoices.details.customer')}
            onPress={() => router.push(`/customers/${customer.id}`)}
          />
        )}
        <View className="px-4 py-2">
          {(['issueDate', 'supplyDate', 'dueDate'] as const).map((field) => (
            <DetailRow
              key={field}
              label={t(`invoices.details.${field}`)}
              value={formatDate(invoice[field])}
            />
          ))}
          {invoice.issuedAt !== null && (
            <DetailRow
              label={t('invoices.details.firstShared')}
              value={
                firstSharedAt
                  ? formatDate(getToday(new Date(firstSharedAt)))
                  : t('invoices.details.notShared')
              }
            />
          )}
        </View>
      </RowCard>
    </Section>
  );
}
