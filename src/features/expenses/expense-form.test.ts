import fc from 'fast-check';

import { EXPENSE_CATEGORIES, VAT_TREATMENTS } from '@/domain/enums';
import { suggestExpenseVatFromNet } from '@/domain/line-totals';
import { translators } from '@/i18n/translator';
import { assertProperty } from '@test/assert-property';
import { buildExpense, EXPENSE_INPUT } from '@test/sync/factories';

import {
  createExpenseSchema,
  type ExpenseFormValues,
  getExpenseFormValues,
  keepFiledFigures,
} from './expense-form';

const schema = createExpenseSchema(translators.en.t);
const TODAY = '2026-01-05';

function parseValues(overrides: Partial<ExpenseFormValues>, vatRegistered = true) {
  const values = getExpenseFormValues(null, { today: TODAY, vatRegistered });
  return schema.safeParse({ ...values, amount: '105', category: 'supplies', ...overrides });
}

describe('createExpenseSchema', () => {
  it.each<[string, Partial<ExpenseFormValues>, number, number, string]>([
    ['a receipt total', {}, 10000, 500, 'recoverable'],
    ['a net amount', { amountMode: 'net' }, 10500, 525, 'recoverable'],
    ['typed VAT', { vat: '2' }, 10300, 200, 'recoverable'],
    ['cleared VAT', { vat: '' }, 10500, 0, 'recoverable'],
    ['salaries', { category: 'salaries' }, 10500, 0, 'recoverable'],
    ['entertainment', { category: 'entertainment' }, 10000, 500, 'blocked'],
    ['reverse charge', { vatTreatment: 'reverse_charge', vat: '2' }, 10500, 525, 'reverse_charge'],
  ])('splits AED 105 for %s', (_name, overrides, netFils, vatFils, vatTreatment) => {
    expect(parseValues(overrides).data?.body).toMatchObject({ netFils, vatFils, vatTreatment });
  });

  it('records no VAT for a business that is not VAT-registered', () => {
    expect(parseValues({}, false).data?.body).toMatchObject({
      netFils: 10500,
      vatFils: 0,
      vatTreatment: 'blocked',
    });
  });

  it.each<[Partial<ExpenseFormValues>, string, string]>([
    [{ vat: '105' }, 'vat', 'The VAT must be less than the total.'],
    [{ category: null }, 'category', 'Choose a category.'],
    [
      { amountMode: 'net', amount: '1000000000' },
      'amount',
      'The total cannot be above AED 1,000,000,000.00.',
    ],
  ])('rejects %j', (overrides, fieldName, message) => {
    expect(parseValues(overrides).error?.issues).toMatchObject([{ path: [fieldName], message }]);
  });

  it('saves an unedited expense with the same figures', () => {
    const figuresArbitrary = fc.record({
      netFils: fc.integer({ min: 1, max: 10_000_000 }),
      vatFils: fc.nat(500_000),
      category: fc.constantFrom(...EXPENSE_CATEGORIES),
      vatTreatment: fc.constantFrom(...VAT_TREATMENTS),
    });
    assertProperty(
      fc.property(figuresArbitrary, (input) => {
        const isReverseCharge = input.vatTreatment === 'reverse_charge';
        const vatFils = isReverseCharge ? suggestExpenseVatFromNet(input.netFils) : input.vatFils;
        const figures = { ...input, vatFils };

        const values = getExpenseFormValues(buildExpense(figures), {
          today: TODAY,
          vatRegistered: true,
        });

        expect(schema.parse(values).body).toMatchObject(figures);
      }),
    );
  });
});

describe('keepFiledFigures', () => {
  it('changes the category of a filed expense and nothing that was reported', () => {
    const body = {
      ...EXPENSE_INPUT,
      category: 'entertainment',
      vatTreatment: 'blocked',
      vatFils: 0,
    } as const;

    expect(keepFiledFigures(body, buildExpense({ vatReturnId: 'return-1' }))).toMatchObject({
      category: 'entertainment',
      vatTreatment: 'recoverable',
      vatFils: 400,
    });
  });
});
