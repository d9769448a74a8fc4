import { assertProperty } from '@test/assert-property';
import fc from 'fast-check';

import cases from '../../contracts/vat-periods.json';
import { addDays } from './dates';
import { VAT_CYCLES, type VatCycle } from './enums';
import {
  getFilingDueDate,
  getMonthPeriod,
  getVatPeriod,
  getYearPeriod,
  isInPeriod,
  shiftPeriod,
} from './periods';

describe.each(cases)(
  '$name',
  ({ date, cycle, expectedPeriod, expectedNextPeriod, expectedDueDate }) => {
    it('has its VAT period', () => {
      expect(getVatPeriod(date, cycle as VatCycle | null)).toEqual(expectedPeriod);
    });

    it('shifts to the next period', () => {
      expect(shiftPeriod(expectedPeriod, 1)).toEqual(expectedNextPeriod);
    });

    it('shifts back from the next period', () => {
      expect(shiftPeriod(expectedNextPeriod, -1)).toEqual(expectedPeriod);
    });

    it('has its filing due date', () => {
      expect(getFilingDueDate(expectedPeriod)).toBe(expectedDueDate);
    });
  },
);

it('getMonthPeriod includes a leap day', () => {
  expect(getMonthPeriod('2028-02-10')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

it('getYearPeriod is the calendar year', () => {
  expect(getYearPeriod('2027-06-15')).toEqual({ startDate: '2027-01-01', endDate: '2027-12-31' });
});

it('shiftPeriod moves a year by whole years', () => {
  expect(shiftPeriod(getYearPeriod('2027-06-15'), -2)).toEqual({
    startDate: '2025-01-01',
    endDate: '2025-12-31',
  });
});

it.each([
  ['2026-12-31', false],
  ['2027-01-01', true],
  ['2027-03-31', true],
  ['2027-04-01', false],
])('isInPeriod for %s and the first quarter of 2027 is %s', (date, expected) => {
  expect(isInPeriod(date, { startDate: '2027-01-01', endDate: '2027-03-31' })).toBe(expected);
});

it('every date is in its own VAT period', () => {
  const dates = fc.nat(10_000).map((dayCount) => addDays('2018-01-01', dayCount));
  assertProperty(
    fc.property(dates, fc.constantFrom(...VAT_CYCLES), (date, cycle) => {
      expect(isInPeriod(date, getVatPeriod(date, cycle))).toBe(true);
    }),
  );
});
