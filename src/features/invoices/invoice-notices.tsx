import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { InvoiceInput } from '@/api/schema';
import { showToast } from '@/components/ui/toast';
import { QueuedCreditNoteNotice } from '@/features/credit-notes';
import { QueuedPaymentNotice } from '@/features/payments';
import { QueuedNotice, RejectedNotice } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';
import {
  createIssueCommands,
  findCommands,
  type InvoiceView,
  type QueuedCommandOf,
  useOutbox,
} from '@/sync';

type DraftCommand = QueuedCommandOf<'invoice.saveDraft' | 'invoice.issue'>;

function getDraftContent({ command }: DraftCommand): InvoiceInput {
  if (command.operation === 'invoice.saveDraft') return command.body;
  const [draftSave] = createIssueCommands(command.id, command.body);
  return draftSave.body;
}

/** Opens a rejected draft's content: as a new draft when another phone has issued the invoice. */
function useEditRejectedDraft(invoice: InvoiceView): (rejected: DraftCommand) => Promise<void> {
  const { t } = useTranslation();
  const { cryptography } = useServices();
  const { enqueue, discard } = useOutbox();
  return async (rejected) => {
    if (invoice.issuedAt === null) return router.push(`/invoices/edit?id=${invoice.id}`);
    const id = cryptography.createUuid();
    await enqueue({ operation: 'invoice.saveDraft', id, body: getDraftContent(rejected) });
    await discard(rejected.commandId);
    showToast({ message: t('invoices.queued.keptAsDraft') });
    router.push(`/invoices/edit?id=${id}`);
  };
}

/** Everything about the invoice that is waiting for the server, or that the server rejected. */
export function InvoiceNotices({ invoice }: { invoice: InvoiceView }): ReactNode {
  const { t } = useTranslation();
  const editRejectedDraft = useEditRejectedDraft(invoice);
  return (
    <>
      {findCommands(invoice, 'invoice.saveDraft').map((queued) => (
        <RejectedNotice
          key={queued.commandId}
          command={queued.state === 'rejected' ? queued : null}
          onEdit={() => editRejectedDraft(queued)}
        />
      ))}
      {findCommands(invoice, 'invoice.issue').map((queued) => (
        <QueuedNotice
          key={queued.commandId}
          command={queued}
          title={t('invoices.queued.issue')}
          message={t(
            queued.command.body.payment
              ? 'invoices.queued.issueWithPaymentMessage'
              : 'invoices.queued.issueMessage',
          )}
          rejectedTitle={t('invoices.queued.issueRejected')}
          onEdit={() => editRejectedDraft(queued)}
        />
      ))}
      {findCommands(invoice, 'invoice.void').map((queued) => (
        <QueuedNotice
          key={queued.commandId}
          command={queued}
          title={t('invoices.queued.void')}
          message={t('invoices.queued.voidMessage')}
          rejectedTitle={t('invoices.queued.voidRejected')}
        />
      ))}
      {findCommands(invoice, 'payment.record').map((queued) => (
        <QueuedPaymentNotice key={queued.commandId} queued={queued} />
      ))}
      {findCommands(invoice, 'creditNote.issue').map((queued) => (
        <QueuedCreditNoteNotice key={queued.commandId} queued={queued} />
      ))}
      {[
        ...findCommands(invoice, 'invoice.deleteDraft'),
        ...findCommands(invoice, 'invoice.markShared'),
      ].map((queued) => (
        <RejectedNotice
          key={queued.commandId}
          command={queued.state === 'rejected' ? queued : null}
        />
      ))}
    </>
  );
}
