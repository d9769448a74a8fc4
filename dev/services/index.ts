import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createPhoneServices } from '@/services/phone';
import type { Services } from '@/services/types';

import { createFakeBillingService } from './billing';
import { createBrowserServices } from './browser';

/** End-to-end tests set this localStorage key to reach a server on a free port. */
const API_URL_OVERRIDE_KEY = 'dirhami.dev.apiUrl';

export function createDevServices(): Services {
  if (Platform.OS === 'web') {
    const apiUrl = localStorage.getItem(API_URL_OVERRIDE_KEY) ?? getApiUrl(location.hostname);
    return createBrowserServices(apiUrl);
  }
  const bundleUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return {
    ...createPhoneServices(getApiUrl(bundleUrl.hostname)),
    createBillingService: createFakeBillingService,
  };
}

/** Returns EXPO_PUBLIC_API_URL, or the dev server's port on the host that served the bundle. */
function getApiUrl(bundleHostname: string): string {
  const apiPort: number = Constants.expoConfig?.extra?.apiPort;
  return process.env.EXPO_PUBLIC_API_URL || `http://${bundleHostname}:${apiPort}`;
}
