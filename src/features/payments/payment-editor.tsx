import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { EditorScreen } from '@/components/form/editor-screen';
import { type SchemaForm, useSchemaForm } from '@/components/form/use-schema-form';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { PAYMENT_METHODS } from '@/domain/enums';
import { formatEditableAmount, formatMoney } from '@/domain/money';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';
import {
  calculatePayableBalance,
  findCommands,
  type RecordView,
  useOutbox,
  useRecords,
  useToday,
} from '@/sync';

import {
  calculateBalanceAfter,
  createPaymentSchema,
  getLatestMethod,
  getPaymentFormValues,
  type PaymentFields,
  type PaymentFormValues,
} from './payment-form';
import { PaymentInvoiceCard } from './payment-invoice-card';

interface PaymentEditorProps {
  invoice: RecordView<'invoices'>;
  rejectedPaymentId: string | undefined;
  onChangeInvoice?(): void;
}

/** Fixed when the editor opens, because queuing this payment lowers the payable balance. */
function useInitialPayment({ invoice, rejectedPaymentId }: PaymentEditorProps) {
  const { cryptography } = useServices();
  const payments = useRecords('payments');
  const today = useToday();
  const [initialPayment] = useState(() => {
    const balanceFils = calculatePayableBalance(invoice, payments);
    // Reusing the id makes the corrected payment supersede the rejected one.
    const rejected = findCommands(invoice, 'payment.record').find(
      ({ command, state }) => state === 'rejected' && command.body.id === rejectedPaymentId,
    )?.command.body;
    const defaults = { amountFils: balanceFils, date: today, method: getLatestMethod(payments) };
    const id = rejected?.id ?? cryptography.createUuid();
    return { id, balanceFils, values: getPaymentFormValues(rejected ?? defaults) };
  });
  return initialPayment;
}

export function PaymentEditor(props: PaymentEditorProps): ReactNode {
  const { invoice, onChangeInvoice } = props;
  const { t } = useTranslation();
  const { submit } = useOutbox();
  const today = useToday();
  const { id, balanceFils, values } = useInitialPayment(props);
  const form = useSchemaForm({
    defaultValues: values,
    schema: createPaymentSchema(t, balanceFils),
    onSubmit: (fields) =>
      submit({ operation: 'payment.record', body: { ...fields, id, invoiceId: invoice.id } }),
  });
  const hasUnsavedChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const methodOptions = PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`common.paymentMethod.${value}`),
  }));
  return (
    <EditorScreen
      title={t('payments.record')}
      form={form}
      submitLabel={t('payments.save')}
      onSaved={() => router.dismissTo(`/invoices/${invoice.id}?receipt=${id}`)}
    >
      <PaymentInvoiceCard
        invoice={invoice}
        balanceFils={balanceFils}
        hasUnsavedChanges={hasUnsavedChanges}
        onChangeInvoice={onChangeInvoice}
      />
      <Card className="gap-4 p-4">
        <AmountFields form={form} balanceFils={balanceFils} />
        <form.AppField name="method">
          {(field) => <field.ChipsField label={t('payments.method')} options={methodOptions} />}
        </form.AppField>
        <form.AppField name="date">
          {(field) => <field.DateField label={t('fields.date')} maximumDate={today} />}
        </form.AppField>
        <form.AppField name="reference">
          {(field) => (
            <field.TextField
              isOptional
              label={t('payments.reference')}
              placeholder={t('payments.referencePlaceholder')}
              autoCorrect={false}
            />
          )}
        </form.AppField>
      </Card>
    </EditorScreen>
  );
}

interface AmountFieldsProps {
  form: SchemaForm<PaymentFormValues, PaymentFields>;
  balanceFils: number;
}

function AmountFields({ form, balanceFils }: AmountFieldsProps): ReactNode {
  const { t } = useTranslation();
  const shortcuts = [
    { label: t('payments.fullBalance'), amountFils: balanceFils },
    { label: t('payments.half'), amountFils: Math.round(balanceFils / 2) },
  ];

  function describeResult(amountText: string): string | undefined {
    const remainingFils = calculateBalanceAfter(amountText, balanceFils);
    if (remainingFils === null) return undefined;
    if (remainingFils === 0) return t('payments.settlesInvoice');
    return t('payments.leavesBalance', { balance: formatMoney(remainingFils) });
  }

  return (
    <form.AppField name="amount">
      {(field) => (
        <View className="gap-2">
          <field.AmountField
            label={t('payments.amount')}
            hint={describeResult(field.state.value)}
          />
          <View className="flex-row flex-wrap gap-2">
            {shortcuts.map(({ label, amountFils }) => (
              <Chip
                key={label}
                label={label}
                onPress={() => field.handleChange(formatEditableAmount(amountFils))}
              />
            ))}
          </View>
        </View>
      )}
    </form.AppField>
  );
}
