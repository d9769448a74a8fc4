import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/i18n';
import { useLostDocuments, useSyncStatus } from '@/sync';

/** The most urgent of: documents lost in a restore, rejected changes, and being offline. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const { isOnline, pendingCount, rejectedCount } = useSyncStatus();
  const lostCount = useLostDocuments().documents.length;
  const actions = [{ label: t('syncStatus.review'), onPress: () => router.push('/sync') }];

  if (lostCount > 0)
    return (
      <Notice
        tone="danger"
        message={t('syncStatus.lost.banner', { count: lostCount })}
        actions={actions}
      />
    );
  if (rejectedCount > 0)
    return (
      <Notice
        tone="danger"
        message={t('syncStatus.rejectedChanges', { count: rejectedCount })}
        actions={actions}
      />
    );
  if (isOnline) return null;
  if (pendingCount === 0) {
    return <Notice icon="cloud-offline-outline" message={t('syncStatus.offline')} />;
  }
  const message = t('syncStatus.offlineWithChanges', { count: pendingCount });
  return <Notice icon="cloud-offline-outline" message={message} actions={actions} />;
}
