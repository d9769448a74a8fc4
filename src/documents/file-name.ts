/** At most 3 UTF-8 bytes each, which keeps a name under the 255-byte file system limit. */
const MAX_STEM_LENGTH = 80;
const UNSAFE_CHARACTERS = /[^A-Za-z0-9_\u00C0-\u024F\u0621-\u0669\u0671-\u06D3]+/g;

/**
 * Joins `parts` into a file name that is safe in a path, a URI and an email attachment:
 * `('INV-00001')` gives `INV-00001.pdf`; `('Statement', 'A/B Ltd.')` gives `Statement-A-B-Ltd.pdf`.
 */
export function getPdfFileName(...parts: string[]): string {
  const stem = parts
    .join('-')
    .replace(UNSAFE_CHARACTERS, '-')
    .replace(/^-/, '')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/-$/, '');
  return `${stem || 'Document'}.pdf`;
}
