import type { Block } from '../layout/box';
import { createBar, createInsets, type FrameStyle } from '../layout/frame';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import type { DocumentModel } from '../models/document-model';
import { createFigurePanels } from '../sections/amounts';
import { createBody } from '../sections/body';
import {
  createFactColumns,
  createTitle,
  getFactColumnsWidth,
  MARK_COLORS,
} from '../sections/heading';
import { createLogoLockup, type Logo } from '../sections/logo';
import { createParty, createPartyDetails, createPartyName } from '../sections/party';
import type { Theme } from '../sections/theme';
import type { Template } from './template';

const NAVY = '#12306B';
const INK = '#111A2E';
const RULE = '#DFE5EF';
const TINT = '#E8EEFA';
const BOTTOM_RULE: FrameStyle['border'] = { widths: [0, 0, 1, 0], color: RULE };

const theme: Theme = {
  body: { size: 12, color: INK },
  name: { size: 14, color: INK, isBold: true },
  label: { size: 10.5, color: '#5A667D' },
  sectionGap: 24,
  ruleColor: RULE,
  table: {
    header: { background: NAVY, padding: createInsets(0, 4) },
    headerLabel: { size: 11, color: '#FFFFFF', isBold: true },
    row: { border: BOTTOM_RULE, padding: createInsets(0, 4) },
    totalRow: { background: TINT, padding: createInsets(0, 4) },
    cellPadding: createInsets(9, 6),
  },
  totals: {
    width: 350,
    gap: 3,
    row: { padding: createInsets(6, 12) },
    grandRow: { padding: createInsets(12), background: NAVY, radius: 8 },
    grandText: { size: 15, color: '#FFFFFF' },
  },
  detailRow: { padding: createInsets(10, 4), border: BOTTOM_RULE },
  figure: {
    panel: { padding: createInsets(16), background: TINT, radius: 12 },
    amount: { size: 32, color: NAVY, isBold: true },
  },
};

function createHeader(model: DocumentModel, logo: Logo): Block {
  const seller = createStack(
    [
      createPartyName(model.seller, { ...theme.name, size: 17 }),
      createPartyDetails(model.seller, theme),
    ],
    2,
  );
  const logoStyle = { size: 64, radius: 14, color: '#FFFFFF', background: NAVY };
  const titleStyle = {
    english: { size: 28, color: NAVY, isBold: true },
    arabic: { size: 19, color: NAVY },
    number: { size: 14, color: INK },
  };
  return createRow(
    [
      { block: createLogoLockup(logo, logoStyle, seller) },
      { block: createTitle(model, titleStyle, 'right'), width: 250 },
    ],
    { gap: 20 },
  );
}

function createReceiptPanel(model: DocumentModel): Block {
  const { color, background } = MARK_COLORS[model.mark?.kind ?? 'settled'];
  const figure = {
    panel: { padding: createInsets(24, 28), background, radius: 14 },
    amount: { ...theme.figure.amount, color },
  };
  return createFigurePanels(model.figures, { ...theme, figure }, 'left');
}

function createContent(model: DocumentModel, logo: Logo): Block {
  const customerAndFacts = createRow(
    [
      { block: model.customer && createParty(model.customer, theme) },
      {
        block: createFactColumns(model.facts, theme, 'right'),
        width: getFactColumnsWidth(model.facts),
      },
    ],
    { gap: 24 },
  );
  return createStack(
    [
      createHeader(model, logo),
      model.kind === 'receipt' ? createReceiptPanel(model) : createBar(2, NAVY),
      customerAndFacts,
      model.kind === 'report' && createFigurePanels(model.figures, theme, 'left'),
      createBody(model, theme),
    ],
    theme.sectionGap,
  );
}

export const classicTemplate: Template = {
  theme,
  geometry: {
    contentMargin: 48,
    firstPageTop: 48,
    laterPageTop: 48,
    footer: { left: 48, right: 48, bottom: 38 },
  },
  decorations: [],
  createContent,
};
