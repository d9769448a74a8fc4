import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/layout/screen';
import { Button, type ButtonProps } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { InvoiceCreditNotes } from '@/features/credit-notes';
import { InvoicePayments } from '@/features/payments';
import { DocumentCard, InvoiceLoader, type InvoiceParties, ShareButtons } from '@/features/sharing';
import { useTranslation } from '@/i18n';
import { hasWaitingCommand, type InvoiceView, usePayableBalance, useRefresh } from '@/sync';

import { BalanceCard } from './balance-card';
import { InvoiceFacts } from './invoice-facts';
import { DeleteDraftSheet, InvoiceMenu, isEditableDraft } from './invoice-menu';
import { InvoiceNotices } from './invoice-notices';
import { OutcomeSheet } from './outcome-sheet';
import { useInvoiceShare } from './use-invoice-share';
import { VoidSheet } from './void-sheet';

export function InvoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <InvoiceLoader invoiceId={id} title={t('invoices.invoice')}>
      {(invoice, parties) => <InvoiceDetail invoice={invoice} parties={parties} />}
    </InvoiceLoader>
  );
}

function usePrimaryAction(invoice: InvoiceView): ButtonProps | null {
  const { t } = useTranslation();
  const payableFils = usePayableBalance(invoice.id);
  if (isEditableDraft(invoice)) {
    return {
      label: t('invoices.draft.edit'),
      onPress: () => router.push(`/invoices/edit?id=${invoice.id}`),
    };
  }
  if (payableFils === 0 || hasWaitingCommand(invoice, 'invoice.void')) return null;
  return {
    label: t('payments.record'),
    onPress: () => router.push(`/payments/edit?invoiceId=${invoice.id}`),
  };
}

function InvoiceDetail({ invoice, parties }: { invoice: InvoiceView; parties: InvoiceParties }) {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const [openSheet, setOpenSheet] = useState<'menu' | 'void' | 'delete' | null>(null);
  const share = useInvoiceShare(invoice, parties);
  const primaryAction = usePrimaryAction(invoice);
  const sheetProps = { invoice, onClose: () => setOpenSheet(null) };
  return (
    <Screen
      title={share.document.title}
      subtitle={parties.customer?.name ?? t('common.walkInCustomer')}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          onPress={() => setOpenSheet('menu')}
        />
      }
      footer={primaryAction && <Button {...primaryAction} />}
      onRefresh={refresh}
    >
      <InvoiceNotices invoice={invoice} />
      <BalanceCard invoice={invoice} />
      <DocumentCard document={share.document} />
      {invoice.issuedAt !== null && <ShareButtons share={share} />}
      <InvoicePayments invoiceId={invoice.id} />
      <InvoiceCreditNotes invoiceId={invoice.id} />
      <InvoiceFacts invoice={invoice} />
      {openSheet === 'menu' && (
        <InvoiceMenu
          {...sheetProps}
          onVoid={() => setOpenSheet('void')}
          onDelete={() => setOpenSheet('delete')}
        />
      )}
      {openSheet === 'void' && <VoidSheet {...sheetProps} />}
      {openSheet === 'delete' && <DeleteDraftSheet {...sheetProps} />}
      {openSheet === null && <OutcomeSheet invoice={invoice} parties={parties} />}
    </Screen>
  );
}
