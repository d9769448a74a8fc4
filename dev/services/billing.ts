import type { Client } from 'openapi-fetch';

import { type ApiClient, unwrapResponse } from '@/api';
import type { PlanId } from '@/api/schema';
import { createOperatorBillingService } from '@/services/billing';
import type { BillingService, PurchaseOutcome } from '@/services/types';

interface Json<Body> {
  content: { 'application/json': Body };
}

/** The dev server's own routes, which the OpenAPI file omits. */
interface DevPaths {
  '/dev/billing/purchase': { post: { responses: { 200: Json<PurchaseOutcome | 'failed'> } } };
  '/dev/plan': {
    post: { requestBody: Json<{ planId: PlanId }>; responses: { 200: Json<unknown> } };
  };
}

/** Grants a purchase at once, unless the dev server's page /dev/billing set another outcome. */
export function createFakeBillingService(api: ApiClient): BillingService {
  const devApi = api as unknown as Client<DevPaths>;
  const operatorBilling = createOperatorBillingService(api);
  return {
    ...operatorBilling,
    async purchase(planId, period) {
      const outcome = await unwrapResponse(devApi.POST('/dev/billing/purchase'));
      if (outcome === 'failed') throw new Error(`Simulated payment failure for planId=${planId}`);
      if (outcome === 'requested') return operatorBilling.purchase(planId, period);
      if (outcome === 'granted') {
        await unwrapResponse(devApi.POST('/dev/plan', { body: { planId } }));
      }
      return outcome;
    },
  };
}
