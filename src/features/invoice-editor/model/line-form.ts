import * as z from 'zod';

import type { ItemInput } from '@/api/schema';
import {
  createAmountSchema,
  createQuantitySchema,
  createTextSchema,
} from '@/components/form/field-schemas';
import { VAT_CATEGORIES, type VatCategory } from '@/domain/enums';
import { MAX_AMOUNT_FILS, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@/domain/input-limits';
import {
  calculateLineTotals,
  calculatePercentDiscount,
  calculateUndiscountedAmount,
  getAmountInMode,
} from '@/domain/line-totals';
import { formatEditableAmount } from '@/domain/money';
import { parseAmount, parsePercent, parseQuantity } from '@/domain/typed-input';
import type { MessageKey, Translate } from '@/i18n/translator';

import type { DraftLine } from './draft';
import { joinDescription, splitDescription } from './draft-lines';

export interface LineFormValues {
  itemId: string | null;
  title: string;
  details: string;
  quantity: string;
  unitPrice: string;
  discount: string;
  discountUnit: 'amount' | 'percent';
  vatCategory: VatCategory;
  /** The invoice's price mode once the line is saved. Picking a first item can change it. */
  pricesIncludeVat: boolean;
  shouldSaveAsItem: boolean;
}

export interface LineFormOutput {
  line: Omit<DraftLine, 'id'>;
  pricesIncludeVat: boolean;
  /** Set for "Save as item". */
  newItem: ItemInput | null;
}

type Discount = Pick<DraftLine, 'discountFils' | 'discountPercent'>;

export function getLineFormValues(
  line: DraftLine | null,
  pricesIncludeVat: boolean,
): LineFormValues {
  const discountAmount = line?.discountFils ? formatEditableAmount(line.discountFils) : '';
  return {
    ...splitDescription(line?.description ?? ''),
    itemId: line?.itemId ?? null,
    quantity: line?.quantity ?? '1',
    unitPrice: line ? formatEditableAmount(line.unitPriceFils) : '',
    discount: line?.discountPercent ?? discountAmount,
    discountUnit: line?.discountPercent ? 'percent' : 'amount',
    vatCategory: line?.vatCategory ?? 'standard',
    pricesIncludeVat,
    shouldSaveAsItem: false,
  };
}

export function isSameLineForm(left: LineFormValues, right: LineFormValues): boolean {
  const names = Object.keys(left) as (keyof LineFormValues)[];
  return names.every((name) => left[name] === right[name]);
}

function parseDiscount(
  { discount, discountUnit }: Pick<LineFormValues, 'discount' | 'discountUnit'>,
  line: Pick<DraftLine, 'quantity' | 'unitPriceFils'>,
): Discount | { errorKey: MessageKey } {
  if (discount.trim() === '') return { discountFils: 0, discountPercent: null };
  if (discountUnit === 'percent') {
    const percent = parsePercent(discount);
    if (!percent.ok) return { errorKey: 'editor.line.invalidPercent' };
    const discountFils = calculatePercentDiscount(line, percent.value);
    return { discountFils, discountPercent: percent.value };
  }
  const amount = parseAmount(discount);
  if (!amount.ok) return { errorKey: `validation.amount.${amount.error}` };
  if (amount.value > calculateUndiscountedAmount(line.quantity, line.unitPriceFils)) {
    return { errorKey: 'errors.DISCOUNT_EXCEEDS_AMOUNT' };
  }
  return { discountFils: amount.value, discountPercent: null };
}

/** What the customer pays for the line as typed so far, or null while a number is invalid. */
export function calculateTypedTotal(values: LineFormValues, vatRegistered: boolean): number | null {
  const quantity = parseQuantity(values.quantity);
  const unitPrice = parseAmount(values.unitPrice);
  if (!quantity.ok || !unitPrice.ok) return null;
  const { vatCategory, pricesIncludeVat } = values;
  const line = { quantity: quantity.value, unitPriceFils: unitPrice.value, vatCategory };
  if (isAmountTooLarge(line)) return null;
  const discount = parseDiscount(values, line);
  if ('errorKey' in discount) return null;
  const totals = calculateLineTotals({ ...line, ...discount }, { pricesIncludeVat, vatRegistered });
  return getAmountInMode(totals, true);
}

function isAmountTooLarge(line: Pick<DraftLine, 'quantity' | 'unitPriceFils'>): boolean {
  return calculateUndiscountedAmount(line.quantity, line.unitPriceFils) > MAX_AMOUNT_FILS;
}

export function createLineSchema(t: Translate): z.ZodType<LineFormOutput, LineFormValues> {
  return z
    .object({
      itemId: z.string().nullable(),
      title: createTextSchema(t, MAX_DESCRIPTION_LENGTH),
      details: z.string().trim(),
      quantity: createQuantitySchema(t),
      unitPrice: createAmountSchema(t),
      discount: z.string(),
      discountUnit: z.enum(['amount', 'percent']),
      vatCategory: z.enum(VAT_CATEGORIES),
      pricesIncludeVat: z.boolean(),
      shouldSaveAsItem: z.boolean(),
    })
    .transform((values, context) => {
      function rejectField(name: keyof LineFormValues, message: string): never {
        context.addIssue({ code: 'custom', path: [name], message });
        return z.NEVER;
      }

      const { itemId, title, details, quantity, vatCategory, pricesIncludeVat } = values;
      const description = joinDescription(title, details);
      const line = { itemId, description, quantity, unitPriceFils: values.unitPrice, vatCategory };
      if (description.length > MAX_DESCRIPTION_LENGTH) {
        const limit = Math.max(MAX_DESCRIPTION_LENGTH - title.length - 1, 0);
        return rejectField('details', t('validation.tooLong', { limit }));
      }
      if (values.shouldSaveAsItem && title.length > MAX_NAME_LENGTH) {
        return rejectField('title', t('validation.tooLong', { limit: MAX_NAME_LENGTH }));
      }
      if (isAmountTooLarge(line)) return rejectField('unitPrice', t('errors.TOTAL_TOO_LARGE'));
      const discount = parseDiscount(values, line);
      if ('errorKey' in discount) return rejectField('discount', t(discount.errorKey));

      const pricing = { unitPriceFils: line.unitPriceFils, vatCategory, pricesIncludeVat };
      const item = { name: title, description: details || null, ...pricing };
      const newItem = values.shouldSaveAsItem ? item : null;
      return { line: { ...line, ...discount }, pricesIncludeVat, newItem };
    });
}
