export { InvoiceRow } from './invoice-row';
export { InvoicesScreen } from './invoices-screen';
