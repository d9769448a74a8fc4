import type { LocalFile, Sharing } from '@/services/types';

import { HTML_MIME_TYPE } from './printer';

export interface SharedMessage {
  channel: 'share-sheet' | 'whatsapp' | 'email';
  fileName?: string;
  /** The content of a printed attachment. */
  html?: string;
  recipient?: string | null;
  phoneDigits?: string | null;
  subject?: string;
  text?: string;
}

declare global {
  interface Window {
    /** Every share since the page loaded, oldest first. End-to-end tests read it. */
    dirhamiSharedMessages: SharedMessage[];
  }
}

export function createBrowserSharing(): Sharing {
  window.dirhamiSharedMessages = [];
  return {
    shareFile: (file) => shareMessage({ channel: 'share-sheet' }, file),
    sendWhatsApp: ({ phoneDigits, text, attachment }) =>
      shareMessage({ channel: 'whatsapp', phoneDigits, text }, attachment),
    sendEmail: ({ recipient, subject, body, attachment }) =>
      shareMessage({ channel: 'email', recipient, subject, text: body }, attachment),
  };
}

async function shareMessage(message: SharedMessage, file: LocalFile | undefined): Promise<void> {
  const isHtml = file?.mimeType === HTML_MIME_TYPE;
  const html = isHtml ? await (await fetch(file.uri)).text() : undefined;
  window.dirhamiSharedMessages.push({ ...message, fileName: file?.name, html });
  if (!file) return;

  const link = document.createElement('a');
  link.href = file.uri;
  link.download = isHtml ? file.name.replace(/\.pdf$/, '.html') : file.name;
  link.click();
}
