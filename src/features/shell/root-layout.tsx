import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DirectionRoot } from '@/components/layout/direction-root';
import { iconFontAssets } from '@/components/ui/icon';
import { ToastHost } from '@/components/ui/toast';
import { AppLockProvider } from '@/features/app-lock';
import { LanguageProvider, useTranslation } from '@/i18n';
import { SyncProvider } from '@/sync';
import { fontAssets } from '@/theme/fonts';
import { useColors } from '@/theme/use-colors';

import { SessionNavigator } from './session-navigator';

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  if (fontError) throw fontError;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SyncProvider>
          <LanguageProvider>{areFontsLoaded && <ThemedNavigator />}</LanguageProvider>
        </SyncProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function ThemedNavigator(): ReactNode {
  const { isRtl } = useTranslation();
  const { background, card, text, border, primary } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, background, card, text, border, primary };
  return (
    <ThemeProvider value={{ ...baseTheme, colors }}>
      <LocaleProvider direction={isRtl ? 'rtl' : 'ltr'}>
        <DirectionRoot>
          <StatusBar style="auto" />
          <AppLockProvider>
            <SessionNavigator />
            <ToastHost />
          </AppLockProvider>
        </DirectionRoot>
      </LocaleProvider>
    </ThemeProvider>
  );
}
