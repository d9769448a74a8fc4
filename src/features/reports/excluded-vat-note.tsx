import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n';
import { useBusiness } from '@/sync';

/** Explains why sales and expenses are below the totals of their documents. */
export function ExcludedVatNote(): ReactNode {
  const { t } = useTranslation();
  if (!useBusiness()?.vatRegistered) return null;
  return (
    <Text variant="caption" color="muted">
      {t('reports.excludesVat')}
    </Text>
  );
}
