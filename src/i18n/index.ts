export { type Language, LANGUAGE_NAMES, LANGUAGES } from './language';
export { LanguageProvider, useSetLanguage, useTranslation } from './language-provider';
export {
  type MessageKey,
  type MessageValues,
  type Translate,
  type Translator,
  translators,
} from './translator';
