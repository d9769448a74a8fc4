import { defineMessages } from '../define-messages';

export const expenses = defineMessages({}, {});
