import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '@/components/layout/header';
import { ScreenBody } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { SignOutSheet } from '@/features/auth';
import { useTranslation } from '@/i18n';
import { useSession } from '@/sync';

interface OnboardingFrameProps {
  subtitle?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The welcome header, with the account and a way out of it. It shrinks for the keyboard. */
export function OnboardingFrame({ subtitle, footer, children }: OnboardingFrameProps): ReactNode {
  const { t } = useTranslation();
  const { email } = useSession();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <View className="flex-1 bg-background">
      <LightStatusBar />
      <View className="rounded-b-sheet bg-header px-4" style={{ paddingTop: insets.top + 4 }}>
        <View className="-me-2 flex-row items-center gap-2">
          <Text variant="secondary" color="on-header-muted" numberOfLines={1} className="flex-1">
            {email}
          </Text>
          <Button
            variant="header"
            label={t('settings.signOut.label')}
            onPress={() => setIsSigningOut(true)}
          />
        </View>
        {!isKeyboardVisible && (
          <View className="gap-0.5 pb-5">
            <Text role="heading" variant="title" color="on-header">
              {t('business.onboarding.title')}
            </Text>
            {subtitle !== undefined && (
              <Text variant="secondary" color="on-header-muted">
                {subtitle}
              </Text>
            )}
          </View>
        )}
      </View>
      <ScreenBody footer={footer}>{children}</ScreenBody>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </View>
  );
}
