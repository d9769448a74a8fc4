export { DrillDownScreen as default } from '@/features/reports';
