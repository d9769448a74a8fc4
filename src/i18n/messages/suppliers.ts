import { defineMessages } from '../define-messages';

export const suppliers = defineMessages({}, {});
