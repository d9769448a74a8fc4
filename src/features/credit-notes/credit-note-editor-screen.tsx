import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/data/empty-state';
import { navigateBack } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { InvoiceLoader } from '@/features/sharing';
import { useTranslation } from '@/i18n';
import { hasWaitingCommand, type InvoiceView } from '@/sync';

import { CreditNoteEditor } from './credit-note-editor';
import { hasCreditableValue } from './credit-rules';

/** `creditNoteId` names a rejected credit note to correct. */
export function CreditNoteEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ invoiceId: string; creditNoteId?: string }>();
  return (
    <InvoiceLoader invoiceId={params.invoiceId} title={t('creditNotes.creditNote')}>
      {(invoice) => <GuardedEditor invoice={invoice} rejectedCreditNoteId={params.creditNoteId} />}
    </InvoiceLoader>
  );
}

function findBlockingReason(invoice: InvoiceView): 'nothingLeft' | 'anotherQueued' | null {
  if (!hasCreditableValue(invoice)) return 'nothingLeft';
  // What remains of each line is unknown until the server has answered the queued credit note.
  return hasWaitingCommand(invoice, 'creditNote.issue') ? 'anotherQueued' : null;
}

function GuardedEditor(props: { invoice: InvoiceView; rejectedCreditNoteId: string | undefined }) {
  const { t } = useTranslation();
  // Evaluated once, because the editor's own credit note would block it once queued.
  const [blockingReason] = useState(() => findBlockingReason(props.invoice));
  if (!blockingReason) return <CreditNoteEditor {...props} />;
  return (
    <Screen variant="editor" title={t('creditNotes.creditNote')}>
      <EmptyState
        icon={blockingReason === 'anotherQueued' ? 'cloud-offline' : 'checkmark'}
        title={t(`creditNotes.${blockingReason}.title`)}
        message={t(`creditNotes.${blockingReason}.message`)}
        action={{ label: t('common.back'), variant: 'secondary', onPress: navigateBack }}
      />
    </Screen>
  );
}
