import type { Block } from '../layout/box';
import { createFrame, createInsets } from '../layout/frame';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import type { DocumentModel } from '../models/document-model';
import { createFigure } from '../sections/amounts';
import { createBody } from '../sections/body';
import { createFactColumns, createTitle, getFactColumnsWidth } from '../sections/heading';
import { createLogo, type Logo } from '../sections/logo';
import { createParty } from '../sections/party';
import type { Theme, Typography } from '../sections/theme';
import type { Template } from './template';

const TEAL = '#0A4D50';
const MINT = '#A7E3D8';
const TINT = '#EEF7F5';
const INK = '#12282A';
const WHITE = '#FFFFFF';
const MARGIN = 48;
const ROW_PADDING = createInsets(0, 6);

const theme: Theme = {
  body: { size: 12, color: INK },
  name: { size: 15, color: INK, isBold: true },
  label: { size: 10.5, color: '#3F7072', isBold: true },
  sectionGap: 26,
  ruleColor: TINT,
  table: {
    header: { padding: ROW_PADDING },
    headerLabel: { size: 10.5, color: TEAL, isBold: true },
    row: { padding: ROW_PADDING, background: TINT, radius: 10 },
    alternateRow: { padding: ROW_PADDING },
    totalRow: { padding: ROW_PADDING, background: MINT, radius: 10 },
    cellPadding: createInsets(10, 6),
  },
  totals: {
    width: 360,
    row: { padding: createInsets(6, 12) },
    grandRow: { padding: createInsets(8, 12) },
    grandText: { size: 18, color: TEAL, isBold: true },
  },
  detailRow: { padding: createInsets(7, 0) },
  figure: { panel: {}, amount: { size: 40, color: WHITE, isBold: true } },
};

const bandTypography: Typography = {
  body: { size: 12.5, color: WHITE },
  name: { size: 15, color: WHITE, isBold: true },
  label: { size: 11, color: MINT },
};

function createBand(model: DocumentModel, logo: Logo): Block {
  const titleStyle = {
    english: { size: 22, color: WHITE, isBold: true },
    arabic: { size: 16, color: MINT },
    number: { size: 13, color: WHITE },
  };
  const logoStyle = { size: 68, radius: 34, color: TEAL, background: MINT, hasPlate: true };
  const figureStyles = { label: bandTypography.label, amount: theme.figure.amount };
  const titleRow = createRow([
    { block: createLogo(logo, logoStyle) },
    { block: createTitle(model, titleStyle, 'right') },
  ]);
  const amountRow = createRow(
    [
      { block: createStack(model.figures.map((figure) => createFigure(figure, figureStyles))) },
      {
        block: createFactColumns(model.facts, bandTypography, 'right'),
        width: getFactColumnsWidth(model.facts),
      },
    ],
    { gap: 24, align: 'center' },
  );
  return createFrame(createStack([titleRow, amountRow], 22), {
    padding: [40, MARGIN, 26, MARGIN],
    background: TEAL,
  });
}

function createContent(model: DocumentModel, logo: Logo): Block {
  const parties = createRow(
    [
      { block: createParty(model.seller, theme) },
      { block: model.customer && createParty(model.customer, theme) },
    ],
    { gap: 32 },
  );
  const body = createStack([parties, createBody(model, theme)], 20);
  return createStack(
    [createBand(model, logo), createFrame(body, { padding: createInsets(0, MARGIN) })],
    28,
  );
}

export const modernTemplate: Template = {
  theme,
  geometry: {
    contentMargin: 0,
    firstPageTop: 0,
    laterPageTop: 44,
    footer: { left: MARGIN, right: MARGIN, bottom: 34 },
  },
  decorations: [`top:0;left:0;right:0;height:14px;background:${TEAL}`],
  createContent,
};
