import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { useRecord } from '@/sync';

import { InvoicePicker } from './invoice-picker';
import { PaymentEditor } from './payment-editor';

/** `paymentId` names a rejected payment to correct. Without `invoiceId`, the user picks one. */
export function RecordPaymentScreen(): ReactNode {
  const params = useLocalSearchParams<{
    invoiceId?: string;
    customerId?: string;
    paymentId?: string;
  }>();
  const [pickedInvoiceId, setPickedInvoiceId] = useState<string>();
  const invoiceId = params.invoiceId ?? pickedInvoiceId;
  const invoice = useRecord('invoices', invoiceId);
  if (!invoiceId) {
    return <InvoicePicker customerId={params.customerId} onSelect={setPickedInvoiceId} />;
  }
  if (!invoice) return <NotFoundScreen />;
  return (
    <PaymentEditor
      invoice={invoice}
      rejectedPaymentId={params.paymentId}
      onChangeInvoice={params.invoiceId ? undefined : () => setPickedInvoiceId(undefined)}
    />
  );
}
