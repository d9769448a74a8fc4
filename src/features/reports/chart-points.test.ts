import { addMonths } from '@/domain/dates';
import { getMonthPeriod } from '@/domain/periods';

import { calculateDomain, formatCompactAmount, groupChartPoints } from './chart-points';

function buildMonths(firstDate: string, monthCount: number) {
  return Array.from({ length: monthCount }, (_, index) => ({
    ...getMonthPeriod(addMonths(firstDate, index)),
    firstFils: 100,
    secondFils: -10,
  }));
}

describe('groupChartPoints', () => {
  it('keeps 18 months', () => {
    const months = buildMonths('2025-11-01', 18);

    expect(groupChartPoints(months)).toEqual({ unit: 'month', points: months });
  });

  it('adds up 19 months by year', () => {
    expect(groupChartPoints(buildMonths('2025-11-01', 19))).toEqual({
      unit: 'year',
      points: [
        { startDate: '2025-11-01', endDate: '2025-12-31', firstFils: 200, secondFils: -20 },
        { startDate: '2026-01-01', endDate: '2026-12-31', firstFils: 1200, secondFils: -120 },
        { startDate: '2027-01-01', endDate: '2027-05-31', firstFils: 500, secondFils: -50 },
      ],
    });
  });
});

describe('calculateDomain', () => {
  it.each([
    [1000, 500, { min: 0, max: 1160 }],
    [-750, 250, { min: -910, max: 410 }],
  ])('leaves room for the labels of %i and %i fils', (firstFils, secondFils, expectedDomain) => {
    const point = { ...getMonthPeriod('2027-01-01'), firstFils, secondFils };

    expect(calculateDomain([point])).toEqual(expectedDomain);
  });
});

describe('formatCompactAmount', () => {
  it.each([
    [0, '0'],
    [25, '0.25'],
    [81049, '810'],
    [104049, '1.04K'],
    [99999999, '1M'],
    [-2205000001, '−22.1M'],
  ])('formats %i fils as "%s"', (fils, expectedText) => {
    expect(formatCompactAmount(fils)).toBe(expectedText);
  });
});
