import type { Block } from '../layout/box';
import { createFrame, createInsets } from '../layout/frame';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import {
  type Alignment,
  createFittedText,
  createText,
  measureInlineText,
  type TextStyle,
} from '../layout/text';
import type { DocumentModel, Fact, StatusMark } from '../models/document-model';
import { createLabel, createLabelSpans, createStackedLabel } from './bilingual-text';
import type { Typography } from './theme';

export const MARK_COLORS: Record<StatusMark['kind'], { color: string; background: string }> = {
  draft: { color: '#9A5200', background: '#FFF2DC' },
  cancelled: { color: '#C0262D', background: '#FDEBEC' },
  settled: { color: '#067150', background: '#E3F6EE' },
};

export interface TitleStyle {
  english: TextStyle;
  arabic: TextStyle;
  number: TextStyle;
}

export function createStatusBadge(mark: StatusMark, align: Alignment): Block {
  const { color, background } = MARK_COLORS[mark.kind];
  const style = { size: 11, color, isBold: true };
  const width = measureInlineText(createLabelSpans(mark.label, style)) + 20;
  const frame = { padding: createInsets(3, 8), background, radius: 11 };
  const badge = { block: createFrame(createLabel(mark.label, style, 'center'), frame), width };
  const spacer = { block: null };
  return createRow(
    { left: [badge], center: [spacer, badge, spacer], right: [spacer, badge] }[align],
  );
}

/** The title in both languages, the document number and the status badge. */
export function createTitle(model: DocumentModel, style: TitleStyle, align: Alignment): Block {
  const title = createStack([
    createFittedText(model.title.en, style.english, align),
    createText(model.title.ar, style.arabic, align),
  ]);
  return createStack(
    [
      title,
      model.number !== null && createText(model.number, style.number, align),
      model.mark && createStatusBadge(model.mark, align),
    ],
    5,
  );
}

/** Facts side by side, each under its label. */
export function createFactColumns(facts: Fact[], type: Typography, align: Alignment): Block {
  const valueStyle = { ...type.body, isBold: true };
  const columns = facts.map(({ label, value }) => ({
    block: createStack(
      [createStackedLabel(label, type.label, align), createFittedText(value, valueStyle, align)],
      2,
    ),
  }));
  return createRow(columns, { gap: 10 });
}

/** The width that `createFactColumns` needs for dates and document numbers. */
export function getFactColumnsWidth(facts: Fact[]): number {
  return facts.length > 2 ? 290 : facts.length * 110;
}
