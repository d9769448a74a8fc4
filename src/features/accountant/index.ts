export { AccountantScreen } from './accountant-screen';
export { ExportSheet } from './export-sheet';
export { YearSummaryScreen } from './year-summary-screen';
