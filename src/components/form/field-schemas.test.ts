import { translators } from '@/i18n/translator';

import {
  allowBlank,
  createAmountSchema,
  createEmailSchema,
  createPhoneSchema,
  createPositiveAmountSchema,
  createQuantitySchema,
  createTextSchema,
  createTrnSchema,
} from './field-schemas';

const { t } = translators.en;

describe('field schemas', () => {
  it.each([
    [createAmountSchema(t), '١٬٢٣٤٫٥٠', 123450],
    [createEmailSchema(t), ' owner@example.com\u200F', 'owner@example.com'],
    [createPhoneSchema(t), '\u202A٠٥٠ ١٢٣ ٤٥٦٧\u202C', '050 123 4567'],
    [createTrnSchema(t), '100-1234-5670-0003', '100123456700003'],
    [allowBlank(createTrnSchema(t)), '  ', null],
  ])('converts typed text to the API value (%#)', (schema, text, expectedValue) => {
    expect(schema.parse(text)).toBe(expectedValue);
  });

  it.each([
    [createAmountSchema(t), 'abc', 'Enter an amount like 1,234.50.'],
    [createPositiveAmountSchema(t), '0', 'Enter an amount above zero.'],
    [
      createQuantitySchema(t),
      '1,234',
      'The comma could mean thousands or decimals. Type 1234 or 1.234.',
    ],
    [createTextSchema(t, 3), 'four', 'Use 3 characters or fewer.'],
    [allowBlank(createTrnSchema(t)), '10012345670000', 'TRN must be 15 digits.'],
  ])('names the cause of a rejection (%#)', (schema, text, expectedMessage) => {
    expect(schema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
  });
});
