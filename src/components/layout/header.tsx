import { clsx } from 'clsx';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';

import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `tab`: a large title. `stack`: a back arrow. `editor`: a navy bar with a close button. */
  variant?: 'tab' | 'stack' | 'editor';
  /** Buttons at the header's end. On an `editor` they use the `header` variant or `on-header` colour. */
  actions?: ReactNode;
  /** Replaces going back. */
  onClose?(): void;
}

/** Goes back, or to Home when a deep link opened the screen with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Light status bar content for as long as the screen with a navy header is focused. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

export function Header({
  title,
  subtitle,
  variant = 'stack',
  actions,
  onClose = navigateBack,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isEditor = variant === 'editor';
  const isTab = variant === 'tab';
  return (
    <View className={isEditor ? 'bg-header' : 'bg-background'} style={{ paddingTop: insets.top }}>
      {isEditor && <LightStatusBar />}
      <View
        className={clsx('min-h-16 flex-row items-center gap-1 py-1', isTab ? 'px-4' : 'px-1.5')}
      >
        {!isTab && (
          <IconButton
            icon={isEditor ? 'close' : 'chevron-back'}
            label={t(isEditor ? 'common.close' : 'common.back')}
            color={isEditor ? 'on-header' : 'text'}
            onPress={onClose}
          />
        )}
        <View className={clsx('flex-1', !actions && !isTab && 'pe-2.5')}>
          <Text
            role="heading"
            variant={isTab ? 'title' : 'header'}
            color={isEditor ? 'on-header' : 'text'}
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="secondary"
              color={isEditor ? 'on-header-muted' : 'muted'}
              numberOfLines={1}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}
