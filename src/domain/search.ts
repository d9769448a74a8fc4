import { normalizeDigits, removeInvisibleCharacters } from './characters';

const NON_ASCII_RUN_PATTERN = /[^ -~]+/g;
/** Latin combining marks, Arabic vowel marks, hamza and madda marks, and the tatweel. */
const DIACRITIC_PATTERN = /[\u0300-\u036f\u0610-\u061a\u0640\u064b-\u065f\u0670]/g;

/** Letters that writers use interchangeably and that Unicode does not decompose. */
const LETTER_VARIANTS: Record<string, string> = {
  '\u0671': '\u0627', // alef wasla to alef
  '\u0649': '\u064a', // alef maksura to yeh
  '\u06cc': '\u064a', // Persian yeh to yeh
  '\u06a9': '\u0643', // keheh to kaf
  '\u0629': '\u0647', // teh marbuta to heh
  '\u2019': "'", // the apostrophe that iOS types
};
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

/** Hermes calls the operating system for String.normalize, and the words of names repeat. */
const foldedRunCache = new Map<string, string>();
const MAX_CACHED_RUN_COUNT = 20_000;

/** Folds case, diacritics, alef forms, digits and whitespace. Apply it to query and text alike. */
export function normalizeSearchText(text: string): string {
  return foldText(text).replace(/\s+/g, ' ').trim();
}

/**
 * Returns a function that selects the rows containing every word of a query. It normalises each
 * row object once, so a changed record must be a new object.
 */
export function createRowSearch<Row extends object>(
  getSearchText: (row: Row) => string,
): (rows: readonly Row[], query: string) => readonly Row[] {
  const textByRow = new WeakMap<Row, string>();

  function getNormalizedText(row: Row): string {
    let text = textByRow.get(row);
    if (text === undefined) {
      text = foldText(getSearchText(row));
      textByRow.set(row, text);
    }
    return text;
  }

  return (rows, query) => {
    const words = normalizeSearchText(query).split(' ').filter(Boolean);
    return words.reduce(
      (matchingRows, word) => matchingRows.filter((row) => getNormalizedText(row).includes(word)),
      rows,
    );
  };
}

function foldText(text: string): string {
  return text.replace(NON_ASCII_RUN_PATTERN, getFoldedRun).toLowerCase();
}

function getFoldedRun(run: string): string {
  let foldedRun = foldedRunCache.get(run);
  if (foldedRun === undefined) {
    if (foldedRunCache.size >= MAX_CACHED_RUN_COUNT) foldedRunCache.clear();
    foldedRun = foldCharacters(run);
    foldedRunCache.set(run, foldedRun);
  }
  return foldedRun;
}

function foldCharacters(text: string): string {
  // NFKD splits each hamza and madda form of alef into a bare alef and a mark.
  return removeInvisibleCharacters(normalizeDigits(text.normalize('NFKD')))
    .replace(DIACRITIC_PATTERN, '')
    .replace(LETTER_VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter] ?? letter);
}
