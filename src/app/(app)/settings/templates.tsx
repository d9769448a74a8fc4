export { TemplatesScreen as default } from '@/features/settings';
