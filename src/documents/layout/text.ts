import type { Block, Box } from './box';
import { escapeHtml } from './escape-html';
import { measureText } from './measure-text';
import { stackBoxes } from './stack';
import { splitParagraphs, wrapParagraph } from './wrap-text';

export type Alignment = 'left' | 'center' | 'right';

export interface TextStyle {
  /** In CSS px, at least MIN_FONT_SIZE. */
  size: number;
  color: string;
  isBold?: boolean;
  isUppercase?: boolean;
  /** Ignored on a line with Arabic, whose letters it would disconnect. */
  letterSpacing?: number;
}

export interface Span {
  text: string;
  style: TextStyle;
}

/** Android's WebView enlarges smaller text, which would invalidate its measured width. */
export const MIN_FONT_SIZE = 8;

const DOT_SEPARATOR = ' · ';
const LINE_HEIGHT_RATIO = 1.45;
const FIRST_LETTER =
  /[A-Za-z\u00C0-\u052F\u05D0-\u05EA\u0621-\u064A\u0671-\u06D3\u0900-\u1FFF\u3040-\uD7AF\uFB50-\uFEFC]/;
const RIGHT_TO_LEFT_LETTER = /[\u05D0-\u06D3\uFB50-\uFEFC]/;
const DIGIT_GROUPS = /\+?\d+(?:[ -]\d+)+|\+\d+/g;

function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(FIRST_LETTER.exec(text)?.[0] ?? '');
}

function applyCase({ text, style }: Span): string {
  return style.isUppercase ? text.toUpperCase() : text;
}

/** The only function that writes record text into a page body. */
function renderSpan({ text, style }: Span, isRtl: boolean): string {
  const hasRtlLetter = RIGHT_TO_LEFT_LETTER.test(text);
  const escapedText = escapeHtml(text);
  // After an Arabic letter, the bidi algorithm reverses the digit groups of a phone number.
  const content = hasRtlLetter
    ? escapedText.replace(DIGIT_GROUPS, '<bdi dir="ltr">$&</bdi>')
    : escapedText;
  const weight = style.isBold ? ';font-weight:600' : '';
  const spacing =
    style.letterSpacing && !hasRtlLetter ? `;letter-spacing:${style.letterSpacing}px` : '';
  const css = `font-size:${style.size}px;color:${style.color}${weight}${spacing}`;
  return `<bdi dir="${isRtl ? 'rtl' : 'ltr'}" style="${css}">${content}</bdi>`;
}

function createLineBox(content: string, fontSize: number, align: Alignment): Box {
  const height = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const css = `height:${height}px;line-height:${height}px;font-size:${fontSize}px;text-align:${align}`;
  return { height, render: () => `<div class="line" style="${css}">${content}</div>` };
}

function layOutParagraph(
  paragraph: string,
  style: TextStyle,
  align: Alignment,
  width: number,
): Box[] {
  const isRtl = isRightToLeft(paragraph);
  const lines = wrapParagraph(paragraph, width, style);
  const lineAlign = isRtl && align === 'left' && lines.length > 1 ? 'right' : align;
  return lines.map((text) =>
    createLineBox(renderSpan({ text, style }, isRtl), style.size, lineAlign),
  );
}

/** Wrapped text. Lines are broken here, not by the browser, so that their count is exact. */
export function createText(text: string, style: TextStyle, align: Alignment = 'left'): Block {
  const paragraphs = splitParagraphs(applyCase({ text, style }));
  return (width) =>
    stackBoxes(paragraphs.flatMap((paragraph) => layOutParagraph(paragraph, style, align, width)));
}

export function measureSpan(span: Span): number {
  return Math.ceil(measureText(applyCase(span), span.style));
}

function joinSpans(spans: Span[], separator: string): Span[] {
  return spans.flatMap((span, index) =>
    index === 0 ? [span] : [{ text: separator, style: span.style }, span],
  );
}

export function measureInlineText(spans: Span[], separator = DOT_SEPARATOR): number {
  return joinSpans(spans, separator).reduce((sum, span) => sum + measureSpan(span), 0);
}

/** Prints `spans` left to right on one line if they fit, otherwise one below the other. */
export function createInlineText(
  spans: Span[],
  align: Alignment = 'left',
  separator = DOT_SEPARATOR,
): Block {
  const singleLineSpans = spans
    .map((span) => ({ ...span, text: splitParagraphs(applyCase(span)).join(' ') }))
    .filter(({ text }) => text !== '');
  const joinedSpans = joinSpans(singleLineSpans, separator);
  const lineWidth = measureInlineText(singleLineSpans, separator);
  return (width) => {
    if (lineWidth === 0 || lineWidth > width) {
      return stackBoxes(
        singleLineSpans.map(({ text, style }) => createText(text, style, align)(width)),
      );
    }
    const content = joinedSpans.map((span) => renderSpan(span, isRightToLeft(span.text))).join('');
    return createLineBox(content, Math.max(...joinedSpans.map(({ style }) => style.size)), align);
  };
}

/** Text whose font size is reduced, to no less than MIN_FONT_SIZE, until it fits on one line. */
export function createFittedText(text: string, style: TextStyle, align: Alignment): Block {
  return (width) => {
    const fittingSize = Math.floor((style.size * width) / measureSpan({ text, style }));
    const size = Math.max(MIN_FONT_SIZE, Math.min(style.size, fittingSize));
    return createText(text, { ...style, size }, align)(width);
  };
}
