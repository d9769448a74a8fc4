import type { VatCategory } from '@/domain/enums';

import { type Label, LABELS } from '../labels';
import { splitParagraphs } from '../layout/wrap-text';
import type { DescriptionCell, Table, TableCell, TableColumn } from './document-model';

export const NOT_APPLICABLE = '–';

const CATEGORY_NOTES: Record<VatCategory, Label | null> = {
  standard: null,
  zero: LABELS.zeroRated,
  exempt: LABELS.exempt,
};

export const RATE_TEXTS: Record<VatCategory, string> = {
  standard: '5%',
  zero: '0%',
  exempt: NOT_APPLICABLE,
};

interface DescribedLine {
  description: string;
  vatCategory: VatCategory;
}

export interface NumberColumn<Line> {
  label: Label;
  getCell(line: Line): TableCell;
}

function buildDescriptionCell(line: DescribedLine, vatRegistered: boolean): DescriptionCell {
  const [title = '', ...detailLines] = splitParagraphs(line.description);
  const note = vatRegistered ? CATEGORY_NOTES[line.vatCategory] : null;
  return { title, detail: detailLines.join('\n'), note };
}

/** A description column followed by `numberColumns`, with one row per line. */
export function buildLineTable<Line extends DescribedLine>(
  lines: readonly Line[],
  numberColumns: NumberColumn<Line>[],
  vatRegistered: boolean,
): Table {
  return {
    columns: [
      { label: LABELS.description, kind: 'text' },
      ...numberColumns.map(({ label }): TableColumn => ({ label, kind: 'number' })),
    ],
    rows: lines.map((line) => ({
      cells: [
        buildDescriptionCell(line, vatRegistered),
        ...numberColumns.map((column) => column.getCell(line)),
      ],
    })),
  };
}
