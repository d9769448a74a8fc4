import BaseDecimal from 'decimal.js';

/**
 * The largest product, an amount of 12 digits by a quantity of 10, exceeds decimal.js's default
 * precision of 20 significant digits.
 */
export const Decimal = BaseDecimal.clone({ precision: 40, rounding: BaseDecimal.ROUND_HALF_UP });

/** Rounds a non-negative value to whole fils; a tie rounds up. */
export function roundToFils(value: BaseDecimal): number {
  return value.round().toNumber();
}
