import { defineMessages } from '../define-messages';

export const creditNotes = defineMessages({}, {});
