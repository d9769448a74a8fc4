import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { calculatePayableBalance } from '../records/payable-balance';
import type { ListType } from '../records/record-types';
import type { InvoiceView, RecordView } from '../records/record-views';
import { useEngineValue, useSessionState } from './context';

const NO_RECORDS: readonly never[] = [];

export interface InvoiceResult {
  /** Null while loading, after an error, and when no such invoice exists. */
  invoice: InvoiceView | null;
  isLoading: boolean;
  error: Error | null;
  refetch(): void;
}

/** Null before onboarding, and before the first sync has downloaded the business. */
export function useBusiness(): RecordView<'business'> | null {
  return useEngineValue((engine) => engine.views.getBusiness(), null);
}

/** The order is unspecified. Queued payments and credit notes are in their invoice's `sync`. */
export function useRecords<Type extends ListType>(type: Type): readonly RecordView<Type>[] {
  return useEngineValue((engine) => engine.views.getRecords(type), NO_RECORDS);
}

export function useRecord<Type extends ListType>(
  type: Type,
  id: string | null | undefined,
): RecordView<Type> | null {
  return useEngineValue((engine) => (id ? engine.views.getRecord(type, id) : null), null);
}

/** The invoice with its lines and snapshots, which are read from storage on demand. */
export function useInvoice(id: string | null | undefined): InvoiceResult {
  const { engine, session } = useSessionState();
  const summary = useRecord('invoices', id);
  const store = engine?.data.store;
  const pendingDraft = summary ? engine?.views.getPendingDraft(summary.id) : undefined;
  const isStored = store && summary && !pendingDraft;
  const { data, error, refetch } = useQuery({
    queryKey: [
      'invoice',
      session?.userId,
      store?.getCheckpoint().generation,
      id,
      summary?.changeSeq,
    ],
    queryFn: isStored ? () => store.readInvoice(summary.id) : skipToken,
    initialData: () => (isStored ? store.getRecentInvoice(summary.id) : undefined),
    staleTime: Infinity,
  });
  const content = pendingDraft ?? data;
  const invoice = useMemo(
    () => (summary && content ? { ...content, ...summary } : null),
    [content, summary],
  );
  return { invoice, isLoading: summary !== null && !content && !error, error, refetch };
}

/** The most that a new payment for the invoice may be, counting queued payments. */
export function usePayableBalance(invoiceId: string | null | undefined): number {
  const invoice = useRecord('invoices', invoiceId);
  const payments = useRecords('payments');
  return invoice ? calculatePayableBalance(invoice, payments) : 0;
}
