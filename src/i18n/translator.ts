import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { ar as getArabicPluralCategory } from 'make-plural';

import type { MessagePath } from './define-messages';
import { type DateStyle, formatAge, formatDate, formatPeriod } from './format-date';
import type { Language } from './language';
import * as namespaces from './messages';

type Namespaces = typeof namespaces;
export type MessageKey = MessagePath<{ [Name in keyof Namespaces]: Namespaces[Name]['en'] }>;
export type MessageValues = Record<string, string | number>;
export type Translate = (key: MessageKey, values?: MessageValues) => string;

export interface Translator {
  language: Language;
  isRtl: boolean;
  t: Translate;
  /** Joins the non-empty parts with a middle dot, in the language's reading order. */
  joinParts(...parts: (string | null | undefined | false)[]): string;
  formatDate(date: string, style?: DateStyle): string;
  formatAge(timeMs: number): string;
  formatPeriod(period: { startDate: string; endDate: string }): string;
}

const RIGHT_TO_LEFT_MARK = '\u200F';

function collectMessages(language: Language): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, pair]) => [name, pair[language]]),
  );
}

const i18n = new I18n({ en: collectMessages('en'), ar: collectMessages('ar') });
i18n.pluralization.register('ar', createPluralizer({ pluralizer: getArabicPluralCategory }));

/** Keeps `text` in its own direction inside a right-to-left sentence. */
function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

function translateToEnglish(key: MessageKey, values?: MessageValues): string {
  return i18n.t(key, { ...values, locale: 'en' });
}

function translateToArabic(key: MessageKey, values?: MessageValues): string {
  if (!values) return i18n.t(key, { locale: 'ar' });
  const isolatedValues = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? isolateText(value) : value,
    ]),
  );
  // Without the mark, a sentence that starts with a Latin value would be laid out left to right.
  return RIGHT_TO_LEFT_MARK + i18n.t(key, { ...isolatedValues, locale: 'ar' });
}

/** A message without values never changes, and a search looks one up for every row. */
function cacheConstantMessages(translate: Translate): Translate {
  const textByKey = new Map<MessageKey, string>();
  return (key, values) => {
    if (values) return translate(key, values);
    const text = textByKey.get(key) ?? translate(key);
    textByKey.set(key, text);
    return text;
  };
}

function createTranslator(language: Language): Translator {
  const isRtl = language === 'ar';
  return {
    language,
    isRtl,
    t: cacheConstantMessages(isRtl ? translateToArabic : translateToEnglish),
    joinParts(...parts) {
      const texts = parts.filter((part): part is string => Boolean(part));
      if (!isRtl || texts.length < 2) return texts.join(' · ');
      return RIGHT_TO_LEFT_MARK + texts.map(isolateText).join(' · ');
    },
    formatDate: (date, style = 'full') => formatDate(date, style, language),
    formatAge: (timeMs) => formatAge(timeMs, language),
    formatPeriod: (period) => formatPeriod(period, language),
  };
}

/** Screens use `useTranslation`. This serves text in a fixed language, such as a reminder. */
export const translators: Record<Language, Translator> = {
  en: createTranslator('en'),
  ar: createTranslator('ar'),
};

/** A message in both languages, for a printed label. */
export function getBilingualLabel(key: MessageKey): Record<Language, string> {
  return { en: translators.en.t(key), ar: translators.ar.t(key) };
}
