import { defineMessages } from '../define-messages';

export const payments = defineMessages({}, {});
