import { format } from 'date-fns/format';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { isFirstDayOfMonth } from 'date-fns/isFirstDayOfMonth';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from './language';

const LOCALES = { en: enUS, ar };
const DATE_PATTERNS = {
  full: 'd MMM yyyy',
  dayMonth: 'd MMM',
  month: 'MMM',
  monthName: 'MMMM',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats a `YYYY-MM-DD` date or a `YYYY-MM` month. Digits are Latin in both languages. */
export function formatDate(date: string, style: DateStyle, language: Language): string {
  return format(parseISO(date), DATE_PATTERNS[style], { locale: LOCALES[language] });
}

/** Gives the shortest unambiguous form: "January 2027", "Oct – Dec 2026" or "3 Jan – 9 Feb 2027". */
export function formatPeriod(
  { startDate, endDate }: { startDate: string; endDate: string },
  language: Language,
): string {
  const [start, end] = [parseISO(startDate), parseISO(endDate)];
  const isWholeMonths = isFirstDayOfMonth(start) && isLastDayOfMonth(end);
  if (isWholeMonths && isSameMonth(start, end)) return formatDate(startDate, 'monthYear', language);

  const endStyle = isWholeMonths ? 'shortMonthYear' : 'full';
  const styleWithoutYear = isWholeMonths ? 'month' : 'dayMonth';
  const startStyle = isSameYear(start, end) ? styleWithoutYear : endStyle;
  return `${formatDate(startDate, startStyle, language)} – ${formatDate(endDate, endStyle, language)}`;
}

/** Gives "5 minutes ago" for a time in milliseconds since the Unix epoch. */
export function formatAge(timeMs: number, language: Language): string {
  return formatDistanceToNow(timeMs, { addSuffix: true, locale: LOCALES[language] });
}
