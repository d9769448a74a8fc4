import type { CreditNote, Invoice } from '@/api/schema';
import { renderCreditNoteHtml } from '@/documents';
import { formatMoney } from '@/domain/money';
import { buildShareMessage, type DocumentShare, type InvoiceParties } from '@/features/sharing';
import type { Translator } from '@/i18n';

export function buildCreditNoteShare(
  creditNote: CreditNote,
  invoice: Invoice,
  parties: InvoiceParties,
  translator: Translator,
): DocumentShare {
  const { t } = translator;
  const { number, totalFils, refundFils } = creditNote;
  const sentences = [
    t('creditNotes.share.attached', {
      number,
      amount: formatMoney(totalFils),
      invoiceNumber: invoice.number ?? '',
    }),
    refundFils > 0 && t('creditNotes.share.refund', { amount: formatMoney(refundFils) }),
  ];
  return {
    ...buildShareMessage(
      { subjectKey: 'creditNotes.share.subject', number, sentences },
      parties,
      translator,
    ),
    document: {
      title: number,
      logoPath: parties.seller.logoPath,
      render: (assets) => renderCreditNoteHtml({ ...parties, creditNote, invoice }, assets),
    },
  };
}
