import cases from '../../contracts/invoice-format.json';
import { isInvoiceLate, isSimplifiedFormatAllowed } from './invoice-format';

describe('isSimplifiedFormatAllowed', () => {
  it.each(cases)('$name', ({ totalFils, customerTrn, vatRegistered, expectedAllowed }) => {
    expect(isSimplifiedFormatAllowed({ totalFils, customerTrn, vatRegistered })).toBe(
      expectedAllowed,
    );
  });
});

describe('isInvoiceLate', () => {
  const supplyDate = '2027-03-01';

  it.each([
    ['full', '2027-03-15', false],
    ['full', '2027-03-16', true],
    ['simplified', '2027-03-01', false],
    ['simplified', '2027-03-02', true],
    ['simplified', '2027-02-01', false],
  ] as const)('for a %s invoice issued on %s is %s', (format, issueDate, expected) => {
    expect(isInvoiceLate({ format, issueDate, supplyDate, vatRegistered: true })).toBe(expected);
  });

  it('is false for an unregistered seller', () => {
    const invoice = {
      format: 'full',
      issueDate: '2027-06-01',
      supplyDate,
      vatRegistered: false,
    } as const;

    expect(isInvoiceLate(invoice)).toBe(false);
  });
});
