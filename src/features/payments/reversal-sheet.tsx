import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { EditorSheet } from '@/components/form/editor-sheet';
import { useSchemaForm } from '@/components/form/use-schema-form';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { formatMoney } from '@/domain/money';
import { useTranslation } from '@/i18n';
import { findCommands, type RecordView, useOutbox, useToday } from '@/sync';

import { createReversalSchema } from './payment-form';

interface ReversalSheetProps {
  payment: RecordView<'payments'>;
  onClose(): void;
}

export function ReversalSheet({ payment, onClose }: ReversalSheetProps): ReactNode {
  const { t } = useTranslation();
  const { submit } = useOutbox();
  const today = useToday();
  const [defaultValues] = useState(
    () => findCommands(payment, 'payment.reverse')[0]?.command.body ?? { date: today, reason: '' },
  );
  const form = useSchemaForm({
    defaultValues,
    schema: createReversalSchema(t),
    async onSubmit(body) {
      const outcome = await submit({ operation: 'payment.reverse', id: payment.id, body });
      onClose();
      if (outcome.status === 'confirmed') showToast({ message: t('payments.reversal.done') });
    },
  });
  const commonReasons = [t('payments.reversal.bouncedCheque'), t('payments.reversal.entryError')];
  return (
    <EditorSheet
      title={t('payments.reversal.action')}
      form={form}
      submitLabel={t('payments.reversal.action')}
      submitVariant="danger"
      onClose={onClose}
    >
      <Text color="muted">
        {t('payments.reversal.message', { amount: formatMoney(payment.amountFils) })}
      </Text>
      <form.AppField name="reason">
        {(field) => (
          <View className="gap-2">
            <field.TextField label={t('payments.reversal.reason')} />
            <View className="flex-row flex-wrap gap-2">
              {commonReasons.map((reason) => (
                <Chip
                  key={reason}
                  label={reason}
                  isSelected={reason === field.state.value}
                  onPress={() => field.handleChange(reason)}
                />
              ))}
            </View>
          </View>
        )}
      </form.AppField>
      <form.AppField name="date">
        {(field) => (
          <field.DateField
            label={t('fields.date')}
            minimumDate={payment.date}
            maximumDate={today}
          />
        )}
      </form.AppField>
    </EditorSheet>
  );
}
