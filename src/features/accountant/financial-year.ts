import { addDays, addMonths } from '@/domain/dates';
import { type Period, shiftPeriod } from '@/domain/periods';

const LISTED_YEAR_COUNT = 8;

/** `monthNumber` is 1 for January. */
export function buildMonthStart(year: number, monthNumber: number): string {
  return `${year}-${String(monthNumber).padStart(2, '0')}-01`;
}

/** The year that contains `today`, then the 7 for which records must be kept, newest first. */
export function listFinancialYears(today: string, startMonthNumber: number): Period[] {
  const anniversary = buildMonthStart(Number(today.slice(0, 4)), startMonthNumber);
  const startDate = anniversary <= today ? anniversary : addMonths(anniversary, -12);
  const currentYear = { startDate, endDate: addDays(addMonths(startDate, 12), -1) };
  return Array.from({ length: LISTED_YEAR_COUNT }, (_, index) => shiftPeriod(currentYear, -index));
}

/**
 * An accountant works on the last completed year. A business with no document dated before the
 * current year has only the current one.
 */
export function getDefaultYearIndex(years: Period[], documentDates: string[]): number {
  const currentStartDate = years[0]!.startDate;
  return documentDates.some((date) => date < currentStartDate) ? 1 : 0;
}
