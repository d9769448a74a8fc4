import type { Block } from '../layout/box';
import { createBar, createFrame, createInsets, type FrameStyle } from '../layout/frame';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import type { DocumentModel } from '../models/document-model';
import { createFigurePanels } from '../sections/amounts';
import { createBody } from '../sections/body';
import { createFactColumns, createTitle } from '../sections/heading';
import { createLogo, type Logo } from '../sections/logo';
import { createBankDetails, createParty } from '../sections/party';
import type { Theme, Typography } from '../sections/theme';
import type { Template } from './template';

const CHARCOAL = '#23262B';
const AMBER = '#F5AE2F';
const RULE = '#E4E4E6';
const SIDE_WIDTH = 222;
const MAIN_MARGIN = 30;
const BOTTOM_RULE: FrameStyle['border'] = { widths: [0, 0, 1, 0], color: RULE };

const theme: Theme = {
  body: { size: 11, color: CHARCOAL },
  name: { size: 13, color: CHARCOAL, isBold: true },
  label: { size: 10, color: '#666A72' },
  sectionGap: 26,
  ruleColor: RULE,
  table: {
    header: { border: { widths: [0, 0, 2, 0], color: CHARCOAL } },
    headerLabel: { size: 9.5, color: CHARCOAL, isBold: true },
    row: { border: BOTTOM_RULE },
    totalRow: { background: RULE },
    cellPadding: createInsets(10, 0),
    columnGap: 10,
  },
  totals: {
    width: 310,
    gap: 3,
    row: { padding: createInsets(6, 10) },
    grandRow: { padding: createInsets(10), background: AMBER },
    grandText: { size: 14, color: CHARCOAL, isBold: true },
  },
  detailRow: { padding: createInsets(9, 0), border: BOTTOM_RULE },
  figure: {
    panel: { padding: [2, 0, 0, 14], border: { widths: [0, 0, 0, 5], color: AMBER } },
    amount: { size: 26, color: CHARCOAL, isBold: true },
  },
};

const sideTypography: Typography = {
  body: { size: 10.5, color: '#DADCE0' },
  name: { size: 14, color: '#FFFFFF', isBold: true },
  label: { size: 10, color: AMBER, isBold: true },
};

function createSideColumn({ seller, customer, bank }: DocumentModel, logo: Logo): Block {
  const logoStyle = { size: 64, radius: 4, color: CHARCOAL, background: AMBER, hasPlate: true };
  const sections = [
    createParty(seller, sideTypography),
    customer && createParty(customer, sideTypography),
    bank && createBankDetails(bank, sideTypography),
  ].map((section) => section && createStack([createBar(1, '#454951'), section], 20));
  const column = createStack([createLogo(logo, logoStyle), ...sections], 24);
  return createFrame(column, { padding: [0, 20, 0, 26] });
}

function createMainColumn(model: DocumentModel): Block {
  const titleStyle = {
    english: { size: 40, color: CHARCOAL, isBold: true },
    arabic: { size: 20, color: CHARCOAL },
    number: { size: 14, color: '#8F5B00', isBold: true },
  };
  const facts = createRow([
    { block: createFactColumns(model.facts, theme, 'left'), width: model.facts.length * 120 },
  ]);
  const column = createStack(
    [
      createTitle(model, titleStyle, 'left'),
      facts,
      createFigurePanels(model.figures, theme, 'left'),
      createBody({ ...model, bank: null }, theme),
    ],
    theme.sectionGap,
  );
  return createFrame(column, { padding: createInsets(0, MAIN_MARGIN) });
}

export const studioTemplate: Template = {
  theme,
  geometry: {
    contentMargin: 0,
    firstPageTop: 48,
    laterPageTop: 48,
    footer: { left: SIDE_WIDTH + MAIN_MARGIN, right: MAIN_MARGIN, bottom: 34 },
  },
  decorations: [
    `top:0;bottom:0;left:0;width:${SIDE_WIDTH}px;background:${CHARCOAL}`,
    `bottom:0;left:0;width:${SIDE_WIDTH}px;height:12px;background:${AMBER}`,
  ],
  createContent: (model, logo) =>
    createRow([
      { block: createSideColumn(model, logo), width: SIDE_WIDTH },
      { block: createMainColumn(model) },
    ]),
};
