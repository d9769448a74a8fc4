import { type Block, keepTogether } from '../layout/box';
import { createFrame, type FrameStyle } from '../layout/frame';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import {
  type Alignment,
  createFittedText,
  createText,
  measureSpan,
  type TextStyle,
} from '../layout/text';
import type { AmountField, Field } from '../models/document-model';
import { createLabel, createValue } from './bilingual-text';
import type { Theme } from './theme';

const MAX_FIGURES_PER_ROW = 3;

function createTotalRow(field: AmountField, theme: Theme): Block {
  const isGrand = field.style === 'grand';
  const labelStyle = isGrand
    ? theme.totals.grandText
    : { ...theme.body, isBold: field.style === 'strong' };
  const valueStyle = { size: labelStyle.size, color: labelStyle.color, isBold: true };
  const value = {
    block: createText(field.value, valueStyle, 'right'),
    width: measureSpan({ text: field.value, style: valueStyle }) + 1,
  };
  const row = createRow([{ block: createLabel(field.label, labelStyle) }, value], {
    gap: 8,
    align: 'center',
  });
  return createFrame(row, isGrand ? theme.totals.grandRow : theme.totals.row);
}

export function createTotals(totals: AmountField[], theme: Theme): Block {
  const rows = createStack(
    totals.map((field) => createTotalRow(field, theme)),
    theme.totals.gap,
  );
  return keepTogether(createFrame(rows, theme.totals.panel ?? {}));
}

/** One row per field, with the label on the left and the value on the right. */
export function createDetailRows(
  fields: Field[],
  theme: Theme,
  frame: FrameStyle = theme.detailRow,
): Block {
  const rows = fields.map(({ label, value }) => {
    const labelColumn = { block: createLabel(label, theme.body) };
    const valueColumn = { block: createValue(value, { ...theme.body, isBold: true }, 'right') };
    return keepTogether(createFrame(createRow([labelColumn, valueColumn], { gap: 12 }), frame));
  });
  return createStack(rows);
}

/** A large amount under its label. */
export function createFigure(
  figure: AmountField,
  styles: { label: TextStyle; amount: TextStyle },
  align: Alignment = 'left',
): Block {
  return createStack([
    createLabel(figure.label, styles.label, align),
    createFittedText(figure.value, styles.amount, align),
  ]);
}

/** One panel per figure, in rows of equal length where the count allows. */
export function createFigurePanels(figures: AmountField[], theme: Theme, align: Alignment): Block {
  const rowCount = Math.ceil(figures.length / MAX_FIGURES_PER_ROW);
  const rowLength = Math.ceil(figures.length / rowCount);
  const amount = figures.length > 1 ? { ...theme.figure.amount, size: 19 } : theme.figure.amount;
  const panels = figures.map((figure) => ({
    block: createFrame(
      createFigure(figure, { label: theme.label, amount }, align),
      theme.figure.panel,
    ),
  }));
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    keepTogether(
      createRow(panels.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength), { gap: 12 }),
    ),
  );
  return createStack(rows, 12);
}
