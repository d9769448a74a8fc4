import { normalizeIdentifier } from './characters';

export const TRN_LENGTH = 15;

const TRN_PATTERN = new RegExp(`^\\d{${TRN_LENGTH}}$`);

/** Removes separators and a leading "TRN" label. Other characters stay and fail validation. */
export function normalizeTrn(text: string): string {
  return normalizeIdentifier(text).replace(/^TRN:?/i, '');
}

/** Whether `text` normalises to exactly 15 digits, the only check that blocks saving. */
export function isValidTrn(text: string): boolean {
  return TRN_PATTERN.test(normalizeTrn(text));
}

/** Whether a valid TRN deserves a non-blocking hint: real ones start with 1 and end with 03. */
export function isUnusualTrn(text: string): boolean {
  const trn = normalizeTrn(text);
  return isValidTrn(trn) && !(trn.startsWith('1') && trn.endsWith('03'));
}
