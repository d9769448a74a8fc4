import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/data/empty-state';
import { ErrorState } from '@/components/data/error-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n';
import { NetworkError, useRefresh, useSyncStatus } from '@/sync';

import { OnboardingFrame } from './onboarding-frame';

export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const { isOnline, isSyncing, firstSyncProgress, lastError } = useSyncStatus();
  const error = lastError ?? (isOnline ? null : new NetworkError());
  const title = t('business.firstSync.title');
  return (
    <OnboardingFrame>
      <View className="grow justify-center pb-12">
        {error && !isSyncing ? (
          <ErrorState error={error} onRetry={refresh} />
        ) : (
          <>
            <EmptyState
              icon="cloud-download"
              title={title}
              message={t('business.firstSync.message')}
            />
            <View className="w-56 gap-2 self-center">
              <ProgressBar ratio={firstSyncProgress} label={title} color="primary" />
              <Text aria-hidden variant="secondary" color="muted" align="center">
                {t('business.firstSync.percent', { percent: Math.round(firstSyncProgress * 100) })}
              </Text>
            </View>
          </>
        )}
      </View>
    </OnboardingFrame>
  );
}
