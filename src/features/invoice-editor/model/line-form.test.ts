import { translators } from '@/i18n/translator';
import { buildLine } from '@test/editor-factories';

import {
  calculateTypedTotal,
  createLineSchema,
  getLineFormValues,
  type LineFormValues,
} from './line-form';

function buildValues(overrides: Partial<LineFormValues>): LineFormValues {
  return { ...getLineFormValues(buildLine(), false), ...overrides };
}

function parseValues(overrides: Partial<LineFormValues>) {
  return createLineSchema(translators.en.t).safeParse(buildValues(overrides));
}

describe('line schema', () => {
  it('gives back an unedited line', () => {
    const { id, ...line } = buildLine({ description: 'Logo\nThree rounds', discountFils: 150 });

    expect(parseValues(getLineFormValues({ id, ...line }, false)).data?.line).toEqual(line);
  });

  it('stores a percent discount in fils', () => {
    const { data } = parseValues({ discount: '١٢٫٥', discountUnit: 'percent' });

    expect(data?.line).toMatchObject({ discountFils: 2500, discountPercent: '12.5' });
  });

  it('saves an item in the price mode of the invoice', () => {
    const { data } = parseValues({ shouldSaveAsItem: true, pricesIncludeVat: true });

    expect(data?.newItem).toMatchObject({ name: 'Consultation', pricesIncludeVat: true });
  });

  it.each<[string, Partial<LineFormValues>, string]>([
    ['quantity', { quantity: '1,234' }, 'thousands or decimals'],
    ['unitPrice', { unitPrice: '' }, 'Enter an amount.'],
    ['unitPrice', { unitPrice: '600,000,000' }, 'above AED 1,000,000,000.00'],
    ['discount', { discount: '200.01' }, 'more than the item’s amount'],
    ['discount', { discount: '101', discountUnit: 'percent' }, 'from 0 to 100'],
    ['details', { details: 'a'.repeat(988) }, '987 characters'],
    ['title', { title: 'a'.repeat(201), shouldSaveAsItem: true }, '200 characters'],
  ])('names the cause of an invalid %s (case %#)', (name, overrides, expectedText) => {
    expect(parseValues(overrides).error?.issues).toMatchObject([
      { path: [name], message: expect.stringContaining(expectedText) },
    ]);
  });
});

describe('calculateTypedTotal', () => {
  it('adds VAT after the discount', () => {
    const values = buildValues({ quantity: '3', unitPrice: '45', discount: '35' });

    expect(calculateTypedTotal(values, true)).toBe(10500);
  });

  it('gives null, not zero, for an unparseable price', () => {
    expect(calculateTypedTotal(buildValues({ unitPrice: '1.2.3' }), true)).toBeNull();
  });
});
