import { router } from 'expo-router';

import type { Entitlement } from '@/api/schema';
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
