export { CreditNoteEditorScreen } from './credit-note-editor-screen';
export { CreditNoteScreen } from './credit-note-screen';
export { CreditNoteSheet } from './credit-note-sheet';
export { CreditNotesScreen } from './credit-notes-screen';
export { hasCreditableValue } from './credit-rules';
export { InvoiceCreditNotes, QueuedCreditNoteNotice } from './invoice-credit-notes';
