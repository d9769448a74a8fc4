export { CreditNotesScreen as default } from '@/features/credit-notes';
