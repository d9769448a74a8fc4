import * as z from 'zod';

import type { Item, ItemInput } from '@/api/schema';
import { allowBlank, createAmountSchema, createTextSchema } from '@/components/form/field-schemas';
import { VAT_CATEGORIES, type VatCategory } from '@/domain/enums';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@/domain/input-limits';
import { formatEditableAmount } from '@/domain/money';
import type { Translate } from '@/i18n/translator';

export interface ItemFormValues {
  name: string;
  description: string;
  unitPrice: string;
  vatCategory: VatCategory;
  pricesIncludeVat: boolean;
}

export function getItemFormValues(
  item: Item | null,
  defaultPricesIncludeVat: boolean,
): ItemFormValues {
  return {
    name: item?.name ?? '',
    description: item?.description ?? '',
    unitPrice: item ? formatEditableAmount(item.unitPriceFils) : '',
    vatCategory: item?.vatCategory ?? 'standard',
    pricesIncludeVat: item?.pricesIncludeVat ?? defaultPricesIncludeVat,
  };
}

export function createItemSchema(t: Translate): z.ZodType<ItemInput, ItemFormValues> {
  return z
    .object({
      name: createTextSchema(t, MAX_NAME_LENGTH),
      description: allowBlank(createTextSchema(t, MAX_DESCRIPTION_LENGTH)),
      unitPrice: createAmountSchema(t),
      vatCategory: z.enum(VAT_CATEGORIES),
      pricesIncludeVat: z.boolean(),
    })
    .transform(({ unitPrice, ...fields }) => ({ ...fields, unitPriceFils: unitPrice }));
}
