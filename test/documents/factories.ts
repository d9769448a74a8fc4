import type { CustomerSnapshot, SellerSnapshot } from '@/api/schema';
import type {
  CreditNoteDocument,
  InvoiceDocument,
  PrintableInvoice,
  ReceiptDocument,
  Report,
} from '@/documents';
import { calculateLineTotals, type PricedLine, sumLineTotals } from '@/domain/line-totals';

export type LineOverrides = Partial<PricedLine & { description: string }>;
export type InvoiceOverrides = Partial<Omit<PrintableInvoice, 'lines'>> & {
  lines?: LineOverrides[];
};

export const SELLER: SellerSnapshot = {
  tradeName: 'Noor Studio',
  tradeNameArabic: 'استوديو نور',
  legalName: 'Noor Studio Design L.L.C',
  address: 'Office 12, Al Quoz 1, Dubai',
  emirate: 'dubai',
  phone: '+971 4 000 0000',
  email: 'hello@example.com',
  trn: '187654321400003',
  logoPath: null,
  bankName: 'Example Bank',
  bankAccountName: 'Noor Studio Design L.L.C',
  iban: 'AE070331234567890123456',
};

export const CUSTOMER: CustomerSnapshot = {
  name: 'Palm Court Clinic L.L.C',
  address: 'Villa 7, Jumeirah 2, Dubai',
  trn: '123456789700003',
  email: null,
  phone: null,
};

const DEFAULT_LINES: LineOverrides[] = [
  {
    description: 'Brand identity design\nLogo, colours and signage artwork',
    unitPriceFils: 450_000,
  },
  {
    description: 'Photography, per hour',
    quantity: '6',
    unitPriceFils: 37_500,
    discountFils: 15_000,
  },
];

/** By default a full tax invoice of AED 6,600.00 plus AED 330.00 VAT. */
export function createInvoiceDocument(overrides: InvoiceOverrides = {}): InvoiceDocument {
  const { pricesIncludeVat = false, vatRegistered = true } = overrides;
  const lines = (overrides.lines ?? DEFAULT_LINES).map((lineOverrides) => {
    const line = {
      description: 'Consulting',
      quantity: '1',
      unitPriceFils: 1010,
      discountFils: 0,
      vatCategory: 'standard' as const,
      ...lineOverrides,
    };
    return { ...line, ...calculateLineTotals(line, { pricesIncludeVat, vatRegistered }) };
  });
  const invoice: PrintableInvoice = {
    number: 'INV-00042',
    format: 'full',
    issueDate: '2027-01-08',
    supplyDate: '2027-01-05',
    dueDate: '2027-01-22',
    templateId: 1,
    pricesIncludeVat,
    vatRegistered,
    notes: 'Please quote INV-00042 with your payment.',
    ...sumLineTotals(lines),
    ...overrides,
    lines: lines.map((line) => ({ ...line, lineNetFils: line.netFils, lineVatFils: line.vatFils })),
  };
  return { invoice, seller: SELLER, customer: CUSTOMER };
}

/** Lines of 1 × AED 10.10, described as "Item 001", "Item 002" and so on. */
export function createNumberedLines(lineCount: number): { description: string }[] {
  return Array.from({ length: lineCount }, (_, index) => ({
    description: `Item ${String(index + 1).padStart(3, '0')}`,
  }));
}

export function createReceiptDocument(
  invoiceOverrides: InvoiceOverrides = {},
  paymentOverrides: Partial<ReceiptDocument['payment']> = {},
): ReceiptDocument {
  const payment: ReceiptDocument['payment'] = {
    receiptNumber: 'RCT-00031',
    amountFils: 110_000,
    date: '2027-01-10',
    method: 'bank_transfer',
    reference: 'FT27010-5521',
    paidToDateFils: 210_000,
    balanceAfterFils: 483_000,
    reversedOn: null,
    reversalReason: null,
    ...paymentOverrides,
  };
  return { ...createInvoiceDocument(invoiceOverrides), payment };
}

export function createCreditNoteDocument(
  invoiceOverrides: InvoiceOverrides = {},
  creditNoteOverrides: Partial<CreditNoteDocument['creditNote']> = {},
): CreditNoteDocument {
  const creditNote: CreditNoteDocument['creditNote'] = {
    number: 'CN-00003',
    date: '2027-01-12',
    reason: 'price_changed',
    note: 'Two hours were not used.',
    lines: [
      {
        description: 'Photography, per hour',
        quantity: '2',
        vatCategory: 'standard',
        netFils: 70_000,
        vatFils: 3_500,
      },
    ],
    subtotalFils: 70_000,
    vatFils: 3_500,
    totalFils: 73_500,
    valueBeforeFils: 693_000,
    valueAfterFils: 619_500,
    refundFils: 20_000,
    refundMethod: 'cash',
    ...creditNoteOverrides,
  };
  return { ...createInvoiceDocument(invoiceOverrides), creditNote };
}

/** A customer statement of `rowCount` invoices of AED 210.00. */
export function createReport(rowCount: number): Report {
  const totalFils = rowCount * 21_000;
  const rows = createNumberedLines(rowCount).map(({ description }, index) => ({
    cells: ['8 Jan 2027', description, { fils: 21_000 }, { fils: (index + 1) * 21_000 }],
  }));
  const totalRow = {
    cells: ['', { en: 'Closing balance', ar: 'الرصيد الختامي' }, '', { fils: totalFils }],
    isTotal: true,
  };
  return {
    seller: SELLER,
    title: { en: 'Statement of Account', ar: 'كشف حساب' },
    period: { startDate: '2027-01-01', endDate: '2027-03-31' },
    party: CUSTOMER,
    figures: [
      { label: { en: 'Invoiced', ar: 'المفوتر' }, fils: totalFils },
      { label: { en: 'Received', ar: 'المستلم' }, fils: 0 },
      { label: { en: 'Still owed', ar: 'المتبقي' }, fils: totalFils },
    ],
    tables: [
      {
        title: { en: 'Transactions', ar: 'المعاملات' },
        columns: [
          { label: { en: 'Date', ar: 'التاريخ' }, kind: 'code' },
          { label: { en: 'Details', ar: 'البيان' }, kind: 'text' },
          { label: { en: 'Amount', ar: 'المبلغ' }, kind: 'number' },
          { label: { en: 'Running balance', ar: 'الرصيد' }, kind: 'number' },
        ],
        rows: rowCount > 0 ? [...rows, totalRow] : [],
      },
    ],
    footnotes: [{ en: 'Amounts are in AED.', ar: 'المبالغ بالدرهم الإماراتي.' }],
  };
}

export function createLogoDataUri(width: number, height: number): string {
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">` +
    `<rect width="100%" height="100%" fill="#5B3FA8"/>` +
    `<circle cx="50%" cy="50%" r="${Math.min(width, height) * 0.4}" fill="#FFD166"/></svg>`;
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}
