import cases from '../../contracts/invoice-status.json';
import { calculateBalance, deriveInvoiceStatus } from './invoice-status';

describe.each(cases)('$name', ({ invoice, today, expectedBalanceFils, expectedStatus }) => {
  it(`has a balance of ${expectedBalanceFils} fils`, () => {
    expect(calculateBalance(invoice)).toBe(expectedBalanceFils);
  });

  it(`has the status ${expectedStatus}`, () => {
    expect(deriveInvoiceStatus(invoice, today)).toBe(expectedStatus);
  });
});
