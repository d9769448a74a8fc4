import type { ReactNode } from 'react';

import type { Expense } from '@/api/schema';
import { EditorScreen } from '@/components/form/editor-screen';
import { DeleteButton } from '@/components/layout/delete-button';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { Card } from '@/components/ui/card';
import { EXPENSE_CATEGORIES } from '@/domain/enums';
import { RejectedNotice, useEditedRecord } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useBusiness, useOutbox, useToday } from '@/sync';

import { AmountFields, VatFields } from './amount-fields';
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
      <RejectedNotice command={record?.sync?.rejectedCommand} />
      {filedExpense && <FiledFigures expense={filedExpense} />}
      <ReceiptPhoto form={form} />
      <Card className="gap-4 p-4">
        {!filedExpense && <AmountFields form={form} hasVat={hasVat} />}
        <CategoryField form={form} />
        {!filedExpense && hasVat && <VatFields form={form} />}
      </Card>
      <Card className="gap-4 p-4">
        <DetailFields form={form} expense={record} />
      </Card>
    </EditorScreen>
  );
}

function CategoryField({ form }: { form: ExpenseForm }): ReactNode {
  const { t } = useTranslation();
  const options = EXPENSE_CATEGORIES.map((value) => ({
    value,
    label: t(`common.expenseCategory.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
  return (
    <form.AppField name="category">
      {(field) => <field.SelectField label={t('expenses.category')} options={options} />}
    </form.AppField>
  );
}

function DetailFields({
  form,
  expense,
}: {
  form: ExpenseForm;
  expense: Expense | null;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      {!expense?.vatReturnId && (
        <form.AppField name="date">
          {(field) => <field.DateField label={t('fields.date')} maximumDate={today} />}
        </form.AppField>
      )}
      <form.AppField name="supplierId">{() => <SupplierField expense={expense} />}</form.AppField>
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
    </>
  );
}
