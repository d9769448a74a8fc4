export { AgeingScreen } from './ageing-screen';
export { DashboardFigures } from './dashboard-figures';
export { DrillDownScreen } from './drill-down-screen';
export { ExportButton } from './export-button';
export { ReportDocumentRow } from './report-document-row';
export { ReportsScreen } from './reports-screen';
export { UnpaidInvoicesScreen } from './unpaid-invoices-screen';
