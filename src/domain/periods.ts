import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { isWeekend } from 'date-fns/isWeekend';
import { nextMonday } from 'date-fns/nextMonday';

import { addDays, addMonths, fromLocalDate, getMonthStart, toLocalDate } from './dates';
import type { VatCycle } from './enums';

/** A date range that includes both ends. */
export interface Period {
  startDate: string;
  endDate: string;
}

const FILING_DELAY_DAYS = 28;
/** Month indexes count from 0, as in Date.getMonth. */
const QUARTER_START_MONTH_INDEXES = {
  quarterly_january: 0,
  quarterly_february: 1,
  quarterly_march: 2,
};

export function getMonthPeriod(date: string): Period {
  return buildPeriod(getMonthStart(date), 1);
}

export function getYearPeriod(date: string): Period {
  return buildPeriod(`${date.slice(0, 4)}-01-01`, 12);
}

/** The VAT period that contains `date`. A `cycle` that is not set means calendar quarters. */
export function getVatPeriod(date: string, cycle: VatCycle | null | undefined): Period {
  if (cycle === 'monthly') return getMonthPeriod(date);
  const startMonthIndex = QUARTER_START_MONTH_INDEXES[cycle ?? 'quarterly_january'];
  const elapsedMonthCount = (toLocalDate(date).getMonth() + 12 - startMonthIndex) % 3;
  return buildPeriod(addMonths(getMonthStart(date), -elapsedMonthCount), 3);
}

/** Moves a period of whole months by `periodCount` times its length; -1 is the previous period. */
export function shiftPeriod(period: Period, periodCount: number): Period {
  const monthCount =
    differenceInCalendarMonths(toLocalDate(period.endDate), toLocalDate(period.startDate)) + 1;
  return buildPeriod(addMonths(period.startDate, monthCount * periodCount), monthCount);
}

export function isInPeriod(date: string, period: Period): boolean {
  return period.startDate <= date && date <= period.endDate;
}

/** The 28th day after `period`; a Saturday or Sunday moves to the next Monday. */
export function getFilingDueDate(period: Pick<Period, 'endDate'>): string {
  const dueDate = toLocalDate(addDays(period.endDate, FILING_DELAY_DAYS));
  return fromLocalDate(isWeekend(dueDate) ? nextMonday(dueDate) : dueDate);
}

function buildPeriod(startDate: string, monthCount: number): Period {
  return { startDate, endDate: addDays(addMonths(startDate, monthCount), -1) };
}
