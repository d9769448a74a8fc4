import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';
import { useApi, useRefresh } from '@/sync';

export function RestoreButton(): ReactNode {
  const { t } = useTranslation();
  const billing = useServices().createBillingService(useApi());
  const { refresh } = useRefresh();

  async function restorePlan(): Promise<void> {
    const planId = (await billing.restore()).effectivePlan.id;
    await refresh();
    const messageKey = planId === 'free' ? 'plans.restore.notFound' : 'plans.restore.found';
    showToast({ message: t(messageKey, { plan: t(`plans.names.${planId}`) }) });
  }

  return <Button variant="link" label={t('plans.restore.action')} onPress={restorePlan} />;
}
