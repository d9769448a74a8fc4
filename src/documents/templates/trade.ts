import { type Label, LABELS } from '../labels';
import { type Block, keepTogether } from '../layout/box';
import { createBar, createFrame, createInsets, type FrameStyle } from '../layout/frame';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import { createText } from '../layout/text';
import type { DocumentModel, Table } from '../models/document-model';
import { createDetailRows, createFigurePanels } from '../sections/amounts';
import { createLabel } from '../sections/bilingual-text';
import { createBody } from '../sections/body';
import { createStatusBadge } from '../sections/heading';
import { createLogo, type Logo } from '../sections/logo';
import { createParty, createPartyDetails, createPartyName } from '../sections/party';
import type { Theme } from '../sections/theme';
import type { Template } from './template';

const BRICK = '#9E2A1E';
const INK = '#1B1F24';
const GRID = '#7C858F';
const FILL = '#ECEFF2';
const MARGIN = 36;
const SIGNATURE_HEIGHT = 56;
const BOX: FrameStyle['border'] = { widths: createInsets(1), color: GRID };
const BOX_WITHOUT_TOP: FrameStyle['border'] = { widths: [0, 1, 1, 1], color: GRID };

const theme: Theme = {
  body: { size: 11, color: INK },
  name: { size: 13, color: INK, isBold: true },
  label: { size: 9, color: '#4D5660', isBold: true, isUppercase: true },
  sectionGap: 16,
  ruleColor: GRID,
  table: {
    header: { background: FILL, border: BOX },
    headerLabel: { size: 9, color: INK, isBold: true, isUppercase: true },
    row: { border: BOX_WITHOUT_TOP },
    totalRow: { background: FILL, border: BOX_WITHOUT_TOP },
    cellPadding: createInsets(4, 6),
    dividerColor: GRID,
  },
  totals: {
    width: 320,
    panel: { border: { widths: [1, 0, 0, 0], color: GRID } },
    row: { padding: createInsets(4, 6), border: BOX_WITHOUT_TOP },
    grandRow: { padding: createInsets(6), background: FILL, border: BOX_WITHOUT_TOP },
    grandText: { size: 13, color: BRICK, isBold: true },
  },
  detailRow: { padding: createInsets(6, 8), border: { widths: [0, 0, 1, 0], color: GRID } },
  figure: {
    panel: { padding: createInsets(10), background: FILL, border: BOX },
    amount: { size: 26, color: BRICK, isBold: true },
  },
};

function addRowNumbers(table: Table): Table {
  return {
    ...table,
    columns: [{ label: LABELS.rowNumber, kind: 'index' }, ...table.columns],
    rows: table.rows.map((row, rowIndex) => ({
      ...row,
      cells: [String(rowIndex + 1), ...row.cells],
    })),
  };
}

function createLetterhead({ seller }: DocumentModel, logo: Logo): Block {
  const nameStyle = { size: 22, color: INK, isBold: true };
  const logoStyle = { size: 72, radius: 0, color: '#FFFFFF', background: BRICK };
  return createRow(
    [
      {
        block: createStack(
          [createPartyName(seller, nameStyle), createPartyDetails(seller, theme)],
          2,
        ),
      },
      { block: createLogo(logo, logoStyle, 'right'), width: logo.dataUri ? 240 : logoStyle.size },
    ],
    { gap: 20 },
  );
}

function createTitleBar({ title }: DocumentModel): Block {
  const style = { size: 16, color: '#FFFFFF', isBold: true };
  const english = createText(title.en, { ...style, isUppercase: true, letterSpacing: 1 });
  const row = createRow([{ block: english }, { block: createText(title.ar, style, 'right') }]);
  return createFrame(row, { padding: createInsets(6, 10), background: BRICK });
}

function createParticulars({ customer, facts, number, mark }: DocumentModel): Block {
  const fields = number === null ? facts : [{ label: LABELS.number, value: number }, ...facts];
  const factRows = createStack([
    createDetailRows(fields, theme, { padding: createInsets(3, 0) }),
    mark && createStatusBadge(mark, 'right'),
  ]);
  const columns = [customer && createParty(customer, theme), factRows].flatMap((block) =>
    block ? [{ block: createFrame(block, { padding: createInsets(8, 10) }) }] : [],
  );
  return createFrame(createRow(columns, { dividerColor: GRID }), { border: BOX_WITHOUT_TOP });
}

function createSignatureBoxes(labels: Label[]): Block {
  const columns = labels.map((label) => ({
    block: createFrame(
      createStack([createLabel(label, theme.label), createBar(SIGNATURE_HEIGHT)]),
      {
        padding: createInsets(6, 8),
      },
    ),
  }));
  return keepTogether(createFrame(createRow(columns, { dividerColor: GRID }), { border: BOX }));
}

function createContent(model: DocumentModel, logo: Logo): Block {
  const signatures = createSignatureBoxes([
    LABELS.customerSignature,
    LABELS.sellerSignature,
    LABELS.stamp,
  ]);
  return createStack(
    [
      createLetterhead(model, logo),
      createStack([createTitleBar(model), createParticulars(model)]),
      model.kind === 'receipt' && createFigurePanels(model.figures, theme, 'left'),
      createBody({ ...model, tables: model.tables.map(addRowNumbers) }, theme, signatures),
    ],
    theme.sectionGap,
  );
}

export const tradeTemplate: Template = {
  theme,
  geometry: {
    contentMargin: MARGIN,
    firstPageTop: MARGIN,
    laterPageTop: MARGIN,
    footer: { left: MARGIN, right: MARGIN, bottom: 30 },
  },
  decorations: [],
  createContent,
};
