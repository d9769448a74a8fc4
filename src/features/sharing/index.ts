export { DocumentCard, DocumentViewer } from './document-card';
export { DocumentPage } from './document-page';
export { InvoiceLoader } from './invoice-loader';
export { ShareButtons, SuccessActions } from './share-buttons';
export type { PrintableDocument } from './use-document';
export { type DocumentShare, useExportPdf } from './use-share-document';
export { buildShareMessage } from './share-message';
export { type InvoiceParties, useInvoiceParties } from './use-invoice-parties';
