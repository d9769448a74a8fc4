export const VAT_CATEGORIES = ['standard', 'zero', 'exempt'] as const;
export type VatCategory = (typeof VAT_CATEGORIES)[number];

export const INVOICE_FORMATS = ['full', 'simplified'] as const;
export type InvoiceFormat = (typeof INVOICE_FORMATS)[number];

export const INVOICE_STATUSES = [
  'draft',
  'sent',
  'partially_paid',
  'paid',
  'overdue',
  'void',
  'credited',
] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const PAYMENT_METHODS = ['cash', 'card', 'bank_transfer', 'cheque', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** In the order of boxes 1a to 1g of form VAT 201. */
export const EMIRATES = [
  'abu_dhabi',
  'dubai',
  'sharjah',
  'ajman',
  'umm_al_quwain',
  'ras_al_khaimah',
  'fujairah',
] as const;
export type Emirate = (typeof EMIRATES)[number];

/** A quarterly cycle is named after the first month of a quarter. */
export const VAT_CYCLES = [
  'monthly',
  'quarterly_january',
  'quarterly_february',
  'quarterly_march',
] as const;
export type VatCycle = (typeof VAT_CYCLES)[number];

export const CREDIT_REASONS = [
  'cancelled',
  'vat_treatment_changed',
  'price_changed',
  'goods_returned',
  'vat_charged_in_error',
] as const;
export type CreditReason = (typeof CREDIT_REASONS)[number];

export const EXPENSE_CATEGORIES = [
  'rent',
  'utilities',
  'stock',
  'supplies',
  'equipment',
  'salaries',
  'subcontractors',
  'transport',
  'marketing',
  'software',
  'professional_fees',
  'government_fees',
  'bank_charges',
  'entertainment',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const VAT_TREATMENTS = ['recoverable', 'blocked', 'reverse_charge'] as const;
export type VatTreatment = (typeof VAT_TREATMENTS)[number];
