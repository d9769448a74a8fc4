export { CreditNoteScreen as default } from '@/features/credit-notes';
