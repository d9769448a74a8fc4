import { assertProperty } from '@test/assert-property';
import fc from 'fast-check';

import cases from '../../contracts/dubai-dates.json';
import {
  addDays,
  addMonths,
  countDaysBetween,
  fromLocalDate,
  getMonthKey,
  getMonthStart,
  getToday,
  toLocalDate,
} from './dates';

it.each(cases)('getToday is $expectedDate at $name', ({ instant, expectedDate }) => {
  expect(getToday(new Date(instant))).toBe(expectedDate);
});

it.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-01', 30, '2027-03-31'],
])('addDays moves %s by %i days to %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

it('addMonths stops at the last day of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it('countDaysBetween reverses addDays', () => {
  assertProperty(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
      expect(countDaysBetween('2027-03-14', addDays('2027-03-14', dayCount))).toBe(dayCount);
    }),
  );
});

it('toLocalDate is noon in the local time zone', () => {
  expect(toLocalDate('2027-04-01')).toEqual(new Date(2027, 3, 1, 12));
});

it.each([0, 23])('fromLocalDate keeps the local date at hour %i', (hour) => {
  expect(fromLocalDate(new Date(2027, 3, 1, hour, 30))).toBe('2027-04-01');
});

it('getMonthKey drops the day', () => {
  expect(getMonthKey('2027-03-31')).toBe('2027-03');
});

it.each(['2027-03-31', '2027-03'])('getMonthStart accepts %s', (dateOrMonthKey) => {
  expect(getMonthStart(dateOrMonthKey)).toBe('2027-03-01');
});
