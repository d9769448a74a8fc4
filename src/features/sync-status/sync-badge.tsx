import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { useTranslation } from '@/i18n';
import type { RecordSync } from '@/sync';

/** Marks a row whose change the server has not confirmed. */
export function SyncBadge({
  sync,
  pendingLabel,
}: {
  sync: RecordSync;
  pendingLabel?: string;
}): ReactNode {
  const { t } = useTranslation();
  if (sync.error)
    return <Badge tone="danger" icon="alert-circle" label={t('syncStatus.rejected')} />;
  return <Badge icon="cloud-offline-outline" label={pendingLabel ?? t('syncStatus.pending')} />;
}
