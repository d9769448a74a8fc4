const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** Soft hyphen, zero-width characters and bidirectional marks, which arrive with pasted text. */
const INVISIBLE_PATTERN = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u2212]/g;

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  // Both digit ranges start at a multiple of 16.
  return text.replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

/** Returns `text` with ASCII digits and without spaces, dashes or invisible characters. */
export function normalizeIdentifier(text: string): string {
  return removeInvisibleCharacters(normalizeDigits(text)).replace(SEPARATOR_PATTERN, '');
}
