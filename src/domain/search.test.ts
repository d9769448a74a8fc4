import { normalizeSearchText } from './search';

it.each([
  ['case', 'INV-00012', 'inv-00012'],
  ['Latin diacritics', 'Café Crème', 'cafe creme'],
  ['alef forms', 'أحمد إبراهيم آل ٱلنور', 'احمد ابراهيم ال النور'],
  ['Arabic vowel marks and the tatweel', 'مُحَمَّـــد', 'محمد'],
  ['teh marbuta and alef maksura', 'شركة مصطفى', 'شركه مصطفي'],
  ['Arabic-Indic digits', 'INV-٠٠٠١٢', 'inv-00012'],
  ['whitespace and bidirectional marks', '\u200f Al\u00a0 Noor\n', 'al noor'],
  ['a typographic apostrophe', 'Baker’s', "baker's"],
])('folds %s', (_name, text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it('keeps punctuation', () => {
  expect(normalizeSearchText('5% (net) *')).toBe('5% (net) *');
});
