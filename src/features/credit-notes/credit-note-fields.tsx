import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import type { Invoice } from '@/api/schema';
import { Card, RowCard } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { type CreditReason, PAYMENT_METHODS } from '@/domain/enums';
import { formatMoney } from '@/domain/money';
import { useTranslation } from '@/i18n';
import { useToday } from '@/sync';

import { CreditLineFields, type CreditNoteForm } from './credit-line-fields';
import type { OpenLine } from './credit-note-form';

const GENERAL_REASONS: CreditReason[] = ['cancelled', 'goods_returned', 'price_changed'];
const VAT_REASONS: CreditReason[] = ['vat_treatment_changed', 'vat_charged_in_error'];

interface FieldsProps {
  form: CreditNoteForm;
  invoice: Invoice;
}

export function ScopeFields({
  form,
  invoice,
  openLines,
}: FieldsProps & { openLines: readonly OpenLine[] }): ReactNode {
  const { t } = useTranslation();
  const scope = useStore(form.store, (state) => state.values.scope);
  const wholeLabel = t(`creditNotes.scope.${invoice.creditedFils > 0 ? 'rest' : 'whole'}`);
  const options = [
    { value: 'whole', label: wholeLabel },
    { value: 'lines', label: t('creditNotes.scope.lines') },
  ];
  return (
    <>
      <form.AppField name="scope">
        {(field) => <field.SegmentedField label={t('creditNotes.scope.label')} options={options} />}
      </form.AppField>
      {scope === 'lines' && (
        <RowCard>
          {openLines.map((line, index) => (
            <CreditLineFields
              key={line.id}
              form={form}
              invoice={invoice}
              line={line}
              index={index}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}

export function ReasonFields({ form, invoice }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const reasons = invoice.vatRegistered ? [...GENERAL_REASONS, ...VAT_REASONS] : GENERAL_REASONS;
  const options = reasons.map((value) => ({ value, label: t(`creditNotes.reasons.${value}`) }));
  return (
    <Card className="gap-4 p-4">
      <form.AppField name="reason">
        {(field) => <field.ChipsField label={t('creditNotes.reason')} options={options} />}
      </form.AppField>
      <form.AppField name="date">
        {(field) => (
          <field.DateField
            label={t('fields.date')}
            minimumDate={invoice.issueDate}
            maximumDate={today}
          />
        )}
      </form.AppField>
      <form.AppField name="note">
        {(field) => <field.TextField isOptional multiline label={t('fields.note')} />}
      </form.AppField>
    </Card>
  );
}

export function RefundFields({
  form,
  refundFils,
}: {
  form: CreditNoteForm;
  refundFils: number;
}): ReactNode {
  const { t } = useTranslation();
  const options = PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`common.paymentMethod.${value}`),
  }));
  return (
    <Card className="gap-4 p-4">
      <Notice message={t('creditNotes.refundNotice', { amount: formatMoney(refundFils) })} />
      <form.AppField name="refundMethod">
        {(field) => <field.ChipsField label={t('creditNotes.refundMethod')} options={options} />}
      </form.AppField>
    </Card>
  );
}
