import { toWhatsAppDigits } from '@/domain/phone';
import { useServices } from '@/services/context';

import { type PrintableDocument, useCreatePdf } from './use-document';

export type ShareChannel = 'whatsApp' | 'email' | 'other';

export interface DocumentShare {
  document: PrintableDocument;
  recipient: { email: string | null; phone: string | null } | null;
  subject: string;
  text: string;
  /** Runs once the PDF was handed to the other app. Delivery cannot be known. */
  onShared?(): unknown;
}

export function useShareDocument(share: DocumentShare): (channel: ShareChannel) => Promise<void> {
  const { sharing } = useServices();
  const createPdf = useCreatePdf();
  return async (channel) => {
    const { document, recipient, subject, text, onShared } = share;
    const attachment = await createPdf(document);
    if (channel === 'whatsApp') {
      await sharing.sendWhatsApp({
        phoneDigits: toWhatsAppDigits(recipient?.phone ?? ''),
        text,
        attachment,
      });
    } else if (channel === 'email') {
      await sharing.sendEmail({
        recipient: recipient?.email ?? null,
        subject,
        body: text,
        attachment,
      });
    } else {
      await sharing.shareFile(attachment);
    }
    await onShared?.();
  };
}

/** Returns a function that prints a document and opens the system share sheet with it. */
export function useExportPdf(): (document: PrintableDocument) => Promise<void> {
  const { sharing } = useServices();
  const createPdf = useCreatePdf();
  return async (document) => sharing.shareFile(await createPdf(document));
}
