import { createRowSearch, normalizeSearchText } from './search';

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

describe('createRowSearch', () => {
  const rows = [{ name: 'Palm Court Clinic' }, { name: 'Palm Café' }, { name: 'شركة إبداع' }];
  const searchRows = createRowSearch((row: { name: string }) => row.name);

  it('selects the rows that contain every word, in any order', () => {
    expect(searchRows(rows, 'cafe PALM')).toEqual([{ name: 'Palm Café' }]);
  });

  it('returns the same array for a blank query', () => {
    expect(searchRows(rows, '  ')).toBe(rows);
  });

  it('reads the text of a row once across queries and lists', () => {
    const getSearchText = jest.fn((row: { name: string }) => row.name);
    const searchCountedRows = createRowSearch(getSearchText);

    searchCountedRows(rows, 'p');
    searchCountedRows([...rows, { name: 'Noor Studio' }], 'pa');

    expect(getSearchText).toHaveBeenCalledTimes(4);
  });
});
