import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { GroupedList } from '@/components/data/grouped-list';
import { Header } from '@/components/layout/header';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { ScreenFooter } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { calculateBalance } from '@/domain/invoice-status';
import { sortNewestFirst } from '@/domain/sorting';
import { InvoiceRow } from '@/features/invoices';
import { RejectedNotice, SyncBanner } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { PAGE_PADDING } from '@/theme/tokens';
import { type RecordView, useOutbox, useRecord, useRecords, useRefresh } from '@/sync';

import { CustomerDetails } from './customer-details';
import { createCustomerSave } from './customer-form';
import { CustomerMenu } from './customer-menu';
import { CustomerSummary } from './customer-summary';
import { useReceivables } from './use-receivables';

export function CustomerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const customer = useRecord('customers', id);
  return customer ? <CustomerContent customer={customer} /> : <NotFoundScreen />;
}

function useCustomerInvoices(customerId: string): RecordView<'invoices'>[] {
  const invoices = useRecords('invoices');
  return useMemo(
    () =>
      sortNewestFirst(
        invoices.filter((invoice) => invoice.customerId === customerId),
        (invoice) => invoice.issueDate,
      ),
    [invoices, customerId],
  );
}

function CustomerContent({ customer }: { customer: RecordView<'customers'> }): ReactNode {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const invoices = useCustomerInvoices(customer.id);
  const receivable = useReceivables().byCustomerId.get(customer.id);
  const groups = useMemo(
    () => [
      {
        title: t('customers.detail.unpaidInvoices'),
        rows: invoices.filter((invoice) => calculateBalance(invoice) > 0),
      },
      {
        title: t(receivable ? 'customers.detail.otherInvoices' : 'customers.detail.invoices'),
        rows: invoices.filter((invoice) => calculateBalance(invoice) === 0),
      },
    ],
    [invoices, receivable, t],
  );
  const hasIssuedInvoices = invoices.some(({ issuedAt }) => issuedAt !== null);
  const openEditor = () => router.push(`/customers/edit?id=${customer.id}`);
  return (
    <View className="flex-1 bg-background">
      <Header
        title={customer.name}
        actions={
          <CustomerMenu
            customer={customer}
            hasIssuedInvoices={hasIssuedInvoices}
            onEdit={openEditor}
          />
        }
      />
      <GroupedList
        listHeader={
          <>
            <CustomerNotices customer={customer} onEdit={openEditor} />
            <CustomerSummary customer={customer} invoices={invoices} receivable={receivable} />
            <CustomerDetails customer={customer} onEdit={openEditor} />
          </>
        }
        groups={groups}
        getRowKey={(invoice) => invoice.id}
        renderRow={(invoice) => (
          <InvoiceRow
            isCustomerHidden
            isBalanceShown={calculateBalance(invoice) > 0}
            invoice={invoice}
          />
        )}
        emptyState={{
          icon: 'document-text',
          title: t('customers.detail.noInvoices'),
          message: t('customers.detail.noInvoicesMessage'),
        }}
        onRefresh={refresh}
        bottomPadding={PAGE_PADDING}
      />
      <CustomerFooter customer={customer} hasBalance={receivable !== undefined} />
    </View>
  );
}

interface CustomerNoticesProps {
  customer: RecordView<'customers'>;
  onEdit(): void;
}

function CustomerNotices({ customer, onEdit }: CustomerNoticesProps): ReactNode {
  const { t } = useTranslation();
  const rejectedCommand = customer.sync?.rejectedCommand;
  return (
    <>
      {rejectedCommand ? (
        <RejectedNotice command={rejectedCommand} onEdit={onEdit} />
      ) : (
        <SyncBanner />
      )}
      {customer.archived && <Notice icon="archive" message={t('customers.archive.notice')} />}
    </>
  );
}

interface CustomerFooterProps {
  customer: RecordView<'customers'>;
  hasBalance: boolean;
}

/** An archived customer can still pay, and must be restored before a new invoice. */
function CustomerFooter({ customer, hasBalance }: CustomerFooterProps): ReactNode {
  const { t } = useTranslation();
  const { enqueue } = useOutbox();
  return (
    <ScreenFooter>
      <View className="flex-row gap-3">
        <Button
          className="shrink grow"
          variant={hasBalance ? 'secondary' : 'primary'}
          label={t(customer.archived ? 'customers.archive.restore' : 'customers.detail.newInvoice')}
          onPress={() =>
            customer.archived
              ? enqueue(createCustomerSave({ ...customer, archived: false }))
              : router.push(`/invoices/edit?customerId=${customer.id}`)
          }
        />
        {hasBalance && (
          <Button
            className="shrink grow"
            label={t('customers.detail.recordPayment')}
            onPress={() => router.push(`/payments/edit?customerId=${customer.id}`)}
          />
        )}
      </View>
    </ScreenFooter>
  );
}
