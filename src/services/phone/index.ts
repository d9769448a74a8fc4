import { createOperatorBillingService } from '../billing';
import type { Services } from '../types';
import { phoneBiometrics } from './biometrics';
import { phoneConnectivity } from './connectivity';
import { phoneCryptography } from './cryptography';
import { PhoneDatePicker } from './date-picker';
import { PhoneDocumentPreview } from './document-preview';
import { phoneFileStore } from './files';
import { phonePhotoPicker } from './photos';
import { phonePrinter } from './printer';
import { phoneKeyValueStorage, phoneSecureStorage } from './storage';
import { systemSharing } from './system-sharing';

/** The services whose native modules are all part of Expo Go. */
export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    secureStorage: phoneSecureStorage,
    keyValueStorage: phoneKeyValueStorage,
    cryptography: phoneCryptography,
    connectivity: phoneConnectivity,
    files: phoneFileStore,
    printer: phonePrinter,
    sharing: systemSharing,
    photos: phonePhotoPicker,
    biometrics: phoneBiometrics,
    createBillingService: createOperatorBillingService,
    DatePicker: PhoneDatePicker,
    DocumentPreview: PhoneDocumentPreview,
  };
}
