import { canOpenURL, openURL } from 'expo-linking';
import * as MailComposer from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { trackExternalActivity, trackExternalLaunch } from '../external-activity';
import type { EmailMessage, LocalFile, Sharing, WhatsAppMessage } from '../types';

/** Sharing on Expo modules alone. A WhatsApp attachment goes through the share sheet. */
export const systemSharing: Sharing = { shareFile, sendWhatsApp, sendEmail };

function shareFile({ uri, name, mimeType }: LocalFile): Promise<void> {
  return trackExternalActivity(shareAsync(uri, { mimeType, dialogTitle: name }));
}

async function shareText(message: string, subject?: string): Promise<void> {
  // Android reads the subject from `title`, and iOS from `subject`.
  await trackExternalLaunch(Share.share({ message, title: subject }, { subject }));
}

async function sendWhatsApp({ phoneDigits, text, attachment }: WhatsAppMessage): Promise<void> {
  // A whatsapp:// link cannot carry a file.
  if (attachment) return shareFile(attachment);

  const phoneParameter = phoneDigits ? `phone=${encodeURIComponent(phoneDigits)}&` : '';
  const url = `whatsapp://send?${phoneParameter}text=${encodeURIComponent(text)}`;
  // iOS rejects the query in a host app that does not declare the scheme, such as Expo Go.
  const isInstalled = await canOpenURL(url).catch(() => false);
  if (!isInstalled) return shareText(text);
  await trackExternalLaunch(openURL(url));
}

async function sendEmail({ recipient, subject, body, attachment }: EmailMessage): Promise<void> {
  // On iOS the composer needs an account in Apple Mail; other mail apps are in the share sheet.
  if (!(await MailComposer.isAvailableAsync())) {
    return attachment ? shareFile(attachment) : shareText(body, subject);
  }
  await trackExternalActivity(
    MailComposer.composeAsync({
      recipients: recipient ? [recipient] : [],
      subject,
      body,
      attachments: attachment ? [attachment.uri] : [],
    }),
  );
}
