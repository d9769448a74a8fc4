import {
  formatAmount,
  formatEditableAmount,
  formatMoney,
  formatQuantity,
  getAmountSearchText,
} from './money';

it.each([
  [0, 'AED 0.00'],
  [-0, 'AED 0.00'],
  [5, 'AED 0.05'],
  [99999, 'AED 999.99'],
  [123450, 'AED 1,234.50'],
  [100_000_000_000, 'AED 1,000,000,000.00'],
  [-600, '−AED 6.00'],
])('formatMoney formats %i fils as %s', (fils, expected) => {
  expect(formatMoney(fils)).toBe(expected);
});

it.each([
  [123450, '1,234.50'],
  [-5, '−0.05'],
  [-12345678, '−123,456.78'],
])('formatAmount formats %i fils as %s', (fils, expected) => {
  expect(formatAmount(fils)).toBe(expected);
});

it('formatEditableAmount omits group separators', () => {
  expect(formatEditableAmount(123450)).toBe('1234.50');
});

it.each([
  ['2.500', '2.5'],
  ['10.000', '10'],
  ['0.001', '0.001'],
])('formatQuantity formats %s as %s', (quantity, expected) => {
  expect(formatQuantity(quantity)).toBe(expected);
});

it('getAmountSearchText spells an amount with and without group separators', () => {
  expect(getAmountSearchText(123450)).toBe('AED 1,234.50 1234.50');
});
