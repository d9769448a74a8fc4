import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { AppState, BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';

import { LogoMark } from './privacy-cover';

interface LockScreenProps {
  onUnlocked(): void;
  /** Offered only on a phone with no passcode, whose removal itself needed the passcode. */
  onDisable(): Promise<void>;
}

/** Android's back button leaves the app instead of closing the screens beneath the lock. */
function useExitOnBackPress(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/** Prompts once when it mounts in the foreground, and after that on each press of Unlock. */
export function LockScreen({ onUnlocked, onDisable }: LockScreenProps): ReactNode {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const insets = useSafeAreaInsets();
  const {
    mutate: requestUnlock,
    data: outcome,
    isError,
    isPending,
  } = useMutation({
    async mutationFn() {
      if (!(await biometrics.isEnrolled())) return 'notEnrolled';
      return (await biometrics.authenticate(t('appLock.unlockPrompt'))) ? 'unlocked' : 'failed';
    },
    onSuccess: (result) => result === 'unlocked' && onUnlocked(),
  });
  useExitOnBackPress();

  useEffect(() => {
    Keyboard.dismiss();
    if (AppState.currentState !== 'background') requestUnlock();
  }, [requestUnlock]);

  const isEnrollmentLost = outcome === 'notEnrolled';
  const hasFailed = outcome === 'failed' || isError;
  const hintKey = hasFailed ? 'appLock.failed' : 'appLock.lockedHint';
  return (
    <View
      className="absolute inset-0 bg-header px-4"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom + 24 }}
    >
      <StatusBar style="light" />
      <View className="flex-1 items-center justify-center gap-2 px-4">
        <LogoMark />
        <Text role="heading" variant="title" color="on-header" align="center" className="mt-3">
          {t('appLock.locked')}
        </Text>
        <Text aria-live="polite" color="on-header-muted" align="center">
          {t(isEnrollmentLost ? 'appLock.enrollmentLost' : hintKey)}
        </Text>
      </View>
      {isEnrollmentLost ? (
        <Button variant="secondary" label={t('appLock.continueUnlocked')} onPress={onDisable} />
      ) : (
        <Button
          variant="secondary"
          icon="lock-open-outline"
          label={t('appLock.unlock')}
          isBusy={isPending}
          onPress={() => requestUnlock()}
        />
      )}
    </View>
  );
}
