import { Decimal, roundToFils } from './decimal';
import { getAmountInMode, splitAmount, sumLineTotals, type LineTotals } from './line-totals';

/** The stored figures of a line of an issued invoice. */
export interface IssuedLine {
  quantity: string;
  vatRate: string;
  lineNetFils: number;
  lineVatFils: number;
}

/** An earlier credit note line. `quantity` is null for a credit by amount. */
export interface LineCredit extends LineTotals {
  quantity: string | null;
}

/** An invoice line and what its earlier credits left. Amounts are in the invoice's price mode. */
export interface CreditableLine {
  pricesIncludeVat: boolean;
  vatRate: string;
  quantity: string;
  amountFils: number;
  remainingQuantity: string;
  remainingAmountFils: number;
  /** The credit of all that remains. */
  remainingTotals: LineTotals;
}

/** Subtracts `earlierCredits`, which must all be credits of `line`. */
export function buildCreditableLine(
  line: IssuedLine,
  earlierCredits: readonly LineCredit[],
  { pricesIncludeVat }: { pricesIncludeVat: boolean },
): CreditableLine {
  const lineTotals = { netFils: line.lineNetFils, vatFils: line.lineVatFils };
  const creditedTotals = sumLineTotals(earlierCredits);
  const remainingTotals = {
    netFils: line.lineNetFils - creditedTotals.subtotalFils,
    vatFils: line.lineVatFils - creditedTotals.vatFils,
  };
  const remainingQuantity = earlierCredits.reduce(
    (quantity, credit) => quantity.minus(credit.quantity ?? 0),
    new Decimal(line.quantity),
  );
  return {
    pricesIncludeVat,
    vatRate: line.vatRate,
    quantity: line.quantity,
    amountFils: getAmountInMode(lineTotals, pricesIncludeVat),
    remainingQuantity: remainingQuantity.toFixed(),
    remainingAmountFils: getAmountInMode(remainingTotals, pricesIncludeVat),
    remainingTotals,
  };
}

/** Credits `amountFils`, in the invoice's price mode, capped at what remains of `line`. */
export function calculateCreditByAmount(line: CreditableLine, amountFils: number): LineTotals {
  if (amountFils >= line.remainingAmountFils) return line.remainingTotals;
  const totals = splitAmount(amountFils, line.vatRate, line.pricesIncludeVat);
  return {
    netFils: Math.min(totals.netFils, line.remainingTotals.netFils),
    vatFils: Math.min(totals.vatFils, line.remainingTotals.vatFils),
  };
}

/** Credits the share of the discounted amount for `quantity`, capped at what remains. */
export function calculateCreditByQuantity(line: CreditableLine, quantity: string): LineTotals {
  const creditedQuantity = new Decimal(quantity);
  // The last unit takes the rounding remainder of the earlier shares.
  if (creditedQuantity.greaterThanOrEqualTo(line.remainingQuantity)) return line.remainingTotals;
  const amountFils = roundToFils(creditedQuantity.times(line.amountFils).dividedBy(line.quantity));
  return calculateCreditByAmount(line, amountFils);
}

/** The part of a credit that exceeds the invoice's balance before the credit. */
export function calculateRefund(creditTotalFils: number, balanceFils: number): number {
  return Math.max(creditTotalFils - balanceFils, 0);
}
