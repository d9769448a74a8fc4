import type { VatPeriod, VatPeriodStatus } from '@/api/schema';
import { getToday } from '@/domain/dates';

/** The only period that can be filed, once it has ended. */
export function findOldestUnfiled(periods: readonly VatPeriod[]): VatPeriod | undefined {
  return periods.find((period) => period.status !== 'filed');
}

/** The only filing that can be undone. */
export function findLatestFiled(periods: readonly VatPeriod[]): VatPeriod | undefined {
  return periods.filter((period) => period.status === 'filed').at(-1);
}

/** A stored result can be days old, so the status of an unfiled period follows `today`. */
export function getCurrentStatus(period: VatPeriod, today: string): VatPeriodStatus {
  if (period.status === 'filed') return 'filed';
  if (today <= period.endDate) return 'open';
  return today <= period.dueDate ? 'due' : 'late';
}

/** The date in Dubai of the instant `filedAt`. */
export function getFilingDate(filedAt: string): string {
  return getToday(new Date(filedAt));
}
