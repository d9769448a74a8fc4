import { normalizeSearchText } from '@/domain/search';
import { translators } from '@/i18n/translator';

/** Accepts the word of either language, since the keyboard may not match the app's language. */
export function isConfirmationWord(text: string): boolean {
  return Object.values(translators).some(
    ({ t }) => normalizeSearchText(t('deletion.confirm.word')) === normalizeSearchText(text.trim()),
  );
}
