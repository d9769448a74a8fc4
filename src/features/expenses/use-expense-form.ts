import { useState } from 'react';

import type { Expense } from '@/api/schema';
import { type SchemaForm, useSchemaForm } from '@/components/form/use-schema-form';
import { useLimitedEnqueue } from '@/features/plans';
import { useTranslation } from '@/i18n';
import { useBusiness, useRecord, useRecords, useSaveImage, useToday } from '@/sync';

import {
  createExpenseSchema,
  type ExpenseFormOutput,
  type ExpenseFormValues,
  getExpenseFormValues,
  keepFiledFigures,
} from './expense-form';

export type ExpenseForm = SchemaForm<ExpenseFormValues, ExpenseFormOutput>;

export function useExpenseForm(id: string, initialExpense: Expense | null): ExpenseForm {
  const { t } = useTranslation();
  const enqueue = useLimitedEnqueue('expenses');
  const saveImage = useSaveImage();
  const today = useToday();
  const vatRegistered = useBusiness()?.vatRegistered ?? false;
  const expense = useRecord('expenses', id);
  const suppliers = useRecords('suppliers');
  const [defaultValues] = useState(() =>
    getExpenseFormValues(initialExpense, { today, vatRegistered }),
  );

  async function saveExpense({ body, pickedPhotoUri }: ExpenseFormOutput): Promise<void> {
    const image = pickedPhotoUri ? await saveImage(pickedPhotoUri) : null;
    // The server refuses the id of a deleted supplier, and keeps its name when the id is null.
    const supplier = suppliers.find((candidate) => candidate.id === body.supplierId);
    await enqueue(...(image ? [image.uploadCommand] : []), {
      operation: 'expense.save',
      id,
      body: {
        ...keepFiledFigures(body, expense),
        supplierId: supplier?.id ?? null,
        receiptImagePath: image?.path ?? body.receiptImagePath,
      },
    });
  }

  return useSchemaForm({ defaultValues, schema: createExpenseSchema(t), onSubmit: saveExpense });
}
