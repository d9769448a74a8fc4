import { buildEntitlement, PRO_PLAN } from '@test/plan-factories';

import { getResetDate, getUsage, isAllowed, parseLimitKind } from './usage';

const TODAY = '2027-03-15';

it.each([
  [7, 'normal'],
  [8, 'near'],
  [9, 'near'],
  [10, 'reached'],
  [40, 'reached'],
])('rates %i of 10 invoices as %s', (invoices, expectedLevel) => {
  const entitlement = buildEntitlement({}, { invoices });

  expect(getUsage(entitlement, 'invoices', TODAY).level).toBe(expectedLevel);
});

it('never warns on an unlimited plan', () => {
  const entitlement = buildEntitlement({ effectivePlan: PRO_PLAN }, { invoices: 5000 });

  expect(getUsage(entitlement, 'invoices', TODAY).level).toBe('normal');
});

it('resets only the monthly counts of an entitlement stored last month', () => {
  const entitlement = buildEntitlement({}, { invoices: 10, customers: 20 });

  expect(isAllowed(entitlement, 'invoices', '2027-04-01')).toBe(true);
  expect(isAllowed(entitlement, 'customers', '2027-04-01')).toBe(false);
});

it('resets on 1 January after 31 December', () => {
  expect(getResetDate('2027-12-31')).toBe('2028-01-01');
});

it('ignores an unknown limit parameter', () => {
  expect(parseLimitKind('constructor')).toBeUndefined();
});
