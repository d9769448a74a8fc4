import type { Biometrics } from '@/services/types';

export interface FakeBiometrics extends Biometrics {
  hasEnrollment: boolean;
  shouldAuthenticate: boolean;
  isAppSwitcherProtected: boolean;
  promptMessages: string[];
}

export function createFakeBiometrics(): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    hasEnrollment: true,
    shouldAuthenticate: true,
    isAppSwitcherProtected: false,
    promptMessages: [],
    isEnrolled: async () => biometrics.hasEnrollment,
    async authenticate(promptMessage) {
      biometrics.promptMessages.push(promptMessage);
      return biometrics.hasEnrollment && biometrics.shouldAuthenticate;
    },
    async setAppSwitcherProtection(isEnabled) {
      biometrics.isAppSwitcherProtected = isEnabled;
    },
  };
  return biometrics;
}
