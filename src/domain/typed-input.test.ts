import { assertProperty } from '@test/assert-property';
import fc from 'fast-check';

import { MAX_AMOUNT_FILS } from './input-limits';
import { formatAmount, formatEditableAmount, formatMoney } from './money';
import { normalizeDigits, parseAmount, parsePercent, parseQuantity } from './typed-input';

it('normalizeDigits converts Arabic-Indic and Persian digits only', () => {
  expect(normalizeDigits('رمز ٠١٢٣٤٥٦٧٨٩ ۰۱۲۳۴۵۶۷۸۹')).toBe('رمز 0123456789 0123456789');
});

describe('parseAmount', () => {
  it.each([
    ['0', 0],
    ['1,234.50', 123450],
    ['1234.5', 123450],
    ['1,234', 123400],
    ['1,234,567', 123456700],
    ['1,23,456.50', 12345650],
    ['12,50', 1250],
    ['1.234,50', 123450],
    ['1 234,50', 123450],
    ['1\u202f234.50', 123450],
    ['.5', 50],
    [',5', 50],
    ['5.', 500],
    ['007', 700],
    ['19.99', 1999],
    ['AED 50', 5000],
    ['aed50', 5000],
    ['AED\u00a050.00', 5000],
    ['AED: 50', 5000],
    ['AED .50', 50],
    ['50 AED', 5000],
    ['Dhs 50', 5000],
    ['Dhs. 50/-', 5000],
    ['Dhs.50', 5000],
    ['Dh50', 5000],
    ['50 dirhams', 5000],
    ['د.إ 50', 5000],
    ['٥٠ درهم', 5000],
    ['٥٠ درهماً', 5000],
    ['\u200f١٬٢٣٤٫٥٠\u00a0د.إ.\u200f', 123450],
    ['١٬٢٣٤٫٥٠', 123450],
    ['۱۲۳۴٫۵', 123450],
    ['١٢،٥٠', 1250],
    ['\u202a 50 \u202c\n', 5000],
    ['1,000,000,000.00', 100_000_000_000],
  ])('parses %j as %i fils', (text, expectedFils) => {
    expect(parseAmount(text)).toEqual({ ok: true, value: expectedFils });
  });

  it.each([
    ['', 'empty'],
    [' \u200f', 'empty'],
    ['AED', 'not_a_number'],
    ['.', 'not_a_number'],
    ['fifty', 'not_a_number'],
    ['USD 50', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['0x10', 'not_a_number'],
    ['5k', 'not_a_number'],
    ['1.2.3', 'not_a_number'],
    ['12,34.50', 'not_a_number'],
    ['12 50', 'not_a_number'],
    ['10-20', 'not_a_number'],
    ['(50)', 'not_a_number'],
    ['-5', 'negative'],
    ['−AED 6.00', 'negative'],
    ['AED -5', 'negative'],
    ['1.234', 'too_many_decimals'],
    ['1.500', 'too_many_decimals'],
    ['0,500', 'too_many_decimals'],
    ['1000000000.01', 'too_large'],
    ['99999999999999999999999999', 'too_large'],
  ])('rejects %j as %s', (text, expectedError) => {
    expect(parseAmount(text)).toEqual({ ok: false, error: expectedError });
  });

  it.each([formatMoney, formatAmount, formatEditableAmount])('reverses %p', (format) => {
    assertProperty(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_FILS }), (fils) => {
        expect(parseAmount(format(fils))).toEqual({ ok: true, value: fils });
      }),
    );
  });

  it('gives an error or whole fils for any mix of digits and separators', () => {
    assertProperty(
      fc.property(fc.stringMatching(/^[0-9., -]{0,8}$/), (text) => {
        const result = parseAmount(text);

        expect(!result.ok || Number.isSafeInteger(result.value)).toBe(true);
      }),
    );
  });
});

describe('parseQuantity', () => {
  it.each([
    ['2', '2'],
    ['2.500', '2.5'],
    ['2,5', '2.5'],
    ['٢٫٥', '2.5'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['0.001', '0.001'],
    ['0,125', '0.125'],
    ['1.234', '1.234'],
    ['1,234.5', '1234.5'],
    ['١٬٢٣٤', '1234'],
    ['1,000,000', '1000000'],
  ])('parses %j as %s', (text, expected) => {
    expect(parseQuantity(text)).toEqual({ ok: true, value: expected });
  });

  it.each([
    ['', 'empty'],
    ['1,234', 'ambiguous_separator'],
    ['1.2345', 'too_many_decimals'],
    ['0', 'too_small'],
    ['1000000.001', 'too_large'],
    ['-1', 'negative'],
    ['1/2', 'not_a_number'],
    ['AED 2', 'not_a_number'],
  ])('rejects %j as %s', (text, expectedError) => {
    expect(parseQuantity(text)).toEqual({ ok: false, error: expectedError });
  });
});

describe('parsePercent', () => {
  it.each([
    ['0', '0'],
    ['10', '10'],
    ['12.5 %', '12.5'],
    ['12,5', '12.5'],
    ['٪١٥', '15'],
    ['100%', '100'],
  ])('parses %j as %s', (text, expected) => {
    expect(parsePercent(text)).toEqual({ ok: true, value: expected });
  });

  it.each([
    ['%', 'not_a_number'],
    ['100.01', 'too_large'],
    ['33.333', 'too_many_decimals'],
    ['-10%', 'negative'],
  ])('rejects %j as %s', (text, expectedError) => {
    expect(parsePercent(text)).toEqual({ ok: false, error: expectedError });
  });
});
