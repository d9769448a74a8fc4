import cases from '../../contracts/trn.json';
import { isUnusualTrn, isValidTrn, normalizeTrn } from './trn';

it.each(cases)('normalizeTrn handles $name', ({ text, expectedNormalized }) => {
  expect(normalizeTrn(text)).toBe(expectedNormalized);
});

it.each(cases)('isValidTrn is $expectedValid for $name', ({ text, expectedValid }) => {
  expect(isValidTrn(text)).toBe(expectedValid);
});

it.each([
  ['100 1234 5670 0003', false],
  ['200123456700003', true],
  ['100123456700004', true],
  ['2001', false],
])('isUnusualTrn for %s is %s', (text, expected) => {
  expect(isUnusualTrn(text)).toBe(expected);
});
