import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useSchemaForm } from '@/components/form/use-schema-form';
import { Screen } from '@/components/layout/screen';
import { useDiscardGuard } from '@/components/layout/use-discard-guard';
import { Button } from '@/components/ui/button';
import { calculateRefund } from '@/domain/credit-totals';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';
import {
  calculatePayableBalance,
  findCommands,
  type InvoiceView,
  useInvoiceDocuments,
  useOutbox,
  useToday,
} from '@/sync';

import { CreditConfirmSheet } from './credit-confirm-sheet';
import { ReasonFields, RefundFields, ScopeFields } from './credit-note-fields';
import {
  calculateCreditTotals,
  createCreditNoteSchema,
  type CreditNoteFields,
  getCreditNoteFormValues,
  listOpenLines,
} from './credit-note-form';
import { CreditTotalsBar } from './credit-totals-bar';

interface CreditNoteEditorProps {
  invoice: InvoiceView;
  rejectedCreditNoteId: string | undefined;
}

/** Fixed when the editor opens, because the form's lines are indexed by `openLines`. */
function useInitialCreditNote({ invoice, rejectedCreditNoteId }: CreditNoteEditorProps) {
  const { cryptography } = useServices();
  const today = useToday();
  const payments = useInvoiceDocuments('payments', invoice.id);
  const earlierCreditNotes = useInvoiceDocuments('creditNotes', invoice.id);
  const [initialCreditNote] = useState(() => {
    // Reusing the id makes the corrected credit note supersede the rejected one.
    const rejected = findCommands(invoice, 'creditNote.issue').find(
      ({ command }) => command.body.id === rejectedCreditNoteId,
    )?.command.body;
    const openLines = listOpenLines(invoice, earlierCreditNotes);
    const refundMethod =
      rejected?.refundMethod ?? payments.find((payment) => !payment.reversedOn)?.method;
    return {
      id: rejected?.id ?? cryptography.createUuid(),
      openLines,
      balanceFils: calculatePayableBalance(invoice, payments),
      values: getCreditNoteFormValues(openLines, { date: today, ...rejected, refundMethod }),
    };
  });
  return initialCreditNote;
}

export function CreditNoteEditor(props: CreditNoteEditorProps): ReactNode {
  const { invoice } = props;
  const { t } = useTranslation();
  const { submit } = useOutbox();
  const { id, openLines, balanceFils, values } = useInitialCreditNote(props);
  const [fieldsToConfirm, setFieldsToConfirm] = useState<CreditNoteFields | null>(null);
  const form = useSchemaForm({
    defaultValues: values,
    schema: createCreditNoteSchema(t, openLines, balanceFils),
    onSubmit: (fields: CreditNoteFields) => setFieldsToConfirm(fields),
  });
  const hasUnsavedChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const { discardSheet, allowLeaving } = useDiscardGuard(hasUnsavedChanges);
  const currentValues = useStore(form.store, (state) => state.values);
  const totals = calculateCreditTotals(currentValues, openLines, t);
  const refundFils = calculateRefund(totals.totalFils, balanceFils);

  async function issueCreditNote(fields: CreditNoteFields): Promise<void> {
    await submit({ operation: 'creditNote.issue', body: { ...fields, id, invoiceId: invoice.id } });
    setFieldsToConfirm(null);
    allowLeaving();
    router.dismissTo(`/invoices/${invoice.id}?creditNote=${id}`);
  }

  return (
    <Screen
      variant="editor"
      title={t('creditNotes.creditNote')}
      subtitle={invoice.number ?? undefined}
      footer={
        <>
          <CreditTotalsBar totals={totals} vatRegistered={invoice.vatRegistered} />
          <Button label={t('creditNotes.issue')} onPress={() => form.handleSubmit()} />
        </>
      }
    >
      <ScopeFields form={form} invoice={invoice} openLines={openLines} />
      {refundFils > 0 && <RefundFields form={form} refundFils={refundFils} />}
      <ReasonFields form={form} invoice={invoice} />
      {discardSheet}
      {fieldsToConfirm && (
        <CreditConfirmSheet
          invoiceNumber={invoice.number ?? ''}
          fields={fieldsToConfirm}
          totalFils={totals.totalFils}
          balanceFils={balanceFils}
          onConfirm={() => issueCreditNote(fieldsToConfirm)}
          onClose={() => setFieldsToConfirm(null)}
        />
      )}
    </Screen>
  );
}
