const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;
const ARABIC_PATTERN = /[\u0600-\u06ff]/;
const ARABIC_ARTICLE_PATTERN = /^ال(?=..)/;

/**
 * The first letter or digit of each of the first two words, skipping emoji and punctuation.
 * An Arabic name gives one letter, because two would join and read as a word. A name without
 * letters or digits gives "#".
 */
export function getInitials(name: string): string {
  const [firstInitial = '#', secondInitial = ''] = name
    .split(/\s+/)
    .flatMap(
      (word) => LETTER_OR_DIGIT_PATTERN.exec(word.replace(ARABIC_ARTICLE_PATTERN, '')) ?? [],
    );
  const initials = firstInitial + secondInitial;
  return (ARABIC_PATTERN.test(initials) ? firstInitial : initials).toUpperCase();
}
