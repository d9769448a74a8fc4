import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '@/components/layout/header';
import { ScreenBody } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { LANGUAGE_NAMES, useSetLanguage, useTranslation } from '@/i18n';

const LOGO_MARK = require('../../../assets/logo-mark.png');
/** The header does not scroll, so it needs this window height, at normal text size, for a tagline. */
const TAGLINE_MIN_WINDOW_HEIGHT = 660;

interface SignInFrameProps {
  title: string;
  subtitle: string;
  tagline?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The brand header above each step. The tagline is hidden while the keyboard is open. */
export function SignInFrame({
  title,
  subtitle,
  tagline,
  footer,
  children,
}: SignInFrameProps): ReactNode {
  const { t, language } = useTranslation();
  const setLanguage = useSetLanguage();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { height, fontScale } = useWindowDimensions();
  const hasTaglineSpace = !isKeyboardVisible && height / fontScale >= TAGLINE_MIN_WINDOW_HEIGHT;
  const otherLanguage = language === 'en' ? 'ar' : 'en';
  return (
    <View className="flex-1 bg-background">
      <LightStatusBar />
      <View className="rounded-b-sheet bg-header px-4 pb-5" style={{ paddingTop: insets.top + 20 }}>
        <View className="flex-row items-center gap-2">
          <Image source={LOGO_MARK} contentFit="contain" style={{ width: 40, height: 40 }} />
          <Text variant="title" color="on-header" className="flex-1">
            {t('common.appName')}
          </Text>
          <Button
            variant="header"
            icon="globe-outline"
            label={LANGUAGE_NAMES[otherLanguage]}
            onPress={() => setLanguage(otherLanguage)}
          />
        </View>
        {tagline !== undefined && hasTaglineSpace && (
          <Text variant="title" weight="medium" color="on-header" className="mb-3 mt-8">
            {tagline}
          </Text>
        )}
      </View>
      <ScreenBody footer={footer}>
        <View className="mb-1 mt-2 gap-1">
          <Text role="heading" variant="header">
            {title}
          </Text>
          <Text variant="secondary" color="muted">
            {subtitle}
          </Text>
        </View>
        {children}
      </ScreenBody>
    </View>
  );
}
