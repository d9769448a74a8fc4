export { VatPeriodsScreen as default } from '@/features/vat-returns';
