import * as namespaces from './messages';
import { translators } from './translator';

const PLURAL_CATEGORY_PATTERN = /\.(zero|one|two|few|many|other)$/;

function flattenMessages(tree: object, prefix: string): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}.${key}`, value] as [string, string]]
      : flattenMessages(value, `${prefix}.${key}`),
  );
}

function listMessages(language: 'en' | 'ar') {
  return Object.entries(namespaces).flatMap(([name, pair]) =>
    flattenMessages(pair[language], name),
  );
}

function listKeys(language: 'en' | 'ar') {
  return new Set(listMessages(language).map(([key]) => key.replace(PLURAL_CATEGORY_PATTERN, '')));
}

function listPlaceholders(language: 'en' | 'ar') {
  const placeholders = listMessages(language).flatMap(([key, text]) =>
    (text.match(/%\{\w+\}/g) ?? [])
      .filter((placeholder) => placeholder !== '%{count}')
      .map((placeholder) => `${key.replace(PLURAL_CATEGORY_PATTERN, '')} ${placeholder}`),
  );
  return new Set(placeholders);
}

describe('messages', () => {
  it('has the same keys in English and Arabic', () => {
    expect(listKeys('ar')).toEqual(listKeys('en'));
  });

  it('has the same placeholders in English and Arabic', () => {
    expect(listPlaceholders('ar')).toEqual(listPlaceholders('en'));
  });

  it('has no Arabic message that is an English sentence', () => {
    const untranslatedMessages = listMessages('ar').filter(
      ([, text]) => /[a-z]+ [a-z]+/.test(text) && !/[\u0600-\u06FF]/.test(text),
    );

    expect(untranslatedMessages).toEqual([]);
  });
});

describe('translator', () => {
  it('formats an Arabic date with Latin digits', () => {
    expect(translators.ar.formatDate('2027-01-22')).toBe('22 يناير 2027');
  });

  it.each([
    ['2027-01-01', '2027-01-31', 'January 2027'],
    ['2026-10-01', '2026-12-31', 'Oct – Dec 2026'],
    ['2026-11-01', '2027-01-31', 'Nov 2026 – Jan 2027'],
    ['2027-01-03', '2027-02-09', '3 Jan – 9 Feb 2027'],
  ])('formats the period %s to %s as "%s"', (startDate, endDate, expectedText) => {
    expect(translators.en.formatPeriod({ startDate, endDate })).toBe(expectedText);
  });

  it('isolates each part of an Arabic line', () => {
    expect(translators.ar.joinParts('INV-00001', null, '8 يناير')).toBe(
      '\u200F\u2068INV-00001\u2069 · \u20688 يناير\u2069',
    );
  });
});
