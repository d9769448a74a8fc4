import { assertProperty } from '@test/assert-property';
import fc from 'fast-check';

import amountCases from '../../contracts/credit-by-amount.json';
import quantityCases from '../../contracts/credit-by-quantity.json';
import refundCases from '../../contracts/credit-refund.json';
import remainderCases from '../../contracts/credit-remainder.json';
import {
  buildCreditableLine,
  calculateCreditByAmount,
  calculateCreditByQuantity,
  calculateRefund,
  type IssuedLine,
  type LineCredit,
} from './credit-totals';
import { splitAmount, STANDARD_VAT_RATE, sumLineTotals } from './line-totals';

type CreditRequest = { quantity: string } | { amountFils: number };

function createLine(quantity: number, amountFils: number, pricesIncludeVat: boolean): IssuedLine {
  const totals = splitAmount(amountFils, STANDARD_VAT_RATE, pricesIncludeVat);
  return {
    quantity: String(quantity),
    vatRate: STANDARD_VAT_RATE,
    lineNetFils: totals.netFils,
    lineVatFils: totals.vatFils,
  };
}

function applyCredits(line: IssuedLine, requests: CreditRequest[], pricesIncludeVat: boolean) {
  const credits: LineCredit[] = [];
  for (const request of requests) {
    const creditable = buildCreditableLine(line, credits, { pricesIncludeVat });
    credits.push(
      'quantity' in request
        ? { ...calculateCreditByQuantity(creditable, request.quantity), quantity: request.quantity }
        : { ...calculateCreditByAmount(creditable, request.amountFils), quantity: null },
    );
  }
  return credits;
}

describe('the remainder of a line', () => {
  it.each(remainderCases)('$name', ({ line, earlierCredits, pricesIncludeVat, expected }) => {
    expect(buildCreditableLine(line, earlierCredits, { pricesIncludeVat })).toMatchObject({
      remainingQuantity: expected.quantity,
      remainingAmountFils: expected.amountFils,
      remainingTotals: { netFils: expected.netFils, vatFils: expected.vatFils },
    });
  });
});

describe('calculateCreditByAmount', () => {
  it.each(amountCases)(
    '$name',
    ({ line, earlierCredits, pricesIncludeVat, amountFils, expected }) => {
      const creditable = buildCreditableLine(line, earlierCredits, { pricesIncludeVat });

      expect(calculateCreditByAmount(creditable, amountFils)).toEqual(expected);
    },
  );
});

describe('calculateCreditByQuantity', () => {
  it.each(quantityCases)(
    '$name',
    ({ line, earlierCredits, pricesIncludeVat, quantity, expected }) => {
      const creditable = buildCreditableLine(line, earlierCredits, { pricesIncludeVat });

      expect(calculateCreditByQuantity(creditable, quantity)).toEqual(expected);
    },
  );
});

describe('calculateRefund', () => {
  it.each(refundCases)('$name', ({ creditTotalFils, balanceFils, expectedRefundFils }) => {
    expect(calculateRefund(creditTotalFils, balanceFils)).toBe(expectedRefundFils);
  });
});

describe('a sequence of credits', () => {
  it('cancels the line exactly when it ends with all that remains', () => {
    // Small amounts make rounding differences reach the caps.
    const amounts = fc.integer({ min: 1, max: 300 });
    const requestLists = fc.array(
      fc.oneof(
        fc.record({ amountFils: fc.integer({ min: 1, max: 30 }) }),
        fc.record({ quantity: fc.constantFrom('0.001', '0.5', '1', '1.75') }),
      ),
      { maxLength: 30, size: 'max' },
    );
    assertProperty(
      fc.property(amounts, fc.boolean(), requestLists, (amountFils, pricesIncludeVat, requests) => {
        const line = createLine(20, amountFils, pricesIncludeVat);

        const credits = applyCredits(line, requests, pricesIncludeVat);
        const { remainingTotals } = buildCreditableLine(line, credits, { pricesIncludeVat });

        const allCredits = [...credits, remainingTotals];
        expect(allCredits.filter((credit) => credit.netFils < 0 || credit.vatFils < 0)).toEqual([]);
        expect(sumLineTotals(allCredits)).toMatchObject({
          subtotalFils: line.lineNetFils,
          vatFils: line.lineVatFils,
        });
      }),
    );
  });

  it('cancels the line exactly when it credits each unit', () => {
    const quantities = fc.integer({ min: 1, max: 30 });
    const amounts = fc.integer({ min: 1, max: 1_000_000 });
    assertProperty(
      fc.property(quantities, amounts, fc.boolean(), (quantity, amountFils, pricesIncludeVat) => {
        const line = createLine(quantity, amountFils, pricesIncludeVat);

        const credits = applyCredits(
          line,
          Array(quantity).fill({ quantity: '1' }),
          pricesIncludeVat,
        );

        expect(sumLineTotals(credits)).toMatchObject({
          subtotalFils: line.lineNetFils,
          vatFils: line.lineVatFils,
        });
      }),
    );
  });
});
