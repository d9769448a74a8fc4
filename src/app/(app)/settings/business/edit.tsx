export { BusinessEditorScreen as default } from '@/features/business';
