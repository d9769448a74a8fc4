import type { ReactNode } from 'react';

import type { Expense } from '@/api/schema';
import { EditorScreen } from '@/components/form/editor-screen';
import { DeleteButton } from '@/components/layout/delete-button';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { Card } from '@/components/ui/card';
import { EXPENSE_CATEGORIES } from '@/domain/enums';
import { UsageNotice } from '@/features/plans';
import { RejectedNotice, useEditedRecord } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useBusiness, useOutbox, useToday } from '@/sync';

import { AmountFields, VatTreatmentFields } from './amount-fields';
import { CATEGORY_ICONS } from './category-icons';
import { hasVatFields } from './expense-form';
import { FiledFigures } from './filed-figures';
import { ReceiptPhoto } from './receipt-photo';
import { SupplierField } from './supplier-field';
import { type ExpenseForm, useExpenseForm } from './use-expense-form';

export function ExpenseEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { enqueue } = useOutbox();
  const business = useBusiness();
  const { id, initialRecord, record, isMissing } = useEditedRecord('expenses');
  const form = useExpenseForm(id, initialRecord);
  if (isMissing) return <NotFoundScreen />;

  const filedExpense = record?.vatReturnId ? record : null;
  const hasVat = hasVatFields(initialRecord, business?.vatRegistered ?? false);
  return (
    <EditorScreen
      title={t(initialRecord ? 'expenses.edit' : 'expenses.newTitle')}
      form={form}
      renderActions={(closeEditor) =>
        initialRecord &&
        !filedExpense && (
          <DeleteButton
            label={t('expenses.delete.label')}
            title={t('expenses.delete.title')}
            message={t('expenses.delete.message')}
            onDelete={() => enqueue({ operation: 'expense.delete', id }).then(closeEditor)}
          />
        )
      }
    >
      {!initialRecord && <UsageNotice kind="expenses" />}
      <RejectedNotice command={record?.sync?.rejectedCommand} />
      {filedExpense && <FiledFigures expense={filedExpense} />}
      <ReceiptPhoto form={form} />
      {!filedExpense && (
        <Card className="gap-4 p-4">
          <AmountFields form={form} hasVat={hasVat} />
        </Card>
      )}
      <PurchaseFields form={form} expense={record} />
      {!filedExpense && hasVat && (
        <Card className="gap-4 p-4">
          <VatTreatmentFields form={form} />
        </Card>
      )}
      <ReferenceFields form={form} />
    </EditorScreen>
  );
}

function PurchaseFields({
  form,
  expense,
}: {
  form: ExpenseForm;
  expense: Expense | null;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const categoryOptions = EXPENSE_CATEGORIES.map((value) => ({
    value,
    label: t(`common.expenseCategory.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
  return (
    <Card className="gap-4 p-4">
      <form.AppField name="category">
        {(field) => <field.SelectField label={t('expenses.category')} options={categoryOptions} />}
      </form.AppField>
      <form.AppField name="supplierId">{() => <SupplierField expense={expense} />}</form.AppField>
      {!expense?.vatReturnId && (
        <form.AppField name="date">
          {(field) => <field.DateField label={t('fields.date')} maximumDate={today} />}
        </form.AppField>
      )}
    </Card>
  );
}

function ReferenceFields({ form }: { form: ExpenseForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-4 p-4">
      <form.AppField name="supplierInvoiceNumber">
        {(field) => (
          <field.TextField
            isOptional
            label={t('expenses.supplierInvoiceNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </form.AppField>
      <form.AppField name="note">
        {(field) => <field.TextField isOptional multiline label={t('fields.note')} />}
      </form.AppField>
    </Card>
  );
}
