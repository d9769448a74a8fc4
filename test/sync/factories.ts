import type {
  Business,
  ChangeSet,
  Customer,
  Expense,
  ExpenseInput,
  Invoice,
  InvoiceInput,
  Payment,
} from '@/api/schema';
import { EMPTY_CHANGE_SET } from '@/sync/engine/send-command';
import type { CommandOf } from '@/sync/outbox/commands';
import * as pendingRecords from '@/sync/records/pending-records';

const CREATED_AT = '2026-01-05T08:00:00Z';

export const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export const BUSINESS_INPUT = {
  tradeName: 'Noor Studio',
  address: 'Office 12, Al Quoz 1, Dubai',
  emirate: 'dubai',
  trn: '187654321400003',
  vatRegistered: true,
} as const;

export const EXPENSE_INPUT: ExpenseInput = {
  date: '2026-01-05',
  category: 'supplies',
  netFils: 8000,
  vatFils: 400,
};

/** 2 × AED 100, so AED 210.00 with VAT. */
export const INVOICE_INPUT: InvoiceInput = {
  format: 'simplified',
  issueDate: '2026-01-05',
  supplyDate: '2026-01-05',
  dueDate: '2026-01-19',
  lines: [
    {
      id: '00000000-0000-4000-8000-000000000001',
      description: 'Design session',
      quantity: '2',
      unitPriceFils: 10000,
    },
  ],
};

export const ISSUE_INPUT = { ...INVOICE_INPUT, expectedTotalFils: 21000 };

function createIdentity(id: string) {
  return { id, changeSeq: 1, createdAt: CREATED_AT };
}

export function buildChangeSet(overrides: Partial<ChangeSet> = {}): ChangeSet {
  return { ...EMPTY_CHANGE_SET, ...overrides };
}

export function buildBusiness(overrides: Partial<Business> = {}): Business {
  const business = pendingRecords.buildBusiness(BUSINESS_INPUT, 'business-1');
  return { ...business, changeSeq: 1, ...overrides };
}

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  const input = { name: 'Palm Court Clinic' };
  return { ...pendingRecords.buildCustomer(input, createIdentity('customer-1')), ...overrides };
}

export function buildExpense(overrides: Partial<Expense> = {}): Expense {
  const context = { supplierName: null, vatReturnId: null, vatRegistered: true };
  const expense = pendingRecords.buildExpense(EXPENSE_INPUT, createIdentity('expense-1'), context);
  return { ...expense, ...overrides };
}

export function buildDraft(overrides: Partial<Invoice> = {}): Invoice {
  const draft = pendingRecords.buildDraft(INVOICE_INPUT, createIdentity('invoice-1'), true);
  return { ...draft, ...overrides };
}

export function buildIssuedInvoice(overrides: Partial<Invoice> = {}): Invoice {
  return buildDraft({
    number: 'INV-00001',
    status: 'sent',
    issuedAt: CREATED_AT,
    balanceFils: 21000,
    customerId: 'customer-1',
    sellerSnapshot: buildBusiness(),
    customerSnapshot: buildCustomer(),
    ...overrides,
  });
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    ...createIdentity('payment-1'),
    invoiceId: 'invoice-1',
    amountFils: 10000,
    date: '2026-01-05',
    method: 'cash',
    reference: null,
    receiptNumber: 'RCT-00001',
    paidToDateFils: 10000,
    balanceAfterFils: 11000,
    reversedOn: null,
    reversalReason: null,
    ...overrides,
  };
}

export function buildCustomerSave(id = 'customer-1', name = 'Palm Court Clinic') {
  return { operation: 'customer.save', id, body: { name } } as const;
}

export function buildDraftSave(overrides: Partial<InvoiceInput> = {}, id = 'invoice-1') {
  return { operation: 'invoice.saveDraft', id, body: { ...INVOICE_INPUT, ...overrides } } as const;
}

export function buildExpenseSave(overrides: Partial<ExpenseInput> = {}, id = 'expense-1') {
  return { operation: 'expense.save', id, body: { ...EXPENSE_INPUT, ...overrides } } as const;
}

export function buildPaymentCommand(
  overrides: Partial<CommandOf<'payment.record'>['body']> = {},
): CommandOf<'payment.record'> {
  const { id, invoiceId, amountFils, date, method } = buildPayment();
  return {
    operation: 'payment.record',
    body: { id, invoiceId, amountFils, date, method, ...overrides },
  };
}
