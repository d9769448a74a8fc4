import type { VatPeriod } from '@/api/schema';

import { getCurrentStatus } from './periods';

const PERIOD: VatPeriod = {
  startDate: '2026-10-01',
  endDate: '2026-12-31',
  dueDate: '2027-01-28',
  status: 'open',
  netPayableFils: 0,
  vatReturnId: null,
  filedAt: null,
};

describe('getCurrentStatus', () => {
  it.each([
    ['2026-12-31', 'open'],
    ['2027-01-01', 'due'],
    ['2027-01-28', 'due'],
    ['2027-01-29', 'late'],
  ])('on %s is %s, whatever the stored status', (today, expectedStatus) => {
    expect(getCurrentStatus(PERIOD, today)).toBe(expectedStatus);
  });

  it('stays filed after the due date', () => {
    expect(getCurrentStatus({ ...PERIOD, status: 'filed' }, '2027-06-01')).toBe('filed');
  });
});
