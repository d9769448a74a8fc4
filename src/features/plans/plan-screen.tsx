import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Entitlement, Plan } from '@/api/schema';
import { ErrorState } from '@/components/data/error-state';
import { Screen } from '@/components/layout/screen';
import { Notice } from '@/components/ui/notice';
import { DataAgeNotice } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';
import { useCommands, useRefresh, useServerQuery, useToday } from '@/sync';

import { CurrentPlanCard } from './current-plan-card';
import { FinishButton } from './finish-button';
import {
  findExceededKind,
  findRetryableCommands,
  type RetryableCommands,
} from './limited-commands';
import { LimitNotice, RequestNotice, StatusNotice } from './notices';
import { OfferPicker } from './offer-picker';
import { getOfferAction, type Offer, suggestOffer } from './offers';
import { CommonBenefits, PlanComparison } from './plan-comparison';
import { PlanSkeleton } from './plan-skeleton';
import { PurchaseButton } from './purchase-button';
import { RestoreButton } from './restore-button';
import { isAllowed, parseLimitKind } from './usage';
import { useEntitlement } from './use-entitlement';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const { createBillingService } = useServices();
  const { refresh } = useRefresh();
  const plansQuery = useServerQuery(['plans'], (api) => createBillingService(api).getPlans());
  const entitlementQuery = useEntitlement();
  if (plansQuery.data && entitlementQuery.data) {
    return (
      <LoadedPlanScreen plans={plansQuery.data} entitlement={entitlementQuery.data}>
        <DataAgeNotice query={entitlementQuery} />
      </LoadedPlanScreen>
    );
  }
  const error = plansQuery.error ?? entitlementQuery.error;
  return (
    <Screen title={t('plans.title')}>
      {error ? <ErrorState error={error} onRetry={refresh} /> : <PlanSkeleton />}
    </Screen>
  );
}

interface LoadedPlanScreenProps {
  plans: Plan[];
  entitlement: Entitlement;
  /** Shown above everything else. */
  children: ReactNode;
}

function LoadedPlanScreen({ plans, entitlement, children }: LoadedPlanScreenProps): ReactNode {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const params = useLocalSearchParams<{ limit?: string }>();
  const commands = useCommands();
  const today = useToday();
  const [chosenOffer, setChosenOffer] = useState<Offer>();
  const [retrying, setRetrying] = useState<RetryableCommands | null>(null);
  const reason = parseLimitKind(params.limit) ?? findExceededKind(commands);
  const reachedLimit = reason && !isAllowed(entitlement, reason, today) ? reason : undefined;
  const retryable = retrying ?? findRetryableCommands(commands, entitlement, today);
  const retryableCount = retryable.rejected.length;
  const offer = chosenOffer ?? suggestOffer(plans, entitlement, reachedLimit);
  const action = getOfferAction(offer, entitlement);
  const purchaseButton = action !== 'current' && (
    <PurchaseButton offer={offer} action={action} onStart={() => setChosenOffer(offer)} />
  );
  const finishButton = <FinishButton commands={retryable} onRetryingChange={setRetrying} />;
  return (
    <Screen
      title={t('plans.title')}
      onRefresh={refresh}
      footer={retryableCount > 0 ? finishButton : purchaseButton}
    >
      {children}
      {retryableCount > 0 && (
        <Notice
          tone="income"
          icon="checkmark-circle"
          title={t('plans.finish.title')}
          message={t('plans.finish.message', { count: retryableCount })}
        />
      )}
      <RequestNotice entitlement={entitlement} plans={plans} />
      {reachedLimit && <LimitNotice kind={reachedLimit} />}
      <StatusNotice entitlement={entitlement} />
      <CurrentPlanCard entitlement={entitlement} />
      <OfferPicker
        plans={plans}
        currentPlanId={entitlement.effectivePlan.id}
        offer={offer}
        onChange={setChosenOffer}
      />
      {retryableCount > 0 && purchaseButton}
      <PlanComparison plans={plans} selectedPlanId={offer.plan.id} />
      <CommonBenefits />
      <RestoreButton />
    </Screen>
  );
}
