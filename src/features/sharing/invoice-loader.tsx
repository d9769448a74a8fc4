import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/data/error-state';
import { Skeleton } from '@/components/data/skeleton';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { Screen } from '@/components/layout/screen';
import { useTranslation } from '@/i18n';
import { type InvoiceView, useInvoice } from '@/sync';

import { type InvoiceParties, useInvoiceParties } from './use-invoice-parties';

interface InvoiceLoaderProps {
  invoiceId: string | undefined;
  /** The header's title until the invoice has loaded. */
  title: string;
  children(invoice: InvoiceView, parties: InvoiceParties): ReactNode;
}

/** The loading, error and not-found states of a screen that needs an invoice's full content. */
export function InvoiceLoader({ invoiceId, title, children }: InvoiceLoaderProps): ReactNode {
  const { t } = useTranslation();
  const { invoice, isLoading, error, refetch } = useInvoice(invoiceId);
  const parties = useInvoiceParties(invoice ?? { customerId: null });
  if (invoice && parties) return <Fragment key={invoice.id}>{children(invoice, parties)}</Fragment>;
  if (!isLoading && !error) return <NotFoundScreen />;
  return (
    <Screen title={title}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
          <Skeleton className="h-32" />
          <Skeleton className="h-72" />
          <Skeleton className="h-12" />
        </View>
      )}
    </Screen>
  );
}
