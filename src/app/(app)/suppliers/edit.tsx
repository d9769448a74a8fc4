export { SupplierEditorScreen as default } from '@/features/suppliers';
