import type { Label } from '../labels';
import type { Block } from '../layout/box';
import { createStack } from '../layout/stack';
import {
  type Alignment,
  createInlineText,
  createText,
  type Span,
  type TextStyle,
} from '../layout/text';
import type { DocumentText } from '../models/document-model';

/** Arabic has no upper case, and letter spacing disconnects its letters. */
export function toArabicStyle({ size, color, isBold, isUppercase }: TextStyle): TextStyle {
  return { size: isUppercase ? size + 1 : size, color, isBold };
}

export function createLabelSpans(label: Label, style: TextStyle): Span[] {
  return [
    { text: label.en, style },
    { text: label.ar, style: toArabicStyle(style) },
  ];
}

/** English and Arabic on one line where they fit. */
export function createLabel(label: Label, style: TextStyle, align: Alignment = 'left'): Block {
  return createInlineText(createLabelSpans(label, style), align);
}

/** English above Arabic. */
export function createStackedLabel(label: Label, style: TextStyle, align: Alignment): Block {
  const arabicStyle = { ...toArabicStyle(style), isBold: false };
  return createStack([
    createText(label.en, style, align),
    createText(label.ar, arabicStyle, align),
  ]);
}

export function createValue(value: DocumentText, style: TextStyle, align: Alignment): Block {
  return typeof value === 'string'
    ? createText(value, style, align)
    : createLabel(value, style, align);
}
