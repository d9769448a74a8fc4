import { defineMessages } from '../define-messages';

export const vatReturn = defineMessages({}, {});
