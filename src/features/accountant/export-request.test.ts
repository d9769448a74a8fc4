import { calculateProgress, getExportFileName, getExportPath } from './export-request';

const period = { startDate: '2026-01-01', endDate: '2026-12-31' };

it('puts the period in the path', () => {
  expect(getExportPath({ kind: 'accountant', period })).toBe(
    '/exports/accountant?startDate=2026-01-01&endDate=2026-12-31',
  );
});

it('names an all-time export after today', () => {
  expect(getExportFileName({ kind: 'accountant', period: null }, '2027-03-15')).toBe(
    'Dirhami-records-2027-03-15.zip',
  );
});

it('measures progress against the estimate', () => {
  expect(calculateProgress(250, 1000)).toBe(0.25);
});

it('keeps progress below 1 when the file exceeds the estimate', () => {
  expect(calculateProgress(4000, 1000)).toBeCloseTo(0.96);
});
