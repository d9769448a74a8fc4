export { CustomerEditorScreen as default } from '@/features/customers';
