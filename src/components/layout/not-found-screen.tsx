import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';

import { EmptyState } from '../data/empty-state';
import { Screen } from './screen';

/** For an unknown link, or a record that no longer exists. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="help"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
