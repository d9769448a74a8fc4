export { CustomerFormSheet } from './customer-form-sheet';
export { CustomerPickerSheet } from './customer-picker-sheet';
