import { type Label, LABELS } from '../labels';
import { type Block, EMPTY_BOX, keepTogether, type OptionalBlock } from '../layout/box';
import { createFrame } from '../layout/frame';
import { createRow } from '../layout/row';
import { createSection, createStack, keepWithPrevious } from '../layout/stack';
import { createText } from '../layout/text';
import { splitParagraphs } from '../layout/wrap-text';
import type { DocumentModel } from '../models/document-model';
import { createDetailRows, createTotals } from './amounts';
import { createLabel } from './bilingual-text';
import { createBankDetails } from './party';
import { createTable } from './table';
import type { Theme } from './theme';

/** Notes that need more room print below the totals, across the page, instead of beside them. */
const MIN_SIDE_NOTES_WIDTH = 240;
const MAX_SIDE_NOTES_HEIGHT = 130;
const SIDE_GAP = 28;

function createNotes(notes: string, theme: Theme): Block {
  if (splitParagraphs(notes).length === 0) return () => EMPTY_BOX;
  const label = createFrame(createLabel(LABELS.notes, theme.label), { padding: [0, 0, 3, 0] });
  return createSection(label, createText(notes, theme.body));
}

function createFootnotes(footnotes: Label[], theme: Theme): Block {
  const style = { size: 10, color: theme.label.color };
  return createStack(
    footnotes.map((footnote) => keepTogether(createLabel(footnote, style))),
    6,
  );
}

function createSummary(model: DocumentModel, theme: Theme, closing: OptionalBlock): Block {
  const { totals, bank, footnotes } = model;
  const notes = createNotes(model.notes ?? '', theme);
  const totalsColumn = {
    block: totals.length > 0 && createTotals(totals, theme),
    width: theme.totals.width,
  };
  return (width) => {
    const sideWidth = width - totalsColumn.width - SIDE_GAP;
    const areNotesBeside =
      sideWidth >= MIN_SIDE_NOTES_WIDTH && notes(sideWidth).height <= MAX_SIDE_NOTES_HEIGHT;
    const side = createStack([bank && createBankDetails(bank, theme), areNotesBeside && notes], 16);
    const sections = [
      keepTogether(createRow([{ block: side }, totalsColumn], { gap: SIDE_GAP })),
      !areNotesBeside && notes,
      createFootnotes(footnotes, theme),
      closing,
    ];
    return keepTogether(createStack(sections, 16))(width);
  };
}

/** Everything below a document's heading. `closing` prints last, with the totals where they fit. */
export function createBody(
  model: DocumentModel,
  theme: Theme,
  closing: OptionalBlock = null,
): Block {
  const tables = createStack(
    model.tables.map((table) => createTable(table, theme)),
    theme.sectionGap,
  );
  return createStack(
    [
      createDetailRows(model.details, theme),
      keepWithPrevious(tables, createSummary(model, theme, closing), theme.sectionGap),
    ],
    theme.sectionGap,
  );
}
