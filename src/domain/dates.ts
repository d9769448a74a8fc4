// A date is a YYYY-MM-DD string, so it has no time zone and compares with < and >.
import { addDays as addLocalDays } from 'date-fns/addDays';
import { addMonths as addLocalMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The UAE has no daylight saving time, so a fixed offset needs no time zone database. */
const DUBAI_OFFSET_MS = 4 * 60 * 60 * 1000;

/** The calendar date in Dubai at `now`, whatever the device's time zone. */
export function getToday(now: Date = new Date()): string {
  return new Date(now.getTime() + DUBAI_OFFSET_MS).toISOString().slice(0, 10);
}

/** Noon of `date` in the device's time zone, for date pickers and date-fns. */
export function toLocalDate(date: string): Date {
  // Some time zones skip midnight when daylight saving time starts.
  return parseISO(`${date}T12:00`);
}

/** The calendar date that `localDate` shows in the device's time zone. */
export function fromLocalDate(localDate: Date): string {
  return formatISO(localDate, { representation: 'date' });
}

export function addDays(date: string, dayCount: number): string {
  return fromLocalDate(addLocalDays(toLocalDate(date), dayCount));
}

/** A day that the target month lacks becomes that month's last day. */
export function addMonths(date: string, monthCount: number): string {
  return fromLocalDate(addLocalMonths(toLocalDate(date), monthCount));
}

/** The days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

/** The month of `date` as YYYY-MM. */
export function getMonthKey(date: string): string {
  return date.slice(0, 7);
}

/** The first day of the month of a date or of a month key. */
export function getMonthStart(dateOrMonthKey: string): string {
  return `${getMonthKey(dateOrMonthKey)}-01`;
}
