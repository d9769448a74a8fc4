import type { Expense } from '@/api/schema';
import type { ExpenseCategory } from '@/domain/enums';
import { formatAmount, formatEditableAmount } from '@/domain/money';
import type { Translate } from '@/i18n/translator';

import { calculatePaidFils } from './expense-amounts';

export function getExpenseSearchText(expense: Expense, t: Translate): string {
  const paidFils = calculatePaidFils(expense);
  return [
    expense.supplierName,
    expense.supplierInvoiceNumber,
    expense.note,
    t(`common.expenseCategory.${expense.category}`),
    formatAmount(paidFils),
    formatEditableAmount(paidFils),
  ].join(' ');
}

/** The categories that have expenses, the most used first. */
export function listUsedCategories(expenses: readonly Expense[]): ExpenseCategory[] {
  const countByCategory = new Map<ExpenseCategory, number>();
  for (const { category } of expenses) {
    countByCategory.set(category, (countByCategory.get(category) ?? 0) + 1);
  }
  return [...countByCategory]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([category]) => category);
}
