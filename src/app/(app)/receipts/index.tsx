export { ReceiptsScreen as default } from '@/features/payments';
