export type { DocumentAssets, DocumentFonts } from './assets';
export { getPdfFileName } from './file-name';
export { EMIRATE_LABELS, type Label, LABELS, PAYMENT_METHOD_LABELS } from './labels';
export type { CreditNoteDocument } from './models/credit-note-model';
export type { Table, TableCell, TableColumn, TableRow } from './models/document-model';
export { formatDocumentDate } from './models/fields';
export type {
  InvoiceDocument,
  PrintableInvoice,
  PrintableInvoiceLine,
} from './models/invoice-model';
export type { ReceiptDocument } from './models/receipt-model';
export type { Report, ReportFigure } from './models/report-model';
export {
  renderCreditNoteHtml,
  renderInvoiceHtml,
  renderReceiptHtml,
  renderReportHtml,
} from './render';
export { PAGE_HEIGHT, PAGE_WIDTH } from './stylesheet';
export { TEMPLATES, type TemplateSummary } from './templates/catalog';
