import { format } from 'date-fns/format';

import { toLocalDate } from '@/domain/dates';
import { formatMoney } from '@/domain/money';

import type { Label } from '../labels';
import type { AmountField, Fact } from './document-model';

/** "2027-01-08" becomes "8 Jan 2027". */
export function formatDocumentDate(date: string): string {
  return format(toLocalDate(date), 'd MMM yyyy');
}

export function createDateField(label: Label, date: string): Fact {
  return { label, value: formatDocumentDate(date) };
}

export function createMoneyField(
  label: Label,
  fils: number,
  style: AmountField['style'] = 'regular',
): AmountField {
  return { label, value: formatMoney(fils), style };
}

/** Removes the entries that a condition such as `value && field` left out. */
export function removeAbsent<Entry>(entries: (Entry | null | false | '')[]): Entry[] {
  return entries.filter((entry): entry is Entry => Boolean(entry));
}
