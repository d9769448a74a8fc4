import type { EmailMessage, LocalFile, Sharing, WhatsAppMessage } from '@/services/types';

export interface FakeSharing extends Sharing {
  sharedFiles: LocalFile[];
  whatsAppMessages: WhatsAppMessage[];
  emailMessages: EmailMessage[];
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedFiles: [],
    whatsAppMessages: [],
    emailMessages: [],
    shareFile: async (file) => void sharing.sharedFiles.push(file),
    sendWhatsApp: async (message) => void sharing.whatsAppMessages.push(message),
    sendEmail: async (message) => void sharing.emailMessages.push(message),
  };
  return sharing;
}
