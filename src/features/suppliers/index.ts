export { SupplierEditorScreen } from './supplier-editor-screen';
export { SupplierPickerSheet } from './supplier-picker-sheet';
export { SuppliersScreen } from './suppliers-screen';
