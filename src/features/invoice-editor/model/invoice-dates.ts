import { addDays, countDaysBetween } from '@/domain/dates';

export interface InvoiceDates {
  issueDate: string;
  supplyDate: string;
  dueDate: string;
}

export function getDefaultDates(today: string, paymentTermsDays: number): InvoiceDates {
  return { issueDate: today, supplyDate: today, dueDate: addDays(today, paymentTermsDays) };
}

/** A new issue date keeps the days to pay, and moves a supply date that was equal to it. */
export function changeDate(
  dates: InvoiceDates,
  name: keyof InvoiceDates,
  date: string,
): InvoiceDates {
  if (name !== 'issueDate') return { ...dates, [name]: date };
  return {
    issueDate: date,
    supplyDate: dates.supplyDate === dates.issueDate ? date : dates.supplyDate,
    dueDate: addDays(date, countDaysBetween(dates.issueDate, dates.dueDate)),
  };
}
