import { buildEntitlement, FREE_PLAN, PRO_PLAN, STANDARD_PLAN } from '@test/plan-factories';

import { calculateAnnualSavingFils, getOfferAction, suggestOffer } from './offers';

const PLANS = [FREE_PLAN, STANDARD_PLAN, PRO_PLAN];
const ENTITLEMENTS = {
  free: buildEntitlement(),
  standard: buildEntitlement({ planId: 'standard', effectivePlan: STANDARD_PLAN }),
  pro: buildEntitlement({ planId: 'pro', effectivePlan: PRO_PLAN }),
  pastDue: buildEntitlement({
    planId: 'standard',
    planStatus: 'past_due',
    effectivePlan: STANDARD_PLAN,
  }),
  cancelled: buildEntitlement({ planId: 'pro', planStatus: 'cancelled' }),
  requested: buildEntitlement({
    upgradeRequest: { planId: 'pro', billingPeriod: 'annual', createdAt: '2027-03-15T08:00:00Z' },
  }),
};

it.each([
  ['free', undefined, 'standard', 'upgrade'],
  ['free', 'csvExport', 'pro', 'upgrade'],
  ['standard', 'invoices', 'pro', 'upgrade'],
  ['pro', undefined, 'pro', 'current'],
  ['pastDue', undefined, 'standard', 'renew'],
  ['cancelled', undefined, 'pro', 'renew'],
  ['cancelled', 'invoices', 'standard', 'upgrade'],
  ['requested', undefined, 'pro', 'requested'],
] as const)('for %s at limit %s, suggests %s as %s', (name, limit, planId, action) => {
  const offer = suggestOffer(PLANS, ENTITLEMENTS[name], limit);

  expect([offer.plan.id, getOfferAction(offer, ENTITLEMENTS[name])]).toEqual([planId, action]);
});

it('treats a cheaper plan as a downgrade', () => {
  const offer = { plan: STANDARD_PLAN, period: 'annual' } as const;

  expect(getOfferAction(offer, ENTITLEMENTS.pro)).toBe('downgrade');
});

it('calculates the annual saving', () => {
  expect(calculateAnnualSavingFils(STANDARD_PLAN)).toBe(5800);
});
