import { normalizeDigits, removeInvisibleCharacters } from './characters';
import { Decimal } from './decimal';
import {
  MAX_AMOUNT_FILS,
  MAX_QUANTITY,
  MIN_QUANTITY,
  QUANTITY_DECIMAL_PLACES,
} from './input-limits';
import { FILS_PER_DIRHAM } from './money';

export { normalizeDigits };

export type NumberError =
  | 'empty'
  | 'not_a_number'
  | 'negative'
  | 'ambiguous_separator'
  | 'too_many_decimals'
  | 'too_small'
  | 'too_large';

export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; error: NumberError };

interface NumberRules {
  /** Matches a unit that may precede or follow the number. */
  unitPattern?: RegExp;
  decimalPlaces: number;
  minimum: string | number;
  maximum: string | number;
}

const CURRENCY_PATTERN = String.raw`(?:aed|dirhams?|dhs?|درهم(?:اً|ا)?|دراهم|د\.? ?[إا])\.?`;

const AMOUNT_RULES: NumberRules = {
  // "/-" follows a price on many UAE receipts.
  unitPattern: new RegExp(`^${CURRENCY_PATTERN}:?|${CURRENCY_PATTERN}$|/-$`, 'gi'),
  decimalPlaces: 2,
  minimum: 0,
  maximum: MAX_AMOUNT_FILS / FILS_PER_DIRHAM,
};
const QUANTITY_RULES: NumberRules = {
  decimalPlaces: QUANTITY_DECIMAL_PLACES,
  minimum: MIN_QUANTITY,
  maximum: MAX_QUANTITY,
};
const PERCENT_RULES: NumberRules = {
  unitPattern: /^[%٪]|[%٪]$/g,
  decimalPlaces: 2,
  minimum: 0,
  maximum: 100,
};

/** Each notation captures the integer part with its group separators, then the fraction. */
const NOTATION_PATTERNS = [
  /^(\d*)(?:\.(\d*))?$/, // 1234.50, .5, 5.
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.50
  /^([1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/, // 1,23,456.50
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/, // 1 234,50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/, // 1.234,50
  /^(\d*),(\d*)$/, // 12,50
];
/** "1,234" is 1234 with a group separator, or 1.234 with a decimal comma. */
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
/** A dash or a minus sign before the first digit. */
const NEGATIVE_PATTERN = /^\D*[-\u2010-\u2015\u2212]/;

/** Parses dirhams into fils. Zero is valid; a field that needs more checks that itself. */
export function parseAmount(text: string): ParseResult<number> {
  const result = parseDecimal(text, AMOUNT_RULES);
  if (!result.ok) return result;
  return { ok: true, value: new Decimal(result.value).times(FILS_PER_DIRHAM).toNumber() };
}

/** Parses a quantity into a decimal string such as "2.5". */
export function parseQuantity(text: string): ParseResult<string> {
  return parseDecimal(text, QUANTITY_RULES);
}

/** Parses a percentage from 0 to 100 into a decimal string such as "12.5". */
export function parsePercent(text: string): ParseResult<string> {
  return parseDecimal(text, PERCENT_RULES);
}

function parseDecimal(text: string, rules: NumberRules): ParseResult<string> {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { ok: false, error: 'empty' };
  if (!/\d/.test(normalizedText)) return { ok: false, error: 'not_a_number' };
  if (NEGATIVE_PATTERN.test(normalizedText)) return { ok: false, error: 'negative' };

  const numberText = rules.unitPattern
    ? normalizedText.replace(rules.unitPattern, '').trim()
    : normalizedText;
  // With fewer than 3 decimal places, the comma can only be a group separator.
  if (rules.decimalPlaces >= 3 && AMBIGUOUS_COMMA_PATTERN.test(numberText)) {
    return { ok: false, error: 'ambiguous_separator' };
  }

  const parts = splitNumber(numberText);
  if (!parts) return { ok: false, error: 'not_a_number' };
  // Trailing zeros count, because "1.500" may mean 1500.
  if (parts.fraction.length > rules.decimalPlaces) return { ok: false, error: 'too_many_decimals' };

  const value = new Decimal(`0${parts.integer}.${parts.fraction}0`);
  if (value.lessThan(rules.minimum)) return { ok: false, error: 'too_small' };
  if (value.greaterThan(rules.maximum)) return { ok: false, error: 'too_large' };
  return { ok: true, value: value.toFixed() };
}

function normalizeNumberText(text: string): string {
  return removeInvisibleCharacters(normalizeDigits(text))
    .replace(/\u066b/g, '.') // Arabic decimal separator
    .replace(/\u060c/g, ',') // Arabic comma
    .replace(/[\s\u066c]+/g, ' ') // The Arabic thousands separator only ever groups, like a space.
    .trim();
}

function splitNumber(numberText: string): { integer: string; fraction: string } | null {
  for (const pattern of NOTATION_PATTERNS) {
    const match = pattern.exec(numberText);
    if (match) {
      const [, groupedInteger = '', fraction = ''] = match;
      return { integer: groupedInteger.replace(/\D/g, ''), fraction };
    }
  }
  return null;
}
