import { defineMessages } from '../define-messages';

export const plans = defineMessages({}, {});
