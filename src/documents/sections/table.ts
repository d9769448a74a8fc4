import { LABELS } from '../labels';
import { type Block, keepTogether } from '../layout/box';
import { createBar, createFrame, type FrameStyle, measureFrame } from '../layout/frame';
import { createRow } from '../layout/row';
import { createSection, createStack } from '../layout/stack';
import { type Alignment, createText, type TextStyle } from '../layout/text';
import type { Table, TableCell, TableColumn, TableRow } from '../models/document-model';
import { createLabel, createStackedLabel, createValue } from './bilingual-text';
import { formatCell, layOutTable, type TableLayout } from './table-columns';
import type { Theme } from './theme';

const MAX_BOLD_TITLE_LENGTH = 120;

function getAlignment(column: TableColumn | undefined): Alignment {
  return column?.kind === 'number' ? 'right' : 'left';
}

function createCell(cell: TableCell, style: TextStyle, align: Alignment, theme: Theme): Block {
  const content = formatCell(cell);
  if (typeof content === 'string' || 'en' in content) return createValue(content, style, align);
  const detailStyle = { size: theme.body.size - 1.5, color: theme.label.color };
  return createStack([
    createText(content.title, {
      ...theme.body,
      isBold: theme.name.isBold && content.title.length <= MAX_BOLD_TITLE_LENGTH,
      size: Math.max(style.size, 10),
    }),
    createText(content.detail, detailStyle),
    content.note && createLabel(content.note, detailStyle),
  ]);
}

function createTableRow(
  cells: Block[],
  frame: FrameStyle,
  layout: TableLayout,
  theme: Theme,
): Block {
  const { cellPadding, columnGap, dividerColor } = theme.table;
  const [top, right, bottom, left] = cellPadding;
  const tiers = layout.tiers.map((tier, tierIndex) => {
    const padding = [tierIndex === 0 || dividerColor ? top : 0, right, bottom, left] as const;
    const columns = tier.map(({ columnIndex, width }) => {
      const cell = cells[columnIndex];
      return { block: cell ? createFrame(cell, { padding }) : null, width };
    });
    const rule = tierIndex > 0 && dividerColor !== undefined && createBar(1, dividerColor);
    return keepTogether(createStack([rule, createRow(columns, { gap: columnGap, dividerColor })]));
  });
  return keepTogether(createFrame(createStack(tiers), frame));
}

function createBodyCells(row: TableRow, table: Table, layout: TableLayout, theme: Theme): Block[] {
  return table.columns.map((column, columnIndex) => {
    const isLastColumn = columnIndex === table.columns.length - 1;
    const isBold = row.isTotal || (isLastColumn && column.kind === 'number');
    const style = { ...theme.body, size: layout.fontSize, isBold };
    return createCell(row.cells[columnIndex] ?? '', style, getAlignment(column), theme);
  });
}

function getRowFrame(row: TableRow, rowIndex: number, { table }: Theme): FrameStyle {
  if (row.isTotal) return table.totalRow;
  return rowIndex % 2 === 1 ? (table.alternateRow ?? table.row) : table.row;
}

/** A table whose title and header repeat on each page. All its frames must be equally wide. */
export function createTable(table: Table, theme: Theme): Block {
  const { header, headerLabel, row: rowFrame, cellPadding, columnGap = 0 } = theme.table;
  return (width) => {
    const gapsWidth = columnGap * (table.columns.length - 1);
    const layout = layOutTable(table, theme, width - measureFrame(rowFrame).width - gapsWidth);
    const headerCells = table.columns.map((column) =>
      createStackedLabel(column.label, headerLabel, getAlignment(column)),
    );
    const rows = table.rows.map((row, rowIndex) => {
      const cells = createBodyCells(row, table, layout, theme);
      return createTableRow(cells, getRowFrame(row, rowIndex, theme), layout, theme);
    });
    const emptyLabel = createLabel(LABELS.noEntries, theme.label, 'center');
    const emptyRow = createFrame(createFrame(emptyLabel, { padding: cellPadding }), rowFrame);
    const title = table.title ? createLabel(table.title, theme.name) : null;
    return createSection(
      createStack([title, createTableRow(headerCells, header, layout, theme)], 8),
      rows.length > 0 ? createStack(rows) : emptyRow,
    )(width);
  };
}
