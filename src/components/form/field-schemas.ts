import * as z from 'zod';

import { normalizeDigits, removeInvisibleCharacters } from '@/domain/characters';
import { MAX_EMAIL_LENGTH } from '@/domain/input-limits';
import { isValidTrn, normalizeTrn } from '@/domain/trn';
import { parseAmount, parseQuantity } from '@/domain/typed-input';
import type { Translate } from '@/i18n/translator';

/** Validates the text of one field and converts it to the value that the API takes. */
export type FieldSchema<Output> = z.ZodType<Output, string>;

const PHONE_PATTERN = /^\+?[\d\s().\-/]{5,30}$/;

export function createTextSchema(t: Translate, maxLength: number): FieldSchema<string> {
  return z
    .string()
    .trim()
    .min(1, t('validation.required'))
    .max(maxLength, t('validation.tooLong', { limit: maxLength }));
}

/** Turns a blank field into null, and validates any other text with `schema`. */
export function allowBlank<Output>(schema: FieldSchema<Output>): FieldSchema<Output | null> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

export function createEmailSchema(t: Translate): FieldSchema<string> {
  return z
    .string()
    .transform((text) => removeInvisibleCharacters(text).trim())
    .pipe(z.email(t('validation.email')))
    .pipe(createTextSchema(t, MAX_EMAIL_LENGTH));
}

export function createPhoneSchema(t: Translate): FieldSchema<string> {
  return z
    .string()
    .transform((text) => removeInvisibleCharacters(normalizeDigits(text)).trim())
    .pipe(z.string().regex(PHONE_PATTERN, t('validation.phone')));
}

export function createTrnSchema(t: Translate): FieldSchema<string> {
  return z.string().refine(isValidTrn, t('validation.trn')).transform(normalizeTrn);
}

/** Gives fils. Zero is valid. */
export function createAmountSchema(t: Translate): FieldSchema<number> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text);
    if (result.ok) return result.value;
    context.addIssue(t(`validation.amount.${result.error}`));
    return z.NEVER;
  });
}

export function createPositiveAmountSchema(t: Translate): FieldSchema<number> {
  return createAmountSchema(t).pipe(z.number().positive(t('validation.amount.too_small')));
}

/** Gives a decimal string. */
export function createQuantitySchema(t: Translate): FieldSchema<string> {
  return z.string().transform((text, context) => {
    const result = parseQuantity(text);
    if (result.ok) return result.value;
    context.addIssue(t(`validation.quantity.${result.error}`));
    return z.NEVER;
  });
}
