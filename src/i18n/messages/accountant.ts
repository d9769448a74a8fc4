import { defineMessages } from '../define-messages';

export const accountant = defineMessages({}, {});
