import { useMemo } from 'react';

import { sortNewestFirst } from '@/domain/sorting';

import type { RecordView } from '../records/record-views';
import { useRecords } from './use-records';

type DocumentType = 'payments' | 'creditNotes';

export type WithInvoice<Type extends DocumentType> = RecordView<Type> & {
  invoiceNumber: string | null;
  customerName: string | null;
};

/** The confirmed payments or credit notes of one invoice, newest first. */
export function useInvoiceDocuments<Type extends DocumentType>(
  type: Type,
  invoiceId: string,
): RecordView<Type>[] {
  const documents = useRecords(type);
  return useMemo(() => {
    const ownDocuments = documents.filter((document) => document.invoiceId === invoiceId);
    return sortNewestFirst(ownDocuments, (document) => document.date);
  }, [documents, invoiceId]);
}

/** Every confirmed payment or credit note with its invoice's number and customer, newest first. */
export function useDocumentsWithInvoice<Type extends DocumentType>(
  type: Type,
): WithInvoice<Type>[] {
  const documents = useRecords(type);
  const invoices = useRecords('invoices');
  return useMemo(() => {
    const invoicesById = new Map(invoices.map((invoice) => [invoice.id, invoice]));
    return sortNewestFirst(documents, (document) => document.date).map((document) => {
      const invoice = invoicesById.get(document.invoiceId);
      return {
        ...document,
        invoiceNumber: invoice?.number ?? null,
        customerName: invoice?.customerName ?? null,
      };
    });
  }, [documents, invoices]);
}
