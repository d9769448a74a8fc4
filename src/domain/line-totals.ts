import { Decimal, roundToFils } from './decimal';
import type { VatCategory } from './enums';

export const STANDARD_VAT_RATE = '0.05';

export interface PricedLine {
  /** A decimal string with up to 3 places. */
  quantity: string;
  unitPriceFils: number;
  /** Absent means no discount, as in the API's line input. */
  discountFils?: number;
  vatCategory: VatCategory;
}

export interface VatMode {
  pricesIncludeVat: boolean;
  vatRegistered: boolean;
}

export interface LineTotals {
  netFils: number;
  vatFils: number;
}

export interface DocumentTotals {
  subtotalFils: number;
  vatFils: number;
  totalFils: number;
}

export interface PricedItem {
  unitPriceFils: number;
  vatCategory: VatCategory;
  pricesIncludeVat: boolean;
}

/** Returns the rate as a decimal string: "0.05" or "0". */
export function getVatRate(vatCategory: VatCategory, vatRegistered: boolean): string {
  return vatRegistered && vatCategory === 'standard' ? STANDARD_VAT_RATE : '0';
}

/** The line amount before its discount, which is also the largest valid discount. */
export function calculateUndiscountedAmount(quantity: string, unitPriceFils: number): number {
  return roundToFils(new Decimal(quantity).times(unitPriceFils));
}

/** The net and VAT of `amountFils`, which includes VAT when `pricesIncludeVat` is true. */
export function splitAmount(
  amountFils: number,
  vatRate: string,
  pricesIncludeVat: boolean,
): LineTotals {
  const rate = new Decimal(vatRate);
  if (pricesIncludeVat) {
    const vatFils = roundToFils(rate.times(amountFils).dividedBy(rate.plus(1)));
    return { netFils: amountFils - vatFils, vatFils };
  }
  return { netFils: amountFils, vatFils: roundToFils(rate.times(amountFils)) };
}

/**
 * A discount above the line amount gives zero totals, because the editor shows totals while the
 * line is still invalid. Forms and the server refuse such a line.
 */
export function calculateLineTotals(line: PricedLine, mode: VatMode): LineTotals {
  const undiscountedFils = calculateUndiscountedAmount(line.quantity, line.unitPriceFils);
  const amountFils = Math.max(undiscountedFils - (line.discountFils ?? 0), 0);
  const vatRate = getVatRate(line.vatCategory, mode.vatRegistered);
  return splitAmount(amountFils, vatRate, mode.pricesIncludeVat);
}

export function sumLineTotals(lineTotals: readonly LineTotals[]): DocumentTotals {
  const subtotalFils = lineTotals.reduce((sum, line) => sum + line.netFils, 0);
  const vatFils = lineTotals.reduce((sum, line) => sum + line.vatFils, 0);
  return { subtotalFils, vatFils, totalFils: subtotalFils + vatFils };
}

/** The sum of the rounded line totals; VAT is never rounded on the subtotal. */
export function calculateInvoiceTotals(
  lines: readonly PricedLine[],
  mode: VatMode,
): DocumentTotals {
  return sumLineTotals(lines.map((line) => calculateLineTotals(line, mode)));
}

/** The discount in fils for `percent`, a decimal string from 0 to 100. */
export function calculatePercentDiscount(
  line: Pick<PricedLine, 'quantity' | 'unitPriceFils'>,
  percent: string,
): number {
  const undiscountedFils = calculateUndiscountedAmount(line.quantity, line.unitPriceFils);
  return roundToFils(new Decimal(percent).times(undiscountedFils).dividedBy(100));
}

/** The unit price of `item` in the price mode of an invoice. */
export function convertItemPrice(item: PricedItem, invoiceMode: VatMode): number {
  const vatRate = getVatRate(item.vatCategory, invoiceMode.vatRegistered);
  const totals = splitAmount(item.unitPriceFils, vatRate, item.pricesIncludeVat);
  return getAmountInMode(totals, invoiceMode.pricesIncludeVat);
}

/** The total when `pricesIncludeVat` is true, otherwise the net. */
export function getAmountInMode(totals: LineTotals, pricesIncludeVat: boolean): number {
  return pricesIncludeVat ? totals.netFils + totals.vatFils : totals.netFils;
}

/** The standard-rate VAT on an expense that was entered excluding VAT. */
export function suggestExpenseVatFromNet(netFils: number): number {
  return splitAmount(netFils, STANDARD_VAT_RATE, false).vatFils;
}

/** The standard-rate VAT within an expense that was entered as the receipt total. */
export function suggestExpenseVatFromTotal(totalFils: number): number {
  return splitAmount(totalFils, STANDARD_VAT_RATE, true).vatFils;
}
