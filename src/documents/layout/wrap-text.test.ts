import { splitParagraphs, wrapParagraph } from './wrap-text';

// A digit is 6.12 px wide at this size, and a space 2.45 px.
const FONT = { size: 10 };

it('wraps at spaces', () => {
  expect(wrapParagraph('111 222 333', 45, FONT)).toEqual(['111 222', '333']);
});

it('breaks only a word that is wider than the line', () => {
  expect(wrapParagraph('1 2222222222', 45, FONT)).toEqual(['1', '2222222', '222']);
});

it('keeps an international phone number on one line', () => {
  expect(wrapParagraph('Call +971 4 000 0000', 90, FONT)).toEqual(['Call', '+971 4 000 0000']);
});

it('does not break a surrogate pair', () => {
  expect(wrapParagraph('😀😀😀', 30, FONT)).toEqual(['😀😀', '😀']);
});

it('removes blank lines, control characters and bidi overrides', () => {
  expect(splitParagraphs(' a\t b\r\n\r\n\u202Ec\u0000 ')).toEqual(['a b', 'c']);
});
