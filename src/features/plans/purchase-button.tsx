import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/layout/confirm-sheet';
import { Button } from '@/components/ui/button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { formatMoney } from '@/domain/money';
import { useTranslation } from '@/i18n';
import type { Translate } from '@/i18n/translator';
import { useServices } from '@/services/context';
import { ApiError, NetworkError, useApi, useRefresh } from '@/sync';

import { getPriceFils, type Offer, type OfferAction } from './offers';

interface PurchaseButtonProps {
  offer: Offer;
  action: Exclude<OfferAction, 'current'>;
  /** Fixes the selection, so that the button does not go on to offer the next plan. */
  onStart(): void;
}

function describeFailure(error: unknown, t: Translate): string {
  if (error instanceof ApiError) return t(`errors.${error.code}`);
  const isOffline = error instanceof NetworkError;
  return t(isOffline ? 'plans.purchase.offline' : 'plans.purchase.failedMessage');
}

export function PurchaseButton({ offer, action, onStart }: PurchaseButtonProps): ReactNode {
  const { t, joinParts } = useTranslation();
  const billing = useServices().createBillingService(useApi());
  const { refresh } = useRefresh();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const plan = t(`plans.names.${offer.plan.id}`);
  const label = t(`plans.action.${action}`, { plan });
  const price = formatMoney(getPriceFils(offer));

  async function purchasePlan(): Promise<void> {
    onStart();
    setFailureMessage(null);
    try {
      const outcome = await billing.purchase(offer.plan.id, offer.period);
      await refresh();
      if (outcome !== 'cancelled') playSuccessHaptic();
      showToast({ message: t(`plans.purchase.${outcome}`, { plan }) });
    } catch (error) {
      setFailureMessage(describeFailure(error, t));
    }
    setIsConfirming(false);
  }

  return (
    <>
      {failureMessage === null ? (
        <Text variant="secondary" color="muted" align="center">
          {joinParts(plan, t(`plans.price.${offer.period}`, { price }))}
        </Text>
      ) : (
        <Notice tone="danger" title={t('plans.purchase.failedTitle')} message={failureMessage} />
      )}
      <Button
        label={label}
        isDisabled={action === 'requested'}
        onPress={action === 'downgrade' ? () => setIsConfirming(true) : purchasePlan}
      />
      {isConfirming && (
        <ConfirmSheet
          title={label}
          message={t('plans.downgradeMessage')}
          confirmLabel={label}
          onConfirm={purchasePlan}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
