export { CustomerEditorScreen } from './customer-editor-screen';
export { CustomerFormSheet } from './customer-form-sheet';
export { CustomerPickerSheet } from './customer-picker-sheet';
export { CustomerScreen } from './customer-screen';
export { CustomersScreen } from './customers-screen';
export { DueBadge } from './due-badge';
export { ReceivableRow } from './receivable-row';
export type { Receivables } from './receivables';
export { useReceivables } from './use-receivables';
