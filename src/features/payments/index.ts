export { InvoicePayments, QueuedPaymentNotice } from './invoice-payments';
export { getLatestMethod } from './payment-form';
export { ReceiptScreen } from './receipt-screen';
export { buildReceiptShare } from './receipt-share';
export { ReceiptSheet } from './receipt-sheet';
export { ReceiptsScreen } from './receipts-screen';
export { RecordPaymentScreen } from './record-payment-screen';
