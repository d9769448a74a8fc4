export { VatDifferenceScreen as default } from '@/features/vat-returns';
