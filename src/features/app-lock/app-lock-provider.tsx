import { createContext, type ReactNode, use, useEffect } from 'react';
import { View } from 'react-native';

import { useIsAnyModalPresented } from '@/components/layout/modal-queue';
import { OverlayLockContext } from '@/components/layout/overlay';
import { useServices } from '@/services/context';
import { useSession } from '@/sync';

import { LockScreen } from './lock-screen';
import { PrivacyCover } from './privacy-cover';
import { useLockSetting } from './use-lock-setting';
import { useIsAppInactive, useLockState } from './use-lock-state';

interface AppLock {
  isEnabled: boolean;
  /** The caller authenticates the user first. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  const appLock = use(AppLockContext);
  if (!appLock) throw new Error('useAppLock was called outside AppLockProvider');
  return appLock;
}

/**
 * Draws the lock above `children`. They stay mounted, so a deep link or a half-filled form is still
 * there after unlocking, and no route can get past the lock.
 */
export function AppLockProvider({ children }: { children: ReactNode }): ReactNode {
  const { biometrics } = useServices();
  const { status } = useSession();
  const setting = useLockSetting();
  const { needsAuthentication, returnCount, markAuthenticated } = useLockState();
  const isAppInactive = useIsAppInactive();
  const isModalPresented = useIsAnyModalPresented();

  const isSignedIn = status === 'signedIn';
  const isSettingUnknown = isSignedIn && setting.isEnabled === undefined;
  const isEnabled = isSignedIn && setting.isEnabled === true;
  const isLocked = isEnabled && needsAuthentication;
  const isContentHidden = isSettingUnknown || isLocked;

  useEffect(() => {
    if (!isEnabled) return;
    void biometrics.setAppSwitcherProtection(true);
    return () => void biometrics.setAppSwitcherProtection(false);
  }, [biometrics, isEnabled]);

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    markAuthenticated();
    await setting.saveSetting(shouldEnable);
  }

  const lockScreen = isLocked && (
    <LockScreen
      key={returnCount}
      onUnlocked={markAuthenticated}
      onDisable={() => setEnabled(false)}
    />
  );
  return (
    <AppLockContext value={{ isEnabled, setEnabled }}>
      <OverlayLockContext value={{ isContentHidden, lockScreen }}>
        <View
          aria-hidden={isContentHidden}
          // Flattening this view only while it is shown would move the navigator to a new parent.
          collapsable={false}
          style={{ flex: 1, opacity: isContentHidden ? 0 : 1 }}
        >
          {children}
        </View>
      </OverlayLockContext>
      {!isModalPresented && lockScreen}
      {(isSettingUnknown || (isEnabled && isAppInactive && !isLocked)) && <PrivacyCover />}
    </AppLockContext>
  );
}
