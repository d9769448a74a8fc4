import { phoneCryptography } from '@/services/phone/cryptography';
import type { Services } from '@/services/types';

import { createFakeBillingService } from '../billing';
import { browserBiometrics } from './biometrics';
import { browserConnectivity } from './connectivity';
import { BrowserDatePicker } from './date-picker';
import { BrowserDocumentPreview } from './document-preview';
import { createBrowserFileStore } from './files';
import { browserPhotoPicker } from './photos';
import { browserPrinter } from './printer';
import { createBrowserSharing } from './sharing';
import { browserSecureStorage, createBrowserKeyValueStorage } from './storage';

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    secureStorage: browserSecureStorage,
    keyValueStorage: createBrowserKeyValueStorage(),
    // expo-crypto uses Web Crypto here, which needs localhost or https.
    cryptography: phoneCryptography,
    connectivity: browserConnectivity,
    files: createBrowserFileStore(),
    printer: browserPrinter,
    sharing: createBrowserSharing(),
    photos: browserPhotoPicker,
    biometrics: browserBiometrics,
    createBillingService: createFakeBillingService,
    DatePicker: BrowserDatePicker,
    DocumentPreview: BrowserDocumentPreview,
  };
}
