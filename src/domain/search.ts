import { normalizeDigits, removeInvisibleCharacters } from './characters';

const NON_ASCII_PATTERN = /[^ -~]/;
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

/** Folds case, diacritics, alef forms, digits and whitespace. Apply it to query and text alike. */
export function normalizeSearchText(text: string): string {
  // Hermes calls the operating system for String.normalize, so ASCII text skips it.
  const foldedText = NON_ASCII_PATTERN.test(text) ? foldCharacters(text) : text;
  return foldedText.toLowerCase().replace(/\s+/g, ' ').trim();
}

function foldCharacters(text: string): string {
  // NFKD splits each hamza and madda form of alef into a bare alef and a mark.
  return removeInvisibleCharacters(normalizeDigits(text.normalize('NFKD')))
    .replace(DIACRITIC_PATTERN, '')
    .replace(LETTER_VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter] ?? letter);
}
