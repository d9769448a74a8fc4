import type { Biometrics } from '@/services/types';

const SCENARIO_KEY = 'dirhami.dev.biometrics';

/** Succeeds unless `localStorage['dirhami.dev.biometrics']` is `failed` or `not-enrolled`. */
export const browserBiometrics: Biometrics = {
  isEnrolled: async () => localStorage.getItem(SCENARIO_KEY) !== 'not-enrolled',
  authenticate: async () =>
    !['failed', 'not-enrolled'].includes(localStorage.getItem(SCENARIO_KEY) ?? ''),
  // A browser has no app switcher.
  setAppSwitcherProtection: async () => {},
};
