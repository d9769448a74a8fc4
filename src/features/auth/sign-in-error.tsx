import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/i18n';
import { describeError } from '@/i18n/describe-error';
import { NetworkError } from '@/sync';

export function SignInError({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  if (error instanceof NetworkError) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title={t('auth.offline')}
        message={t('auth.offlineDetail')}
      />
    );
  }
  return <Notice tone="danger" message={describeError(error, t)} />;
}
