import type { PlanFeature } from '@/api/schema';
import { ApiError, unwrapResponse, useApi } from '@/sync';

import { openPlan, useEntitlement } from './use-entitlement';

interface PlanFeatureAccess {
  /** From the stored entitlement, and false until there is one. */
  isIncluded: boolean;
  /** Asks the server. Resolves with `isIncluded` when it cannot answer, as when offline. */
  checkIncluded(): Promise<boolean>;
  openPlan(): void;
}

export function usePlanFeature(feature: PlanFeature): PlanFeatureAccess {
  const api = useApi();
  const isIncluded = useEntitlement().data?.effectivePlan.features.includes(feature) ?? false;

  async function checkIncluded(): Promise<boolean> {
    try {
      await unwrapResponse(api.GET('/plans/features/{feature}', { params: { path: { feature } } }));
      return true;
    } catch (error) {
      return error instanceof ApiError && error.code === 'LIMIT' ? false : isIncluded;
    }
  }

  return { isIncluded, checkIncluded, openPlan: () => openPlan(feature) };
}
