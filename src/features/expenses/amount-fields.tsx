import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { VAT_TREATMENTS } from '@/domain/enums';
import { formatAmount, formatEditableAmount } from '@/domain/money';
import { parseAmount } from '@/domain/typed-input';
import { useTranslation } from '@/i18n';

import { AmountSummary } from './amount-summary';
import {
  AMOUNT_MODES,
  type AmountEntry,
  calculateExpenseAmounts,
  isUsuallyWithoutVat,
  suggestVat,
} from './expense-amounts';
import type { ExpenseForm } from './use-expense-form';

/** For the live figures only: the schema reports text that is not an amount. */
function parseFilsOrZero(text: string): number {
  const result = parseAmount(text);
  return result.ok ? result.value : 0;
}

function useAmountEntry(form: ExpenseForm): AmountEntry {
  const { amountMode, amount, vat, category, vatTreatment } = useStore(
    form.store,
    (state) => state.values,
  );
  const vatFils = vat === null ? null : parseFilsOrZero(vat);
  return { amountMode, amountFils: parseFilsOrZero(amount), vatFils, category, vatTreatment };
}

export function AmountFields({ form, hasVat }: { form: ExpenseForm; hasVat: boolean }): ReactNode {
  const { t } = useTranslation();
  const entry = useAmountEntry(form);
  const { amountMode, vatTreatment } = entry;
  const isVatCharged = hasVat && vatTreatment !== 'reverse_charge';
  const modeOptions = AMOUNT_MODES.map((value) => ({
    value,
    label: t(`expenses.amountMode.${value}`),
  }));
  return (
    <>
      {isVatCharged && (
        <form.AppField name="amountMode">
          {(field) => (
            <SegmentedControl
              label={t('expenses.amountMode.label')}
              options={modeOptions}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="amount">
        {(field) => (
          <field.AmountField
            label={t(isVatCharged ? `expenses.amount.${amountMode}` : 'fields.amount')}
          />
        )}
      </form.AppField>
      {isVatCharged && <VatAmountField form={form} entry={entry} />}
    </>
  );
}

export function VatTreatmentFields({ form }: { form: ExpenseForm }): ReactNode {
  const { t } = useTranslation();
  const entry = useAmountEntry(form);
  const amounts = calculateExpenseAmounts(entry);
  const treatmentOptions = VAT_TREATMENTS.map((value) => ({
    value,
    label: t(`expenses.treatment.${value}.label`),
    description: t(`expenses.treatment.${value}.description`),
  }));
  return (
    <>
      <form.AppField
        name="vatTreatment"
        // Reverse charge hides the VAT field, so text typed there must not block saving.
        listeners={{
          onChange: ({ value }) => value === 'reverse_charge' && form.setFieldValue('vat', null),
        }}
      >
        {(field) => (
          <field.SelectField
            label={t('expenses.treatment.label')}
            hint={t(`expenses.treatment.${amounts.vatTreatment}.description`)}
            options={treatmentOptions}
            value={amounts.vatTreatment}
          />
        )}
      </form.AppField>
      {entry.amountFils > 0 && amounts.netFils > 0 && <AmountSummary amounts={amounts} />}
    </>
  );
}

function VatAmountField({ form, entry }: { form: ExpenseForm; entry: AmountEntry }): ReactNode {
  const { t } = useTranslation();
  const suggestedFils = suggestVat(entry);
  const suggestedText = entry.amountFils > 0 ? formatEditableAmount(suggestedFils) : '';
  const hintKey = isUsuallyWithoutVat(entry.category)
    ? 'expenses.vatUsuallyNone'
    : 'expenses.vatSuggested';
  const isOverridden = entry.vatFils !== null && entry.vatFils !== suggestedFils;
  return (
    <form.AppField name="vat">
      {(field) => (
        <field.AmountField
          label={t('expenses.vat')}
          hint={isOverridden ? undefined : t(hintKey)}
          value={field.state.value ?? suggestedText}
          trailing={
            isOverridden && (
              <Button
                variant="link"
                label={t('expenses.useSuggestedVat', { amount: formatAmount(suggestedFils) })}
                onPress={() => field.handleChange(null)}
              />
            )
          }
        />
      )}
    </form.AppField>
  );
}
