import type { ReactNode } from 'react';

import type { CreditNote, Invoice } from '@/api/schema';
import { DetailRow } from '@/components/data/detail-row';
import { SuccessSheet } from '@/components/layout/success-sheet';
import { calculateBalance } from '@/domain/invoice-status';
import { formatMoney } from '@/domain/money';
import { type InvoiceParties, SuccessActions } from '@/features/sharing';
import { useTranslation } from '@/i18n';

import { buildCreditNoteShare } from './credit-note-share';

interface CreditNoteSheetProps {
  creditNote: CreditNote;
  invoice: Invoice;
  parties: InvoiceParties;
  onClose(): void;
}

/** Confirms an issued credit note and offers to send it. */
export function CreditNoteSheet({
  creditNote,
  invoice,
  parties,
  onClose,
}: CreditNoteSheetProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  return (
    <SuccessSheet
      title={t('creditNotes.issued.title', { amount: formatMoney(creditNote.totalFils) })}
      message={t('creditNotes.issued.message', { number: creditNote.number })}
      onClose={onClose}
      footer={
        <SuccessActions
          share={buildCreditNoteShare(creditNote, invoice, parties, translator)}
          whatsAppLabel={t('creditNotes.issued.sendOnWhatsApp')}
          onDone={onClose}
        />
      }
    >
      <DetailRow label={t('payments.receipt.for')} value={invoice.number ?? ''} />
      {creditNote.refundFils > 0 && (
        <DetailRow label={t('creditNotes.refund')} amountFils={creditNote.refundFils} />
      )}
      <DetailRow
        isEmphasized
        label={t('payments.stillOwed')}
        amountFils={calculateBalance(invoice)}
      />
    </SuccessSheet>
  );
}
