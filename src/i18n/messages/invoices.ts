import { defineMessages } from '../define-messages';

export const invoices = defineMessages({}, {});
