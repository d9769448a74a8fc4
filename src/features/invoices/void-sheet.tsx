import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/layout/confirm-sheet';
import { Sheet } from '@/components/layout/sheet';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useTranslation } from '@/i18n';
import { hasWaitingCommand, type InvoiceView, useBusiness, useOutbox, useToday } from '@/sync';

import { findVoidCaution, findVoidRefusal } from './void-rules';

interface VoidSheetProps {
  invoice: InvoiceView;
  onClose(): void;
}

/** Confirms a void, recommends a credit note first, or explains why only a credit note will do. */
export function VoidSheet({ invoice, onClose }: VoidSheetProps): ReactNode {
  const { t } = useTranslation();
  const { submit } = useOutbox();
  const caution = findVoidCaution(invoice, useBusiness()?.vatCycle ?? null, useToday());
  const refusal = findVoidRefusal(invoice, {
    hasPayment: hasWaitingCommand(invoice, 'payment.record'),
    hasCreditNote: hasWaitingCommand(invoice, 'creditNote.issue'),
  });
  const number = invoice.number ?? '';

  function openCreditNoteEditor(): void {
    onClose();
    router.push(`/credit-notes/edit?invoiceId=${invoice.id}`);
  }

  async function voidInvoice(): Promise<void> {
    const outcome = await submit({ operation: 'invoice.void', id: invoice.id });
    onClose();
    if (outcome.status === 'confirmed') showToast({ message: t('invoices.void.done', { number }) });
  }

  if (refusal) {
    return (
      <ConfirmSheet
        title={t('invoices.void.refusedTitle')}
        message={t(`invoices.void.${refusal}`)}
        confirmLabel={t('creditNotes.issue')}
        cancelLabel={t('invoices.void.keep')}
        onConfirm={openCreditNoteEditor}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('invoices.void.title', { number })}
      onClose={onClose}
      footer={
        <>
          {caution && <Button label={t('creditNotes.issue')} onPress={openCreditNoteEditor} />}
          <Button
            variant="danger"
            label={t(caution ? 'invoices.void.anyway' : 'invoices.void.action')}
            onPress={voidInvoice}
          />
          <Button variant="secondary" label={t('invoices.void.keep')} onPress={onClose} />
        </>
      }
    >
      <Text color="muted">{t('invoices.void.message')}</Text>
      {caution && (
        <Notice
          tone="warning"
          title={t('invoices.void.recommendedTitle')}
          message={t(`invoices.void.${caution}`)}
        />
      )}
    </Sheet>
  );
}
