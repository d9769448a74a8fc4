import { type Block, type Box, EMPTY_BOX, type OptionalBlock, splitBox } from './box';

export interface RowColumn {
  block: OptionalBlock;
  /** Fixed width in CSS px. Columns without one share the remaining width equally. */
  width?: number;
}

export interface RowOptions {
  gap?: number;
  align?: 'stretch' | 'center' | 'flex-end';
  /** Colour of a 1 px rule between adjacent columns. */
  dividerColor?: string;
}

interface Cell {
  box: Box;
  width: number;
}

function joinCells(cells: Cell[], options: RowOptions): Box {
  const { gap = 0, align = 'stretch', dividerColor } = options;

  function split(maxHeight: number): [Box, Box] | null {
    const head: Cell[] = [];
    const tail: Cell[] = [];
    for (const { box, width } of cells) {
      const parts = splitBox(box, maxHeight);
      if (!parts) return null;
      head.push({ box: parts[0], width });
      tail.push({ box: parts[1], width });
    }
    return [joinCells(head, options), joinCells(tail, options)];
  }

  function renderCell({ box, width }: Cell, index: number): string {
    const divider = dividerColor && index > 0 ? `;border-left:1px solid ${dividerColor}` : '';
    return `<div style="width:${width}px${divider}">${box.render()}</div>`;
  }

  return {
    height: Math.max(0, ...cells.map(({ box }) => box.height)),
    render: () =>
      `<div class="row" style="gap:${gap}px;align-items:${align}">${cells.map(renderCell).join('')}</div>`,
    split,
  };
}

/** Arranges `columns` horizontally. At a page break each column continues independently. */
export function createRow(columns: RowColumn[], options: RowOptions = {}): Block {
  return (rowWidth) => {
    const gapsWidth = (options.gap ?? 0) * (columns.length - 1);
    const fixedWidth = columns.reduce((sum, column) => sum + (column.width ?? 0), gapsWidth);
    const flexibleCount = columns.filter((column) => column.width === undefined).length;
    const cells = columns.map(
      ({ block, width = (rowWidth - fixedWidth) / flexibleCount }, index) => {
        const dividerWidth = options.dividerColor && index > 0 ? 1 : 0;
        return { box: block ? block(width - dividerWidth) : EMPTY_BOX, width };
      },
    );
    return joinCells(cells, options);
  };
}
