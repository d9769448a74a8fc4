import type { Services } from '@/services/types';

import { createFakeBillingService } from './billing';
import { createFakeBiometrics } from './biometrics';
import { FakeDatePicker, FakeDocumentPreview } from './components';
import { createFakeConnectivity } from './connectivity';
import { createFakeCryptography } from './cryptography';
import { createFakeFileStore } from './files';
import { createFakePhotoPicker } from './photos';
import { createFakePrinter } from './printer';
import { createFakeSharing } from './sharing';
import { createFakeKeyValueStorage, createFakeSecureStorage } from './storage';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices(apiUrl = 'http://127.0.0.1') {
  return {
    apiUrl,
    secureStorage: createFakeSecureStorage(),
    keyValueStorage: createFakeKeyValueStorage(),
    cryptography: createFakeCryptography(),
    connectivity: createFakeConnectivity(),
    files: createFakeFileStore(),
    printer: createFakePrinter(),
    sharing: createFakeSharing(),
    photos: createFakePhotoPicker(),
    biometrics: createFakeBiometrics(),
    createBillingService: createFakeBillingService,
    DatePicker: FakeDatePicker,
    DocumentPreview: FakeDocumentPreview,
  } satisfies Services;
}
