import { randomUUID } from 'node:crypto';

import type { ChangeSet, ExpenseInput } from '@/api/schema';
import { getToday } from '@/domain/dates';
import type { TestAccount } from '@test/test-account';

/** Saves AED 80 of supplies plus VAT, dated today, unless overridden. */
export function createExpense(
  account: TestAccount,
  overrides: Partial<ExpenseInput> = {},
): Promise<ChangeSet> {
  const expense = { date: getToday(), category: 'supplies', netFils: 8000, vatFils: 400 };
  return account.sendRequest('PUT', `/expenses/${randomUUID()}`, { ...expense, ...overrides });
}
