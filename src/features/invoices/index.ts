export { InvoiceRow } from './invoice-row';
export { InvoiceScreen } from './invoice-screen';
export { InvoicesScreen } from './invoices-screen';
