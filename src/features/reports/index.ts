export { ReportDocumentRow } from './report-document-row';
