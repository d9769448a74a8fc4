import { assertProperty } from '@test/assert-property';
import fc from 'fast-check';

import invoiceCases from '../../contracts/invoice-totals.json';
import lineCases from '../../contracts/line-totals.json';
import { MAX_AMOUNT_FILS } from './input-limits';
import {
  calculateInvoiceTotals,
  calculateLineTotals,
  calculatePercentDiscount,
  convertItemPrice,
  suggestExpenseVatFromNet,
  suggestExpenseVatFromTotal,
  type PricedItem,
  type PricedLine,
} from './line-totals';

const EXCLUSIVE_MODE = { pricesIncludeVat: false, vatRegistered: true };
const INCLUSIVE_MODE = { pricesIncludeVat: true, vatRegistered: true };

function createLine(overrides: Partial<PricedLine>): PricedLine {
  return { quantity: '1', unitPriceFils: 5000, vatCategory: 'standard', ...overrides };
}

function createItem(overrides: Partial<PricedItem>): PricedItem {
  return { unitPriceFils: 10000, vatCategory: 'standard', pricesIncludeVat: false, ...overrides };
}

describe('calculateLineTotals', () => {
  it.each(lineCases)('$name', ({ line, mode, expected }) => {
    expect(calculateLineTotals(line as PricedLine, mode)).toEqual(expected);
  });

  it('gives zero totals for a discount above the amount', () => {
    const line = createLine({ discountFils: 5001 });

    expect(calculateLineTotals(line, EXCLUSIVE_MODE)).toEqual({ netFils: 0, vatFils: 0 });
  });

  it('keeps every inclusive price as the total', () => {
    assertProperty(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_FILS }), (unitPriceFils) => {
        const totals = calculateLineTotals(createLine({ unitPriceFils }), INCLUSIVE_MODE);

        expect(totals.netFils + totals.vatFils).toBe(unitPriceFils);
      }),
    );
  });

  it('equals BigInt arithmetic up to the input limits', () => {
    const thousandthCounts = fc.integer({ min: 1, max: 1_000_000_000 });
    const prices = fc.integer({ min: 0, max: 100_000 });
    assertProperty(
      fc.property(thousandthCounts, prices, (thousandthCount, unitPriceFils) => {
        const line = createLine({ quantity: (thousandthCount / 1000).toFixed(3), unitPriceFils });
        const expectedNetFils = (BigInt(thousandthCount) * BigInt(unitPriceFils) + 500n) / 1000n;

        expect(calculateLineTotals(line, EXCLUSIVE_MODE)).toEqual({
          netFils: Number(expectedNetFils),
          vatFils: Number((expectedNetFils + 10n) / 20n),
        });
      }),
    );
  });
});

describe('calculateInvoiceTotals', () => {
  it.each(invoiceCases)('$name', ({ lineGroups, mode, expected }) => {
    const lines = lineGroups.flatMap(({ line, count }) => Array(count).fill(line));

    expect(calculateInvoiceTotals(lines, mode)).toEqual(expected);
  });
});

describe('calculatePercentDiscount', () => {
  it.each([
    ['10', 303],
    ['5', 152],
    ['12.5', 379],
    ['100', 3030],
  ])('converts %s percent of 3 × 1010 fils to %i fils', (percent, expectedFils) => {
    const line = createLine({ quantity: '3', unitPriceFils: 1010 });

    expect(calculatePercentDiscount(line, percent)).toBe(expectedFils);
  });
});

describe('convertItemPrice', () => {
  const inclusiveItem = createItem({ unitPriceFils: 25000, pricesIncludeVat: true });

  it('adds VAT for an inclusive invoice', () => {
    expect(convertItemPrice(createItem({}), INCLUSIVE_MODE)).toBe(10500);
  });

  it('removes VAT for an exclusive invoice', () => {
    expect(convertItemPrice(inclusiveItem, EXCLUSIVE_MODE)).toBe(23810);
  });

  it('keeps a price that is already in the mode of the invoice', () => {
    expect(convertItemPrice(inclusiveItem, INCLUSIVE_MODE)).toBe(25000);
  });

  it('keeps a zero-rated price', () => {
    expect(convertItemPrice(createItem({ vatCategory: 'zero' }), INCLUSIVE_MODE)).toBe(10000);
  });

  it('keeps the price for an unregistered seller', () => {
    const mode = { pricesIncludeVat: false, vatRegistered: false };

    expect(convertItemPrice(inclusiveItem, mode)).toBe(25000);
  });
});

describe('expense VAT suggestion', () => {
  it('is 5% of the net amount', () => {
    expect(suggestExpenseVatFromNet(8010)).toBe(401);
  });

  it('is 5/105 of the receipt total', () => {
    expect(suggestExpenseVatFromTotal(8400)).toBe(400);
  });
});
