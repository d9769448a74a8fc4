import { defineMessages } from '../define-messages';

export const customers = defineMessages({}, {});
