const SEQUENCE_DIGIT_COUNT = 5;

/** Gives a number such as INV-00001, for examples. Only the server assigns real numbers. */
export function formatDocumentNumber(prefix: string, sequence: number): string {
  return `${prefix}-${String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0')}`;
}
