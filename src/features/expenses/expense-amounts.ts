import type { Expense } from '@/api/schema';
import type { ExpenseCategory, VatTreatment } from '@/domain/enums';
import { suggestExpenseVatFromNet, suggestExpenseVatFromTotal } from '@/domain/line-totals';

export const AMOUNT_MODES = ['total', 'net'] as const;
export type AmountMode = (typeof AMOUNT_MODES)[number];

export type ExpenseAmounts = Pick<Expense, 'netFils' | 'vatFils' | 'vatTreatment'>;

export interface AmountEntry {
  amountMode: AmountMode;
  amountFils: number;
  /** Null takes the suggestion. */
  vatFils: number | null;
  category: ExpenseCategory | null;
  /** Null takes the category's default. */
  vatTreatment: VatTreatment | null;
}

/** Suggesting 5% on wages or government fees would lead to a wrong input VAT claim. */
export function isUsuallyWithoutVat(category: ExpenseCategory | null): boolean {
  return category === 'salaries' || category === 'government_fees';
}

export function getDefaultVatTreatment(category: ExpenseCategory | null): VatTreatment {
  return category === 'entertainment' ? 'blocked' : 'recoverable';
}

export function suggestVat({
  amountMode,
  amountFils,
  category,
}: Pick<AmountEntry, 'amountMode' | 'amountFils' | 'category'>): number {
  if (isUsuallyWithoutVat(category)) return 0;
  return amountMode === 'total'
    ? suggestExpenseVatFromTotal(amountFils)
    : suggestExpenseVatFromNet(amountFils);
}

export function calculateExpenseAmounts(entry: AmountEntry): ExpenseAmounts {
  const { amountMode, amountFils } = entry;
  const vatTreatment = entry.vatTreatment ?? getDefaultVatTreatment(entry.category);
  // A supplier abroad charges no VAT, so the amount is the net in either mode.
  if (vatTreatment === 'reverse_charge') {
    return { netFils: amountFils, vatFils: suggestExpenseVatFromNet(amountFils), vatTreatment };
  }
  const vatFils = entry.vatFils ?? suggestVat(entry);
  const netFils = amountMode === 'total' ? amountFils - vatFils : amountFils;
  return { netFils, vatFils, vatTreatment };
}

/** What the supplier was paid. Reverse-charge VAT never goes to the supplier. */
export function calculatePaidFils({ netFils, vatFils, vatTreatment }: ExpenseAmounts): number {
  return vatTreatment === 'reverse_charge' ? netFils : netFils + vatFils;
}
