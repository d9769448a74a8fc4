import { addDays, countDaysBetween } from '@/domain/dates';
import type { VatCycle } from '@/domain/enums';
import {
  getMonthPeriod,
  getVatPeriod,
  getYearPeriod,
  type Period,
  shiftPeriod,
} from '@/domain/periods';

export const CALENDAR_PERIOD_KINDS = ['month', 'vatPeriod', 'year'] as const;
export type CalendarPeriodKind = (typeof CALENDAR_PERIOD_KINDS)[number];
export type PeriodKind = CalendarPeriodKind | 'custom';

export interface PeriodSelection {
  kind: PeriodKind;
  period: Period;
}

/** The period of `kind` that contains `date`. */
export function createPeriodSelection(
  kind: CalendarPeriodKind,
  date: string,
  vatCycle: VatCycle | null | undefined,
): PeriodSelection {
  if (kind === 'vatPeriod') return { kind, period: getVatPeriod(date, vatCycle) };
  return { kind, period: kind === 'month' ? getMonthPeriod(date) : getYearPeriod(date) };
}

/** The adjacent period of the same length. A custom range of whole months moves by months. */
export function shiftPeriodSelection(
  { kind, period }: PeriodSelection,
  direction: -1 | 1,
): PeriodSelection {
  const { startDate, endDate } = period;
  const isWholeMonths =
    startDate === getMonthPeriod(startDate).startDate &&
    endDate === getMonthPeriod(endDate).endDate;
  if (isWholeMonths) return { kind, period: shiftPeriod(period, direction) };

  const offsetDays = (countDaysBetween(startDate, endDate) + 1) * direction;
  return {
    kind,
    period: { startDate: addDays(startDate, offsetDays), endDate: addDays(endDate, offsetDays) },
  };
}
