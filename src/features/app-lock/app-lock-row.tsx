import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { showToast } from '@/components/ui/toast';
import { useTranslation } from '@/i18n';
import { describeError } from '@/i18n/describe-error';
import { useServices } from '@/services/context';

import { useAppLock } from './app-lock-provider';

/** The switch in Settings. Changing it in either direction needs authentication. */
export function AppLockRow(): ReactNode {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { isEnabled, setEnabled } = useAppLock();
  const [isEnrollmentMissing, setIsEnrollmentMissing] = useState(false);

  async function changeSetting(shouldEnable: boolean): Promise<void> {
    const isEnrolled = await biometrics.isEnrolled();
    setIsEnrollmentMissing(!isEnrolled);
    if (!isEnrolled) return setEnabled(false);
    const promptMessage = t(shouldEnable ? 'appLock.enablePrompt' : 'appLock.disablePrompt');
    if (!(await biometrics.authenticate(promptMessage))) {
      return showToast({ message: t('appLock.unchanged'), isError: true });
    }
    await setEnabled(shouldEnable);
    showToast({ message: t(shouldEnable ? 'appLock.enabled' : 'appLock.disabled') });
  }

  const change = useMutation({
    mutationFn: changeSetting,
    onError: (error) => showToast({ message: describeError(error, t), isError: true }),
  });
  return (
    <View className="gap-3 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <Tile icon="lock-closed-outline" />
        <View className="flex-1">
          <SwitchRow
            label={t('appLock.label')}
            description={t('appLock.description')}
            value={change.isPending ? change.variables : isEnabled}
            onChange={(shouldEnable) => change.isPending || change.mutate(shouldEnable)}
          />
          {Platform.OS === 'android' && (
            <Text variant="secondary" color="muted">
              {t('appLock.blocksScreenshots')}
            </Text>
          )}
        </View>
      </View>
      {isEnrollmentMissing && (
        <Notice
          tone="warning"
          title={t('appLock.notEnrolled.title')}
          message={t('appLock.notEnrolled.message')}
        />
      )}
    </View>
  );
}
