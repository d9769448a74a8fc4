import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionSheet } from '@/components/layout/action-sheet';
import { ConfirmSheet } from '@/components/layout/confirm-sheet';
import { navigateBack } from '@/components/layout/header';
import { showToast } from '@/components/ui/toast';
import { hasCreditableValue } from '@/features/credit-notes';
import { useTranslation } from '@/i18n';
import { hasWaitingCommand, type InvoiceView, useOutbox } from '@/sync';

interface MenuProps {
  invoice: InvoiceView;
  onClose(): void;
}

export function isEditableDraft(invoice: InvoiceView): boolean {
  return invoice.issuedAt === null && !hasWaitingCommand(invoice, 'invoice.issue');
}

export function InvoiceMenu({
  invoice,
  onVoid,
  onDelete,
  onClose,
}: MenuProps & { onVoid(): void; onDelete(): void }): ReactNode {
  const { t } = useTranslation();
  const isCorrectable = hasCreditableValue(invoice) && !hasWaitingCommand(invoice, 'invoice.void');
  return (
    <ActionSheet
      title={invoice.number ?? t('invoices.draft.title')}
      onClose={onClose}
      actions={[
        {
          label: t('invoices.duplicate'),
          description: t('invoices.duplicateHint'),
          icon: 'copy-outline',
          onPress: () => router.push(`/invoices/edit?duplicateOf=${invoice.id}`),
        },
        isCorrectable && {
          label: t('creditNotes.issue'),
          description: t('invoices.creditHint'),
          icon: 'return-down-back-outline',
          onPress: () => router.push(`/credit-notes/edit?invoiceId=${invoice.id}`),
        },
        isCorrectable && {
          label: t('invoices.void.action'),
          description: t('invoices.void.hint'),
          icon: 'ban-outline',
          isDestructive: true,
          onPress: onVoid,
        },
        isEditableDraft(invoice) && {
          label: t('invoices.draft.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
    />
  );
}

export function DeleteDraftSheet({ invoice, onClose }: MenuProps): ReactNode {
  const { t } = useTranslation();
  const { enqueue } = useOutbox();

  async function deleteDraft(): Promise<void> {
    // Leaving first keeps the screen from showing its not-found state on the way out.
    onClose();
    navigateBack();
    await enqueue({ operation: 'invoice.deleteDraft', id: invoice.id });
    showToast({ message: t('invoices.draft.deleted') });
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('invoices.draft.deleteTitle')}
      message={t('invoices.draft.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={deleteDraft}
      onClose={onClose}
    />
  );
}
