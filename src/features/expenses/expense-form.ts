import * as z from 'zod';

import type { Expense, ExpenseInput } from '@/api/schema';
import {
  allowBlank,
  createAmountSchema,
  createPositiveAmountSchema,
  createTextSchema,
} from '@/components/form/field-schemas';
import {
  EXPENSE_CATEGORIES,
  type ExpenseCategory,
  VAT_TREATMENTS,
  type VatTreatment,
} from '@/domain/enums';
import { MAX_AMOUNT_FILS, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/domain/input-limits';
import { formatEditableAmount } from '@/domain/money';
import type { Translate } from '@/i18n/translator';

import {
  AMOUNT_MODES,
  type AmountMode,
  calculateExpenseAmounts,
  calculatePaidFils,
  getDefaultVatTreatment,
  suggestVat,
} from './expense-amounts';

export interface ExpenseFormValues {
  amountMode: AmountMode;
  amount: string;
  /** Null until the user types it, so that it follows the amount. */
  vat: string | null;
  category: ExpenseCategory | null;
  /** Null until the user chooses it, so that it follows the category. */
  vatTreatment: VatTreatment | null;
  date: string;
  supplierId: string | null;
  supplierInvoiceNumber: string;
  note: string;
  receiptImagePath: string | null;
  /** A photo in temporary storage, which replaces `receiptImagePath` on saving. */
  pickedPhotoUri: string | null;
}

export interface ExpenseFormOutput {
  body: ExpenseInput;
  pickedPhotoUri: string | null;
}

type AmountValues = Pick<ExpenseFormValues, 'amount' | 'vat' | 'vatTreatment'>;

/** An expense that was recorded while the business was VAT-registered keeps its VAT fields. */
export function hasVatFields(expense: Expense | null, vatRegistered: boolean): boolean {
  return vatRegistered || (expense !== null && expense.vatTreatment !== 'blocked');
}

function getAmountValues(expense: Expense | null, hasVat: boolean): AmountValues {
  const amountFils = expense ? calculatePaidFils(expense) : 0;
  const amount = expense ? formatEditableAmount(amountFils) : '';
  if (!hasVat) return { amount, vat: '', vatTreatment: 'blocked' };
  if (!expense) return { amount, vat: null, vatTreatment: null };

  const { category, vatFils, vatTreatment } = expense;
  const isVatSuggested =
    vatTreatment === 'reverse_charge' ||
    vatFils === suggestVat({ amountMode: 'total', amountFils, category });
  return {
    amount,
    vat: isVatSuggested ? null : formatEditableAmount(vatFils),
    vatTreatment: vatTreatment === getDefaultVatTreatment(category) ? null : vatTreatment,
  };
}

export function getExpenseFormValues(
  expense: Expense | null,
  { today, vatRegistered }: { today: string; vatRegistered: boolean },
): ExpenseFormValues {
  return {
    amountMode: 'total',
    ...getAmountValues(expense, hasVatFields(expense, vatRegistered)),
    category: expense?.category ?? null,
    date: expense?.date ?? today,
    supplierId: expense?.supplierId ?? null,
    supplierInvoiceNumber: expense?.supplierInvoiceNumber ?? '',
    note: expense?.note ?? '',
    receiptImagePath: expense?.receiptImagePath ?? null,
    pickedPhotoUri: null,
  };
}

function createFieldsSchema(t: Translate) {
  return z.object({
    amountMode: z.enum(AMOUNT_MODES),
    amount: createPositiveAmountSchema(t),
    // A cleared field means that the receipt shows no VAT.
    vat: allowBlank(createAmountSchema(t))
      .transform((fils) => fils ?? 0)
      .nullable(),
    category: z
      .enum(EXPENSE_CATEGORIES)
      .nullable()
      .pipe(z.enum(EXPENSE_CATEGORIES, t('expenses.categoryRequired'))),
    vatTreatment: z.enum(VAT_TREATMENTS).nullable(),
    date: z.string(),
    supplierId: z.string().nullable(),
    supplierInvoiceNumber: allowBlank(createTextSchema(t, MAX_NAME_LENGTH)),
    note: allowBlank(createTextSchema(t, MAX_NOTES_LENGTH)),
    receiptImagePath: z.string().nullable(),
    pickedPhotoUri: z.string().nullable(),
  });
}

export function createExpenseSchema(t: Translate): z.ZodType<ExpenseFormOutput, ExpenseFormValues> {
  return createFieldsSchema(t).transform((values, context) => {
    const { amountMode, amount, vat, pickedPhotoUri, ...fields } = values;
    const amounts = calculateExpenseAmounts({
      ...fields,
      amountMode,
      amountFils: amount,
      vatFils: vat,
    });
    if (amounts.netFils <= 0) {
      context.addIssue({ code: 'custom', path: ['vat'], message: t('expenses.vatExceedsTotal') });
    } else if (amounts.netFils + amounts.vatFils > MAX_AMOUNT_FILS) {
      context.addIssue({ code: 'custom', path: ['amount'], message: t('errors.TOTAL_TOO_LARGE') });
    }
    return { body: { ...fields, ...amounts }, pickedPhotoUri };
  });
}

/** A change of category must not move the VAT or the treatment of a filed expense. */
export function keepFiledFigures(body: ExpenseInput, expense: Expense | null): ExpenseInput {
  if (!expense?.vatReturnId) return body;
  const { date, netFils, vatFils, vatTreatment } = expense;
  return { ...body, date, netFils, vatFils, vatTreatment };
}
