export { VatAttentionScreen as default } from '@/features/vat-returns';
