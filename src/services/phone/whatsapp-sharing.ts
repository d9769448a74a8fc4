// react-native-share throws on import without its native module: only production.ts may load this.
import { Platform } from 'react-native';
import Share, { Social } from 'react-native-share';

import { trackExternalLaunch } from '../external-activity';
import type { Sharing, WhatsAppMessage } from '../types';
import { systemSharing } from './system-sharing';

// An owner who has both apps talks to customers in WhatsApp Business, so it comes first.
const WHATSAPP_APPS = [
  { packageName: 'com.whatsapp.w4b', social: Social.Whatsappbusiness },
  { packageName: 'com.whatsapp', social: Social.Whatsapp },
] as const;

/** Extends `systemSharing`: on Android, opens the WhatsApp chat with the file attached. */
export const whatsAppSharing: Sharing = { ...systemSharing, sendWhatsApp };

async function sendWhatsApp(message: WhatsAppMessage): Promise<void> {
  const { phoneDigits, text, attachment } = message;
  if (Platform.OS !== 'android' || !attachment) return systemSharing.sendWhatsApp(message);

  // shareSingle opens the Play Store when its target is not installed.
  const app = await findInstalledApp();
  if (!app) return systemSharing.sendWhatsApp(message);

  await trackExternalLaunch(
    Share.shareSingle({
      social: app.social,
      url: attachment.uri,
      type: attachment.mimeType,
      message: text,
      // The native module tests for the key, and would address a null value as "null".
      ...(phoneDigits && { whatsAppNumber: phoneDigits }),
    }),
  );
}

async function findInstalledApp(): Promise<(typeof WHATSAPP_APPS)[number] | null> {
  for (const app of WHATSAPP_APPS) {
    const { isInstalled } = await Share.isPackageInstalled(app.packageName);
    if (isInstalled) return app;
  }
  return null;
}
