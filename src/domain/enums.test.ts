import expectedValues from '../../contracts/enums.json';
import * as enums from './enums';

it('has the values that the server accepts', () => {
  expect({
    VatCategory: enums.VAT_CATEGORIES,
    InvoiceFormat: enums.INVOICE_FORMATS,
    InvoiceStatus: enums.INVOICE_STATUSES,
    PaymentMethod: enums.PAYMENT_METHODS,
    Emirate: enums.EMIRATES,
    VatCycle: enums.VAT_CYCLES,
    CreditReason: enums.CREDIT_REASONS,
    ExpenseCategory: enums.EXPENSE_CATEGORIES,
    VatTreatment: enums.VAT_TREATMENTS,
  }).toEqual(expectedValues);
});
