import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { useRecord } from '@/sync';

import { InvoicePicker } from './invoice-picker';
import { PaymentEditor } from './payment-editor';
import { usePayableInvoices } from './use-payable-invoices';

/** `paymentId` names a rejected payment to correct. Without `invoiceId`, the user picks one. */
export function RecordPaymentScreen(): ReactNode {
  const params = useLocalSearchParams<{
    invoiceId?: string;
    customerId?: string;
    paymentId?: string;
  }>();
  const payableInvoices = usePayableInvoices(params.customerId);
  // A customer with one unpaid invoice leaves nothing to pick.
  const [pickedInvoiceId, setPickedInvoiceId] = useState(
    params.customerId && payableInvoices.length === 1 ? payableInvoices[0]?.id : undefined,
  );
  const invoiceId = params.invoiceId ?? pickedInvoiceId;
  const invoice = useRecord('invoices', invoiceId);
  if (!invoiceId) {
    return <InvoicePicker invoices={payableInvoices} onSelect={setPickedInvoiceId} />;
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
