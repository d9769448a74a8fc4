export { VatLateEntriesScreen as default } from '@/features/vat-returns';
