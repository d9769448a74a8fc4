export { VatReturnScreen as default } from '@/features/vat-returns';
