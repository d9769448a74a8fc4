import { normalizeIdentifier } from './characters';

export const UAE_IBAN_LENGTH = 23;

const IBAN_PATTERN = /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/;

/** The electronic form: upper case, without separators or a leading "IBAN" label. */
export function normalizeIban(text: string): string {
  return normalizeIdentifier(text)
    .toUpperCase()
    .replace(/^IBAN:?/, '');
}

/** Checks the structure and checksum of normalised `text`, and the length of a UAE IBAN. */
export function isValidIban(text: string): boolean {
  const iban = normalizeIban(text);
  if (!IBAN_PATTERN.test(iban)) return false;
  if (iban.startsWith('AE') && iban.length !== UAE_IBAN_LENGTH) return false;
  // ISO 7064 MOD 97-10: the first four characters move to the end, and A to Z become 10 to 35.
  const digits = [...(iban.slice(4) + iban.slice(0, 4))]
    .map((character) => parseInt(character, 36))
    .join('');
  return [...digits].reduce((remainder, digit) => (remainder * 10 + Number(digit)) % 97, 0) === 1;
}

/** The print form, in groups of four: "AE07 0331 2345 6789 0123 456". */
export function formatIban(iban: string): string {
  return normalizeIban(iban).replace(/.{4}(?=.)/g, '$& ');
}
