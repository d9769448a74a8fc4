export { YearSummaryScreen as default } from '@/features/accountant';
