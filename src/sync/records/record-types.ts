import type {
  Business,
  CreditNote,
  Customer,
  Expense,
  Invoice,
  Item,
  Payment,
  Supplier,
  VatReturn,
} from '@/api/schema';

/** An invoice without its lines and snapshots: what lists need. */
export interface InvoiceSummary extends Omit<
  Invoice,
  'lines' | 'sellerSnapshot' | 'customerSnapshot'
> {
  /** From the snapshot once issued, and from the current customer while a draft. */
  customerName: string | null;
  itemIds: string[];
  /** The logo in the seller snapshot. */
  logoPath: string | null;
}

export interface StoredRecords {
  business: Business;
  customers: Customer;
  items: Item;
  suppliers: Supplier;
  invoices: InvoiceSummary;
  payments: Payment;
  creditNotes: CreditNote;
  expenses: Expense;
  vatReturns: VatReturn;
}

export type StoredType = keyof StoredRecords;
export type ListType = Exclude<StoredType, 'business'>;

export const STORED_TYPES: readonly StoredType[] = [
  'business',
  'customers',
  'items',
  'suppliers',
  'invoices',
  'payments',
  'creditNotes',
  'expenses',
  'vatReturns',
];

export function summarizeInvoice(invoice: Invoice): InvoiceSummary {
  const { lines, sellerSnapshot, customerSnapshot, ...fields } = invoice;
  return {
    ...fields,
    customerName: customerSnapshot?.name ?? null,
    itemIds: [...new Set(lines.flatMap((line) => line.itemId ?? []))],
    logoPath: sellerSnapshot?.logoPath ?? null,
  };
}
