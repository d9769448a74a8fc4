import { getTradeName } from '@/domain/trade-name';
import type { Translator } from '@/i18n/translator';

import type { InvoiceParties } from './use-invoice-parties';
import type { DocumentShare } from './use-share-document';

interface MessageContent {
  subjectKey: `${'invoices' | 'payments' | 'creditNotes'}.share.subject`;
  number: string;
  /** `false` entries are skipped. */
  sentences: (string | false)[];
}

/** Addresses `sentences` to the customer and signs them with the seller's name. */
export function buildShareMessage(
  { subjectKey, number, sentences }: MessageContent,
  { seller, customer, recipient }: InvoiceParties,
  { t, language }: Translator,
): Pick<DocumentShare, 'recipient' | 'subject' | 'text'> {
  const business = getTradeName(seller, language);
  const paragraphs = [
    customer ? t('sharing.greetingWithName', { name: customer.name }) : t('sharing.greeting'),
    sentences.filter(Boolean).join(' '),
    `${t('sharing.closing')}\n${business}`,
  ];
  return { recipient, subject: t(subjectKey, { number, business }), text: paragraphs.join('\n\n') };
}
