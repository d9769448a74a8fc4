import { router } from 'expo-router';

import type { Entitlement, PlanFeature } from '@/api/schema';
import { useServices } from '@/services/context';
import { type ServerQueryResult, useServerQuery } from '@/sync';

import type { LimitKind } from './usage';

export function useEntitlement(): ServerQueryResult<Entitlement> {
  const { createBillingService } = useServices();
  return useServerQuery(['entitlement'], (api) => createBillingService(api).currentEntitlement());
}

export function openPlan(kind?: LimitKind): void {
  router.push(kind ? `/plan?limit=${kind}` : '/plan');
}

/** `isIncluded` is false until the plan is known. */
export function usePlanFeature(feature: PlanFeature): { isIncluded: boolean; openPlan(): void } {
  const features = useEntitlement().data?.effectivePlan.features ?? [];
  return { isIncluded: features.includes(feature), openPlan: () => openPlan(feature) };
}
