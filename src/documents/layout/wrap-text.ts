import { type FontMetrics, measureText } from './measure-text';

const PHONE_NUMBER_OR_WORD = /\+\d+(?: \d+){1,4}[^ ]*|[^ ]+/g;
const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
const CONTROL_OR_BIDI_OVERRIDE =
  /[\u0000-\u0008\u000E-\u001F\u007F-\u009F\u202A-\u202E\u2066-\u2069]/g;

/** Splits `text` at line breaks; removes control characters, repeated spaces and blank lines. */
export function splitParagraphs(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map((line) =>
      line
        .replace(CONTROL_OR_BIDI_OVERRIDE, '')
        .replace(/[ \t]+/g, ' ')
        .trim(),
    )
    .filter((line) => line !== '');
}

function breakWord(word: string, maxWidth: number, font: FontMetrics): string[] {
  if (measureText(word, font) <= maxWidth) return [word];
  const fragments: string[] = [];
  let fragment = '';
  let fragmentWidth = 0;
  let previousCharacter = '';
  for (const character of word) {
    // An Arabic letter narrows when the next one joins it, so the pair is measured.
    fragmentWidth +=
      measureText(previousCharacter + character, font) - measureText(previousCharacter, font);
    if (fragment !== '' && fragmentWidth > maxWidth) {
      fragments.push(fragment);
      fragment = '';
      fragmentWidth = measureText(character, font);
    }
    fragment += character;
    previousCharacter = character;
  }
  return [...fragments, fragment];
}

/** Wraps `paragraph` at spaces, and within a word only if that word exceeds `maxWidth`. */
export function wrapParagraph(paragraph: string, maxWidth: number, font: FontMetrics): string[] {
  const spaceWidth = measureText(' ', font);
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const word of paragraph.match(PHONE_NUMBER_OR_WORD) ?? []) {
    breakWord(word, maxWidth, font).forEach((fragment, fragmentIndex) => {
      const fragmentWidth = measureText(fragment, font);
      if (
        line !== '' &&
        fragmentIndex === 0 &&
        lineWidth + spaceWidth + fragmentWidth <= maxWidth
      ) {
        line += ` ${fragment}`;
        lineWidth += spaceWidth + fragmentWidth;
        return;
      }
      if (line !== '') lines.push(line);
      line = fragment;
      lineWidth = fragmentWidth;
    });
  }
  return [...lines, line];
}
