import glyphWidths from './glyph-widths.json';

export interface FontMetrics {
  size: number;
  letterSpacing?: number;
}

/** Covers positive kerning and differences between the WebKit and Chromium shapers. */
const SAFETY_FACTOR = 1.02;

/** Upper bounds, in em, for characters that a system font draws (CJK, Indic scripts, emoji). */
const FALLBACK_WIDTH = 1.4;
const LIGATURE_WIDTH = 8;
const WIDE_LIGATURE = /[\uFDF0-\uFDFD\u2E3A\u2E3B\u{12000}-\u{1254F}]/u;
const ZERO_WIDTH = /[\u0300-\u036F\u064B-\u065F\u200B-\u200D\uFE0F]/;
const JOINS_TO_PREVIOUS = /[\u0622-\u064A\u0671-\u06D3]/;

function indexWidths(ranges: { start: number; widths: number[] }[]): Map<string, number> {
  return new Map(
    ranges.flatMap(({ start, widths }) =>
      widths.map((width, offset) => [String.fromCodePoint(start + offset), width / 100] as const),
    ),
  );
}

const UNJOINED_WIDTHS = indexWidths(glyphWidths.unjoined);
const JOINED_WIDTHS = indexWidths([glyphWidths.joined]);

function getGlyphWidth(character: string, nextCharacter: string): number {
  const joinedWidth = JOINED_WIDTHS.get(character);
  if (joinedWidth !== undefined && JOINS_TO_PREVIOUS.test(nextCharacter)) return joinedWidth;
  if (ZERO_WIDTH.test(character)) return 0;
  const width = UNJOINED_WIDTHS.get(character);
  if (width !== undefined) return width;
  return WIDE_LIGATURE.test(character) ? LIGATURE_WIDTH : FALLBACK_WIDTH;
}

/** Returns an upper bound, in CSS px, of the width of `text` on one line in either weight. */
export function measureText(text: string, { size, letterSpacing = 0 }: FontMetrics): number {
  const characters = Array.from(text);
  const widthInEm = characters.reduce(
    (sum, character, index) => sum + getGlyphWidth(character, characters[index + 1] ?? ''),
    0,
  );
  return widthInEm * size * SAFETY_FACTOR + characters.length * letterSpacing;
}
