import { defineMessages } from '../define-messages';

export const appLock = defineMessages({}, {});
