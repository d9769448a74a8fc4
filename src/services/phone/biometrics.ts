import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { trackExternalActivity } from '../external-activity';
import type { Biometrics } from '../types';

const MAXIMUM_BLUR_INTENSITY = 1;

export const phoneBiometrics: Biometrics = {
  // isEnrolledAsync is not used because it is false on a phone that has only a passcode.
  async isEnrolled() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    return level !== LocalAuthentication.SecurityLevel.NONE;
  },
  async authenticate(promptMessage) {
    const result = await trackExternalActivity(
      LocalAuthentication.authenticateAsync({ promptMessage }),
    );
    return result.success;
  },
  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android hides the preview through FLAG_SECURE, which also blocks screenshots.
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
