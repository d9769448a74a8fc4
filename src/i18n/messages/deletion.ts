import { defineMessages } from '../define-messages';

export const deletion = defineMessages({}, {});
