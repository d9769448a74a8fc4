import { useMemo } from 'react';

import type { CustomerSnapshot, Invoice, SellerSnapshot } from '@/api/schema';
import { useBusiness, useRecord } from '@/sync';

import type { DocumentShare } from './use-share-document';

export interface InvoiceParties {
  seller: SellerSnapshot;
  customer: CustomerSnapshot | null;
  /** The customer's current contact details, or the snapshot's when the customer is gone. */
  recipient: DocumentShare['recipient'];
}

/**
 * The parties that an invoice, its receipts and its credit notes print: the snapshots once it is
 * issued, and the current business and customer while it is a draft.
 */
export function useInvoiceParties({
  customerId,
  sellerSnapshot,
  customerSnapshot = null,
}: Pick<Invoice, 'customerId'> &
  Partial<Pick<Invoice, 'sellerSnapshot' | 'customerSnapshot'>>): InvoiceParties | null {
  const business = useBusiness();
  const currentCustomer = useRecord('customers', customerId);
  const seller = sellerSnapshot ?? business;
  const customer = sellerSnapshot ? customerSnapshot : currentCustomer;
  const recipient = currentCustomer ?? customerSnapshot;
  return useMemo(() => seller && { seller, customer, recipient }, [seller, customer, recipient]);
}
