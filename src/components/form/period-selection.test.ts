import { createPeriodSelection, shiftPeriodSelection } from './period-selection';

describe('createPeriodSelection', () => {
  it('follows the VAT cycle', () => {
    const { period } = createPeriodSelection('vatPeriod', '2027-01-10', 'quarterly_february');

    expect(period).toEqual({ startDate: '2026-11-01', endDate: '2027-01-31' });
  });
});

describe('shiftPeriodSelection', () => {
  it('moves a custom range of whole months by months', () => {
    const period = { startDate: '2027-01-01', endDate: '2027-02-28' };

    expect(shiftPeriodSelection({ kind: 'custom', period }, 1).period).toEqual({
      startDate: '2027-03-01',
      endDate: '2027-04-30',
    });
  });

  it('moves any other custom range by its day count', () => {
    const period = { startDate: '2027-01-04', endDate: '2027-01-10' };

    expect(shiftPeriodSelection({ kind: 'custom', period }, -1).period).toEqual({
      startDate: '2026-12-28',
      endDate: '2027-01-03',
    });
  });
});
