import { useMemo } from 'react';

import type { Invoice } from '@/api/schema';
import { renderInvoiceHtml } from '@/documents';
import { formatMoney } from '@/domain/money';
import {
  buildShareMessage,
  type DocumentShare,
  type InvoiceParties,
  type PrintableDocument,
} from '@/features/sharing';
import { useTranslation } from '@/i18n';
import { useOutbox, useToday } from '@/sync';

import { describePaymentState } from './invoice-message';

export function useInvoiceShare(invoice: Invoice, parties: InvoiceParties): DocumentShare {
  const translator = useTranslation();
  const { t } = translator;
  const { enqueue } = useOutbox();
  const today = useToday();
  const number = invoice.number ?? t('invoices.draft.title');
  const document = useMemo<PrintableDocument>(
    () => ({
      title: number,
      logoPath: parties.seller.logoPath,
      render: (assets) => renderInvoiceHtml({ ...parties, invoice }, assets),
    }),
    [number, invoice, parties],
  );
  const sentences = [
    t('invoices.share.attached', { number, total: formatMoney(invoice.totalFils) }),
    describePaymentState(invoice, today, translator),
  ];
  const isFirstShare = invoice.firstSharedAt === null && invoice.voidedAt === null;
  return {
    ...buildShareMessage(
      { subjectKey: 'invoices.share.subject', number, sentences },
      parties,
      translator,
    ),
    document,
    onShared: () => isFirstShare && enqueue({ operation: 'invoice.markShared', id: invoice.id }),
  };
}
