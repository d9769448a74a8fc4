import { type ApiClient, unwrapResponse } from '@/api';

import type { BillingService } from './types';

/** Billing without a vendor: a purchase is a request to the operator, who then sets the plan. */
export function createOperatorBillingService(api: ApiClient): BillingService {
  const getEntitlement = () => unwrapResponse(api.GET('/plans/entitlement'));
  return {
    getPlans: () => unwrapResponse(api.GET('/plans')),
    async purchase(planId, billingPeriod) {
      await unwrapResponse(api.PUT('/plans/upgrade-request', { body: { planId, billingPeriod } }));
      return 'requested';
    },
    // A plan belongs to the account, not to a phone, so restoring it is a fresh read.
    restore: getEntitlement,
    currentEntitlement: getEntitlement,
  };
}
