export { VatAttentionScreen } from './attention-screen';
export { VatBoxScreen, VatDifferenceScreen, VatLateEntriesScreen } from './documents-screens';
export { VatPeriodsScreen } from './periods-screen';
export { VatReturnScreen } from './return-screen';
export { VatReturnReminder } from './vat-return-reminder';
