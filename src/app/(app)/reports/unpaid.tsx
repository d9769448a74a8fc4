export { UnpaidInvoicesScreen as default } from '@/features/reports';
