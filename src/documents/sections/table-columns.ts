import { formatAmount } from '@/domain/money';

import { measureSpan, MIN_FONT_SIZE } from '../layout/text';
import type { DescriptionCell, DocumentText, Table, TableCell } from '../models/document-model';
import { createLabelSpans } from './bilingual-text';
import type { Theme } from './theme';

export interface PlacedColumn {
  columnIndex: number;
  /** Absent for a text column, which shares the remaining width. */
  width?: number;
}

export interface TableLayout {
  fontSize: number;
  /** The columns of each tier of a row. There is a second tier only if the numbers need it. */
  tiers: PlacedColumn[][];
}

const MIN_TEXT_COLUMN_WIDTH = 140;
const MAX_CODE_COLUMN_WIDTH = 130;
const MIN_SINGLE_TIER_FONT_SIZE = 10;
const MAX_UNWRAPPED_LABEL_LENGTH = 15;

/** Spare width first widens the text columns by this much, then each fitted column. */
const RESERVED_TEXT_WIDTH = 110;
const MAX_EXTRA_COLUMN_WIDTH = 28;

export function formatCell(cell: TableCell): DocumentText | DescriptionCell {
  return typeof cell === 'object' && 'fils' in cell ? formatAmount(cell.fils) : cell;
}

function getCellTexts(cell: TableCell): string[] {
  const content = formatCell(cell);
  if (typeof content === 'string') return [content];
  return 'en' in content ? [content.en, content.ar] : [content.title];
}

function measureColumns(table: Table, theme: Theme, fontSize: number): PlacedColumn[] {
  const { headerLabel, cellPadding } = theme.table;
  const style = { ...theme.body, size: fontSize };
  return table.columns.map(({ kind, label }, columnIndex) => {
    if (kind === 'text') return { columnIndex };
    const labelWords = createLabelSpans(label, headerLabel).flatMap((span) =>
      // A long label wraps at its spaces instead of widening the column.
      span.text.length > MAX_UNWRAPPED_LABEL_LENGTH
        ? span.text.split(' ').map((text) => ({ ...span, text }))
        : [span],
    );
    const cellSpans = table.rows
      .flatMap(({ cells }) => getCellTexts(cells[columnIndex] ?? ''))
      .map((text) => ({ text, style }));
    const contentWidth = [...labelWords, ...cellSpans].reduce(
      (maxWidth, span) => Math.max(maxWidth, measureSpan(span)),
      0,
    );
    const width = contentWidth + cellPadding[1] + cellPadding[3] + 1;
    return { columnIndex, width: kind === 'code' ? Math.min(width, MAX_CODE_COLUMN_WIDTH) : width };
  });
}

function sumWidths(columns: PlacedColumn[]): number {
  return columns.reduce((sum, { width = MIN_TEXT_COLUMN_WIDTH }) => sum + width, 0);
}

/** Gives part of the spare width to the fitted columns, or all of it if no text column can use it. */
function distributeWidth(
  table: Table,
  columns: PlacedColumn[],
  tableWidth: number,
): PlacedColumn[] {
  const spareWidth = tableWidth - sumWidths(columns);
  const hasTextColumn = columns.some(({ width }) => width === undefined);
  const extraWidth = hasTextColumn
    ? Math.min(
        MAX_EXTRA_COLUMN_WIDTH,
        Math.max(0, Math.floor((spareWidth - RESERVED_TEXT_WIDTH) / columns.length)),
      )
    : spareWidth / columns.length;
  return columns.map((column) =>
    column.width === undefined || table.columns[column.columnIndex]?.kind === 'index'
      ? column
      : { ...column, width: column.width + extraWidth },
  );
}

/** Keeps every amount on one line: first by a smaller font, then by a second tier of numbers. */
export function layOutTable(table: Table, theme: Theme, tableWidth: number): TableLayout {
  for (let fontSize = theme.body.size; fontSize >= MIN_SINGLE_TIER_FONT_SIZE; fontSize -= 1) {
    const columns = measureColumns(table, theme, fontSize);
    if (sumWidths(columns) <= tableWidth) {
      return { fontSize, tiers: [distributeWidth(table, columns, tableWidth)] };
    }
  }
  const isNumber = ({ columnIndex }: PlacedColumn) => table.columns[columnIndex]?.kind === 'number';
  let fontSize = theme.body.size;
  let columns = measureColumns(table, theme, fontSize);
  while (fontSize > MIN_FONT_SIZE && sumWidths(columns.filter(isNumber)) > tableWidth) {
    fontSize = Math.max(MIN_FONT_SIZE, fontSize - 1);
    columns = measureColumns(table, theme, fontSize);
  }
  const tiers = [columns.filter((column) => !isNumber(column)), columns.filter(isNumber)];
  return { fontSize, tiers: tiers.map((tier) => distributeWidth(table, tier, tableWidth)) };
}
