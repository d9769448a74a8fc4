export { CreditNoteEditorScreen as default } from '@/features/credit-notes';
