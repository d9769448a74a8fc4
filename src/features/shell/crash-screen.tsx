import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/data/empty-state';
import { LanguageProvider, useTranslation } from '@/i18n';

/** Replaces the root layout after a render error, so it brings its own language. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => void hideSplashScreen(), []);
  return (
    <LanguageProvider>
      <CrashMessage onRetry={retry} />
    </LanguageProvider>
  );
}

function CrashMessage({ onRetry }: { onRetry(): Promise<void> }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon="alert"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}
