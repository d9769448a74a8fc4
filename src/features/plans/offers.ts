import type { BillingPeriod, Entitlement, Plan } from '@/api/schema';

import { isUsageKind, type LimitKind } from './usage';

export interface Offer {
  plan: Plan;
  period: BillingPeriod;
}

/** What taking an offer does. `current` and `requested` leave nothing to do. */
export type OfferAction = 'upgrade' | 'downgrade' | 'renew' | 'requested' | 'current';

export function getPriceFils({ plan, period }: Offer): number {
  return period === 'annual' ? plan.annualPriceFils : plan.monthlyPriceFils;
}

export function calculateAnnualSavingFils(plan: Plan): number {
  return plan.monthlyPriceFils * 12 - plan.annualPriceFils;
}

export function isUpgrade(plan: Plan, { effectivePlan }: Entitlement): boolean {
  return plan.monthlyPriceFils > effectivePlan.monthlyPriceFils;
}

export function getOfferAction({ plan, period }: Offer, entitlement: Entitlement): OfferAction {
  const { planId, planStatus, effectivePlan, upgradeRequest } = entitlement;
  if (upgradeRequest?.planId === plan.id && upgradeRequest.billingPeriod === period) {
    return 'requested';
  }
  if (plan.id === planId && planId !== 'free' && planStatus !== 'active') return 'renew';
  if (plan.id === effectivePlan.id) return 'current';
  return isUpgrade(plan, entitlement) ? 'upgrade' : 'downgrade';
}

/** The offer to preselect. `plans` is in ascending order of price. */
export function suggestOffer(
  plans: Plan[],
  entitlement: Entitlement,
  reachedLimit: LimitKind | undefined,
): Offer {
  const { planId, planStatus, effectivePlan, upgradeRequest } = entitlement;
  const liftsLimit = (plan: Plan) =>
    !reachedLimit || isUsageKind(reachedLimit) || plan.features.includes(reachedLimit);
  const isSuggested = (plan: Plan) => {
    if (upgradeRequest) return plan.id === upgradeRequest.planId;
    if (planStatus !== 'active' && !reachedLimit) return plan.id === planId;
    return isUpgrade(plan, entitlement) && liftsLimit(plan);
  };
  return {
    plan: plans.find(isSuggested) ?? effectivePlan,
    period: upgradeRequest?.billingPeriod ?? 'monthly',
  };
}
