import { getDefaultYearIndex, listFinancialYears } from './financial-year';

it.each([
  ['2027-03-15', 1, '2027-01-01', '2027-12-31'],
  ['2027-03-31', 4, '2026-04-01', '2027-03-31'],
  ['2027-04-01', 4, '2027-04-01', '2028-03-31'],
  ['2027-03-15', 3, '2027-03-01', '2028-02-29'],
])(
  'on %s with start month %i, the current year is %s to %s',
  (today, month, startDate, endDate) => {
    expect(listFinancialYears(today, month)[0]).toEqual({ startDate, endDate });
  },
);

it('ends with the seventh completed year', () => {
  expect(listFinancialYears('2027-03-15', 7).at(-1)).toEqual({
    startDate: '2019-07-01',
    endDate: '2020-06-30',
  });
});

describe('getDefaultYearIndex', () => {
  const years = listFinancialYears('2027-01-10', 1);

  it('selects the last completed year when a document predates the current one', () => {
    expect(getDefaultYearIndex(years, ['2027-01-05', '2026-12-31'])).toBe(1);
  });

  it('selects the current year when every document is in it', () => {
    expect(getDefaultYearIndex(years, ['2027-01-01'])).toBe(0);
  });
});
