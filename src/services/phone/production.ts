import type { Services } from '../types';
import { requireHttpsUrl } from './api-url';
import { createPhoneServices } from './index';
import { whatsAppSharing } from './whatsapp-sharing';

/** The services of a store build. Expo Go and the browser cannot load this module. */
export function createProductionServices(apiUrl: string | undefined): Services {
  return { ...createPhoneServices(requireHttpsUrl(apiUrl)), sharing: whatsAppSharing };
}
