import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Invoice } from '@/api/schema';
import type { SchemaForm } from '@/components/form/use-schema-form';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatMoney } from '@/domain/money';
import { type MessageKey, useTranslation } from '@/i18n';

import type { CreditNoteFields, CreditNoteFormValues, OpenLine } from './credit-note-form';

export type CreditNoteForm = SchemaForm<CreditNoteFormValues, CreditNoteFields>;

interface CreditLineFieldsProps {
  form: CreditNoteForm;
  invoice: Invoice;
  line: OpenLine;
  index: number;
}

function getAmountLabelKey({ vatRegistered, pricesIncludeVat }: Invoice): MessageKey {
  if (!vatRegistered) return 'fields.amount';
  return `creditNotes.line.${pricesIncludeVat ? 'amountIncludingVat' : 'amountExcludingVat'}`;
}

/** A tick box for one invoice line and, once it is ticked, how much of the line to credit. */
export function CreditLineFields(props: CreditLineFieldsProps): ReactNode {
  const { form, line, index } = props;
  const { t } = useTranslation();
  return (
    <form.AppField name={`lines[${index}].isSelected`}>
      {({ state: { value: isSelected }, handleChange }) => (
        <View>
          <Touchable
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => handleChange(!isSelected)}
            className="flex-row items-center gap-3 px-4 py-3"
          >
            <Icon
              name={isSelected ? 'checkbox' : 'square-outline'}
              size={24}
              color={isSelected ? 'primary' : 'muted'}
            />
            <View className="flex-1">
              <Text weight="medium" numberOfLines={2}>
                {line.title}
              </Text>
              <Text variant="secondary" color="muted">
                {t('creditNotes.line.remaining', { amount: formatMoney(line.remainingAmountFils) })}
              </Text>
            </View>
          </Touchable>
          {isSelected && <CreditSizeFields {...props} />}
        </View>
      )}
    </form.AppField>
  );
}

function CreditSizeFields({ form, invoice, line, index }: CreditLineFieldsProps): ReactNode {
  const { t } = useTranslation();
  const unitOptions = [
    { value: 'quantity', label: t('creditNotes.line.quantity') },
    { value: 'amount', label: t('fields.amount') },
  ];
  return (
    <form.AppField name={`lines[${index}].unit`}>
      {(unitField) => (
        <View className="gap-3 px-4 pb-4">
          <unitField.SegmentedField label={t('creditNotes.line.creditBy')} options={unitOptions} />
          {unitField.state.value === 'quantity' ? (
            <form.AppField key="quantity" name={`lines[${index}].quantity`}>
              {(field) => (
                <field.NumberField
                  label={t('creditNotes.line.quantity')}
                  trailing={
                    <Text color="muted">
                      {t('creditNotes.line.outOf', { quantity: line.remainingQuantity })}
                    </Text>
                  }
                />
              )}
            </form.AppField>
          ) : (
            <form.AppField key="amount" name={`lines[${index}].amount`}>
              {(field) => <field.AmountField label={t(getAmountLabelKey(invoice))} />}
            </form.AppField>
          )}
        </View>
      )}
    </form.AppField>
  );
}
