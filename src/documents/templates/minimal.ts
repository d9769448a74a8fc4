import type { Block } from '../layout/box';
import { createBar, createFrame, createInsets, type FrameStyle } from '../layout/frame';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import type { DocumentModel } from '../models/document-model';
import { createFigurePanels } from '../sections/amounts';
import { createBody } from '../sections/body';
import { createFactColumns, createTitle } from '../sections/heading';
import { createLogo, type Logo } from '../sections/logo';
import { createParty } from '../sections/party';
import type { Theme } from '../sections/theme';
import type { Template } from './template';

const BLACK = '#111111';
const GREY = '#686868';
const HAIRLINE = '#DCDCDC';
const MARGIN = 80;
const BOTTOM_HAIRLINE: FrameStyle['border'] = { widths: [0, 0, 1, 0], color: HAIRLINE };

const theme: Theme = {
  body: { size: 11, color: BLACK },
  name: { size: 14, color: BLACK },
  label: { size: 8.5, color: GREY, isUppercase: true, letterSpacing: 0.7 },
  sectionGap: 30,
  ruleColor: HAIRLINE,
  table: {
    header: { border: { widths: [0, 0, 1, 0], color: BLACK } },
    headerLabel: { size: 8.5, color: GREY, isUppercase: true, letterSpacing: 0.5 },
    row: { border: BOTTOM_HAIRLINE },
    totalRow: { border: { widths: [0, 0, 1, 0], color: BLACK } },
    cellPadding: createInsets(10, 0),
    columnGap: 12,
  },
  totals: {
    width: 303,
    gap: 3,
    row: { padding: createInsets(6, 0) },
    grandRow: { padding: createInsets(10, 0), border: { widths: [1, 0, 1, 0], color: BLACK } },
    grandText: { size: 15, color: BLACK },
  },
  detailRow: { padding: createInsets(7, 0), border: BOTTOM_HAIRLINE },
  figure: {
    panel: { padding: createInsets(18, 0), border: { widths: [1, 0, 1, 0], color: BLACK } },
    amount: { size: 34, color: BLACK },
  },
};

function createHeader(model: DocumentModel, logo: Logo): Block {
  const titleStyle = {
    english: { size: 38, color: BLACK },
    arabic: { size: 17, color: GREY },
    number: { size: 12, color: BLACK, letterSpacing: 0.6 },
  };
  const logoStyle = {
    size: 52,
    radius: 0,
    color: BLACK,
    background: '#FFFFFF',
    borderColor: BLACK,
  };
  return createRow(
    [
      { block: createTitle(model, titleStyle, 'left') },
      {
        block: createFrame(createLogo(logo, logoStyle, 'right'), { padding: [8, 0, 0, 0] }),
        width: 220,
      },
    ],
    { gap: 24 },
  );
}

function createContent(model: DocumentModel, logo: Logo): Block {
  const parties = createRow(
    [
      { block: createParty(model.seller, theme) },
      { block: model.customer && createParty(model.customer, theme) },
    ],
    { gap: 28 },
  );
  const facts = createRow([
    { block: createFactColumns(model.facts, theme, 'left'), width: model.facts.length * 110 },
  ]);
  return createStack(
    [
      createHeader(model, logo),
      createStack([facts, createBar(1, HAIRLINE), parties], 20),
      model.kind === 'receipt' && createFigurePanels(model.figures, theme, 'left'),
      createBody(model, theme),
    ],
    theme.sectionGap,
  );
}

export const minimalTemplate: Template = {
  theme,
  geometry: {
    contentMargin: MARGIN,
    firstPageTop: 68,
    laterPageTop: 68,
    footer: { left: MARGIN, right: MARGIN, bottom: 48 },
  },
  decorations: [],
  createContent,
};
