import { router, useLocalSearchParams } from 'expo-router';

import { navigateBack } from '@/components/layout/header';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { showToast } from '@/components/ui/toast';
import { getToday } from '@/domain/dates';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';
import { createIssueCommands, type Outcome, useOutbox } from '@/sync';

import { useDraftContext, useEditor, useSavedInvoice } from '../editor-context';
import { buildInvoiceInput, buildIssueInput } from '../model/draft-rules';

interface DraftSaving {
  saveDraft(): Promise<void>;
  /** For a draft whose own id was issued meanwhile. */
  saveAsNewDraft(): Promise<void>;
}

export function useSaveDraft(): DraftSaving {
  const { t } = useTranslation();
  const { cryptography } = useServices();
  const { enqueue, discard } = useOutbox();
  const { store, closeEditor } = useEditor();
  const context = useDraftContext();
  const rejectedCommand = useSavedInvoice()?.sync?.rejectedCommand;

  async function enqueueDraft(id: string): Promise<void> {
    const body = buildInvoiceInput(store.getDraft(), context);
    await enqueue({ operation: 'invoice.saveDraft', id, body });
    playSuccessHaptic();
    closeEditor();
  }

  return {
    async saveDraft() {
      await enqueueDraft(store.getDraft().invoiceId);
      showToast({ message: t('editor.draftSaved') });
      navigateBack();
    },
    async saveAsNewDraft() {
      const id = cryptography.createUuid();
      await enqueueDraft(id);
      if (rejectedCommand?.error?.code === 'INVOICE_ALREADY_ISSUED') {
        await discard(rejectedCommand.commandId);
      }
      router.replace(`/invoices/${id}`);
    },
  };
}

/** Returns a function that issues the draft, and leaves the editor unless the user must fix it. */
export function useIssueDraft(): () => Promise<void> {
  const { t } = useTranslation();
  const { cryptography } = useServices();
  const { submit } = useOutbox();
  const { store, closeEditor } = useEditor();
  const context = useDraftContext();
  // A saved draft is edited from its own screen, which must not appear twice in the history.
  const { id: editedDraftId } = useLocalSearchParams<{ id?: string }>();
  const showInvoice = editedDraftId ? router.dismissTo : router.replace;

  function handleOutcome(outcome: Outcome, invoiceId: string, paymentId?: string): void {
    if (outcome.status === 'rejected' && outcome.error.code !== 'LIMIT') {
      showToast({ message: t(`errors.${outcome.error.code}`), isError: true });
      return;
    }
    closeEditor();
    if (outcome.status === 'confirmed') {
      playSuccessHaptic();
      showInvoice(`/invoices/${invoiceId}?issued=1${paymentId ? `&receipt=${paymentId}` : ''}`);
      return;
    }
    showInvoice(`/invoices/${invoiceId}`);
    if (outcome.status === 'rejected') {
      // An issue is also held by a new customer that exceeded the plan's limit.
      const isCustomerLimit = context.customer?.sync?.error?.code === 'LIMIT';
      router.push(`/plan?limit=${isCustomerLimit ? 'customers' : 'invoices'}`);
    }
  }

  return async () => {
    const draft = store.getDraft();
    const currentContext = { ...context, today: getToday() };
    const body = buildIssueInput(draft, currentContext, cryptography.createUuid());
    store.updateState({ phase: 'submitting' });
    try {
      const outcome = await submit(...createIssueCommands(draft.invoiceId, body));
      handleOutcome(outcome, draft.invoiceId, body.payment?.id);
    } finally {
      if (store.getState().phase === 'submitting') store.updateState({ phase: 'editing' });
    }
  };
}
