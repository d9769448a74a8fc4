import { defineMessages } from '../define-messages';

export const home = defineMessages({}, {});
