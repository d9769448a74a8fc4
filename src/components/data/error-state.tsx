import type { ReactNode } from 'react';

import { NetworkError } from '@/api/errors';
import { useTranslation } from '@/i18n';
import { describeError } from '@/i18n/describe-error';

import { EmptyState } from './empty-state';

/** A failed load: its cause and a retry button. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  const { t } = useTranslation();
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert'}
      tone={isOffline ? 'warning' : 'danger'}
      title={t('common.loadFailed')}
      message={describeError(error, t)}
      action={{ label: t('common.retry'), icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}
