import { randomUUID } from 'node:crypto';

import type { IssueInput, VatReturnReport } from '@/api/schema';
import { getToday } from '@/domain/dates';
import { getVatPeriod, type Period, shiftPeriod } from '@/domain/periods';
import type { TestAccount } from '@test/test-account';

/** The calendar quarter that is `offset` quarters from the current one. */
export function getQuarter(offset: number): Period {
  return shiftPeriod(getVatPeriod(getToday(), null), offset);
}

export function issueSale(
  account: TestAccount,
  issueDate: string,
  unitPriceFils: number,
  overrides: Partial<IssueInput> = {},
) {
  const lines = [{ id: randomUUID(), description: 'Fit-out', quantity: '1', unitPriceFils }];
  return account.issueInvoice({ issueDate, lines, ...overrides });
}

export async function fileReturn(account: TestAccount, period: Period): Promise<void> {
  const route = `/reports/vat-return?${new URLSearchParams({ ...period })}`;
  const { boxes } = await account.sendRequest<VatReturnReport>('GET', route);
  const body = { id: randomUUID(), ...period, expectedBoxes: boxes };
  await account.sendRequest('POST', '/vat-returns', body);
}
