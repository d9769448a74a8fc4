export { InvoiceEditorScreen } from './invoice-editor-screen';
