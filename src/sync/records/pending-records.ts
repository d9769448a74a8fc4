// What a record looks like once the server applies a queued save. A save replaces every input
// field, so an omitted field takes the API's default. A record that is not yet on the server has
// `changeSeq` 0.
import type {
  Business,
  BusinessInput,
  Customer,
  CustomerInput,
  Expense,
  ExpenseInput,
  Invoice,
  InvoiceInput,
  InvoiceLine,
  InvoiceLineInput,
  Item,
  ItemInput,
  Supplier,
  SupplierInput,
} from '@/api/schema';
import { calculateLineTotals, getVatRate, sumLineTotals, type VatMode } from '@/domain/line-totals';

export interface PendingIdentity {
  id: string;
  changeSeq: number;
  createdAt: string;
}

export function buildBusiness(input: BusinessInput, id: string, current?: Business): Business {
  const hasIssued = current !== undefined && current.nextInvoiceSeq > current.firstInvoiceSeq;
  // An issue fixes the first number. The next save is built from this record, and the server would
  // reject it too if it repeated an outdated one.
  const firstInvoiceSeq = hasIssued
    ? current.firstInvoiceSeq
    : (input.firstInvoiceSeq ?? current?.firstInvoiceSeq ?? 1);
  return {
    tradeNameArabic: null,
    legalName: null,
    emirate: null,
    phone: null,
    email: null,
    trn: null,
    logoPath: null,
    invoicePrefix: 'INV',
    defaultTemplate: 1,
    paymentTermsDays: 14,
    defaultNotes: null,
    pricesIncludeVat: false,
    bankName: null,
    bankAccountName: null,
    iban: null,
    vatCycle: null,
    ...input,
    id: current?.id ?? id,
    changeSeq: current?.changeSeq ?? 0,
    firstInvoiceSeq,
    nextInvoiceSeq: hasIssued ? current.nextInvoiceSeq : firstInvoiceSeq,
    nextReceiptSeq: current?.nextReceiptSeq ?? 1,
    nextCreditNoteSeq: current?.nextCreditNoteSeq ?? 1,
  };
}

export function buildCustomer(input: CustomerInput, identity: PendingIdentity): Customer {
  const defaults = { email: null, phone: null, address: null, trn: null, archived: false };
  return { ...defaults, ...input, ...identity };
}

export function buildItem(input: ItemInput, { id, changeSeq }: PendingIdentity): Item {
  const defaults = { description: null, vatCategory: 'standard', pricesIncludeVat: false } as const;
  return { ...defaults, ...input, id, changeSeq };
}

export function buildSupplier(input: SupplierInput, { id, changeSeq }: PendingIdentity): Supplier {
  return { trn: null, phone: null, email: null, ...input, id, changeSeq };
}

export function buildExpense(
  input: ExpenseInput,
  identity: PendingIdentity,
  context: Pick<Expense, 'supplierName' | 'vatReturnId'> & Pick<Business, 'vatRegistered'>,
): Expense {
  const defaultTreatment = input.category === 'entertainment' ? 'blocked' : 'recoverable';
  return {
    supplierId: null,
    supplierInvoiceNumber: null,
    vatFils: 0,
    note: null,
    receiptImagePath: null,
    ...input,
    ...identity,
    vatTreatment: context.vatRegistered ? (input.vatTreatment ?? defaultTreatment) : 'blocked',
    supplierName: context.supplierName,
    vatReturnId: context.vatReturnId,
  };
}

function buildLine(input: InvoiceLineInput, mode: VatMode): InvoiceLine {
  const line = { itemId: null, discountFils: 0, vatCategory: 'standard' as const, ...input };
  const { netFils, vatFils } = calculateLineTotals(line, mode);
  const vatRate = getVatRate(line.vatCategory, mode.vatRegistered);
  return { ...line, vatRate, lineNetFils: netFils, lineVatFils: vatFils };
}

export function buildDraft(
  input: InvoiceInput,
  identity: PendingIdentity,
  vatRegistered: boolean,
): Invoice {
  const mode = { pricesIncludeVat: input.pricesIncludeVat ?? false, vatRegistered };
  const lines = input.lines.map((line) => buildLine(line, mode));
  return {
    ...identity,
    ...mode,
    ...sumLineTotals(
      lines.map((line) => ({ netFils: line.lineNetFils, vatFils: line.lineVatFils })),
    ),
    lines,
    format: input.format,
    customerId: input.customerId ?? null,
    issueDate: input.issueDate,
    supplyDate: input.supplyDate,
    dueDate: input.dueDate,
    hasCustomDates: input.hasCustomDates ?? false,
    templateId: input.templateId ?? 1,
    notes: input.notes ?? null,
    number: null,
    status: 'draft',
    paidFils: 0,
    creditedFils: 0,
    refundedFils: 0,
    balanceFils: 0,
    issuedAt: null,
    voidedAt: null,
    firstSharedAt: null,
    vatReturnId: null,
    sellerSnapshot: null,
    customerSnapshot: null,
  };
}
