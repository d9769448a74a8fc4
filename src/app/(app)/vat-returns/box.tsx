export { VatBoxScreen as default } from '@/features/vat-returns';
