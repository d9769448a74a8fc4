import cases from '../../contracts/iban.json';
import { formatIban, isValidIban, normalizeIban } from './iban';

it.each(cases)('normalizeIban handles $name', ({ text, expectedNormalized }) => {
  expect(normalizeIban(text)).toBe(expectedNormalized);
});

it.each(cases)('isValidIban is $expectedValid for $name', ({ text, expectedValid }) => {
  expect(isValidIban(text)).toBe(expectedValid);
});

it('formatIban makes groups of four', () => {
  expect(formatIban('AE070331234567890123456')).toBe('AE07 0331 2345 6789 0123 456');
});
