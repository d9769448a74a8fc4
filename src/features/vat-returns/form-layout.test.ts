import { FORM_SECTIONS, formatPortalAmount } from './form-layout';

describe('FORM_SECTIONS', () => {
  it('has every box of form VAT 201 in order', () => {
    expect(FORM_SECTIONS.flatMap((section) => section.codes).join(' ')).toBe(
      '1a 1b 1c 1d 1e 1f 1g 2 3 4 5 6 7 8 9 10 11 12 13 14',
    );
  });
});

describe('formatPortalAmount', () => {
  it.each([
    [2205000000, '22050000.00'],
    [0, '0.00'],
    [-5, '-0.05'],
  ])('formats %d fils as "%s"', (fils, expectedText) => {
    expect(formatPortalAmount(fils)).toBe(expectedText);
  });
});
