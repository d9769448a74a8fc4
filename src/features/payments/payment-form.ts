import * as z from 'zod';

import type { Payment, PaymentInput, ReversalInput } from '@/api/schema';
import {
  allowBlank,
  createPositiveAmountSchema,
  createTextSchema,
} from '@/components/form/field-schemas';
import { PAYMENT_METHODS, type PaymentMethod } from '@/domain/enums';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@/domain/input-limits';
import { formatEditableAmount, formatMoney } from '@/domain/money';
import { parseAmount } from '@/domain/typed-input';
import type { Translate } from '@/i18n/translator';

export interface PaymentFormValues {
  amount: string;
  date: string;
  method: PaymentMethod;
  reference: string;
}

export type PaymentFields = Omit<PaymentInput, 'id' | 'invoiceId'>;

export function getPaymentFormValues(payment: PaymentFields): PaymentFormValues {
  return {
    amount: formatEditableAmount(payment.amountFils),
    date: payment.date,
    method: payment.method,
    reference: payment.reference ?? '',
  };
}

/** The method of the most recently recorded payment, or cash when there is none. */
export function getLatestMethod(
  payments: readonly Pick<Payment, 'method' | 'createdAt'>[],
): PaymentMethod {
  let latest = payments[0];
  for (const payment of payments) {
    if (latest && payment.createdAt > latest.createdAt) latest = payment;
  }
  return latest?.method ?? 'cash';
}

/** The balance that `amountText` would leave, or null when it is not a valid payment. */
export function calculateBalanceAfter(amountText: string, balanceFils: number): number | null {
  const amount = parseAmount(amountText);
  if (!amount.ok || amount.value === 0 || amount.value > balanceFils) return null;
  return balanceFils - amount.value;
}

export function createPaymentSchema(
  t: Translate,
  balanceFils: number,
): z.ZodType<PaymentFields, PaymentFormValues> {
  const exceedsBalance = t('payments.exceedsBalance', { balance: formatMoney(balanceFils) });
  return z
    .object({
      amount: createPositiveAmountSchema(t).pipe(z.number().max(balanceFils, exceedsBalance)),
      date: z.string(),
      method: z.enum(PAYMENT_METHODS),
      reference: allowBlank(createTextSchema(t, MAX_NAME_LENGTH)),
    })
    .transform(({ amount, ...fields }) => ({ ...fields, amountFils: amount }));
}

export function createReversalSchema(t: Translate): z.ZodType<ReversalInput, ReversalInput> {
  return z.object({ date: z.string(), reason: createTextSchema(t, MAX_DESCRIPTION_LENGTH) });
}
