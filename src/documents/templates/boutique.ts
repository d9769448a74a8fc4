import type { Block } from '../layout/box';
import { createBar, createFrame, createInsets, type FrameStyle } from '../layout/frame';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import { createText, measureInlineText } from '../layout/text';
import type { DocumentModel } from '../models/document-model';
import { createFigurePanels } from '../sections/amounts';
import { createLabel, createLabelSpans } from '../sections/bilingual-text';
import { createBody } from '../sections/body';
import { createFactColumns, createStatusBadge, getFactColumnsWidth } from '../sections/heading';
import { createLogo, type Logo } from '../sections/logo';
import { createParty, createPartyDetails } from '../sections/party';
import type { Theme } from '../sections/theme';
import type { Template } from './template';

const ROSE = '#9C4A5B';
const BLUSH = '#F6E2DF';
const SAND = '#F5ECDF';
const GOLD = '#CDB08B';
const RULE = '#E9DAC6';
const INK = '#43302C';
const MARGIN = 62;
const BOTTOM_RULE: FrameStyle['border'] = { widths: [0, 0, 1, 0], color: RULE };

const theme: Theme = {
  body: { size: 11.5, color: INK },
  name: { size: 16, color: INK },
  label: { size: 10.5, color: '#826358' },
  sectionGap: 20,
  ruleColor: RULE,
  table: {
    header: { border: { widths: [0, 0, 1, 0], color: ROSE } },
    headerLabel: { size: 10.5, color: ROSE },
    row: { border: BOTTOM_RULE },
    totalRow: { background: SAND },
    cellPadding: createInsets(9, 6),
  },
  totals: {
    width: 330,
    gap: 3,
    row: { padding: createInsets(5, 18) },
    grandRow: { padding: createInsets(10, 18), background: BLUSH, radius: 21 },
    grandText: { size: 15, color: ROSE },
  },
  detailRow: { padding: createInsets(7, 6), border: BOTTOM_RULE },
  figure: {
    panel: { padding: createInsets(16, 40), background: BLUSH, radius: 48 },
    amount: { size: 32, color: ROSE },
  },
};

function createMasthead({ seller }: DocumentModel, logo: Logo): Block {
  const logoStyle = { size: 68, radius: 34, color: ROSE, background: BLUSH, borderColor: GOLD };
  const name = createStack([
    createText(seller.name, { size: 25, color: INK, letterSpacing: 1.6 }, 'center'),
    createText(seller.arabicName ?? '', { size: 16, color: ROSE }, 'center'),
  ]);
  const detailsTypography = { ...theme, body: { ...theme.label, color: INK } };
  const details = createPartyDetails(
    { ...seller, lines: [seller.lines.join(' · ')] },
    detailsTypography,
    'center',
  );
  return createStack([createLogo(logo, logoStyle, 'center'), name, details], 6);
}

function createRuledTitle({ title, number, mark }: DocumentModel): Block {
  const rule = { block: createBar(1, GOLD) };
  const style = { size: 18, color: ROSE };
  const label = {
    block: createLabel(title, style, 'center'),
    width: measureInlineText(createLabelSpans(title, style)) + 32,
  };
  return createStack(
    [
      createRow([rule, label, rule], { align: 'center' }),
      number !== null && createText(number, { size: 12, color: INK, letterSpacing: 1 }, 'center'),
      mark && createStatusBadge(mark, 'center'),
    ],
    3,
  );
}

function createCustomerCard({ customer, facts }: DocumentModel): Block {
  const factColumns = createFactColumns(facts, theme, 'center');
  const content = customer
    ? createRow(
        [
          { block: createParty(customer, theme) },
          { block: factColumns, width: getFactColumnsWidth(facts) },
        ],
        {
          gap: 20,
          align: 'center',
        },
      )
    : factColumns;
  return createFrame(content, { padding: createInsets(14, 20), background: SAND, radius: 4 });
}

function createContent(model: DocumentModel, logo: Logo): Block {
  return createStack(
    [
      createMasthead(model, logo),
      createRuledTitle(model),
      createCustomerCard(model),
      model.kind === 'receipt' && createFigurePanels(model.figures, theme, 'center'),
      createBody(model, theme),
    ],
    theme.sectionGap,
  );
}

export const boutiqueTemplate: Template = {
  theme,
  geometry: {
    contentMargin: MARGIN,
    firstPageTop: 54,
    laterPageTop: 54,
    footer: { left: MARGIN, right: MARGIN, bottom: 44 },
  },
  decorations: [
    'top:0;right:0;bottom:0;left:0;background:#FFFBF5',
    `top:20px;right:20px;bottom:20px;left:20px;border:1px solid ${GOLD}`,
    `top:25px;right:25px;bottom:25px;left:25px;border:1px solid ${RULE}`,
  ],
  createContent,
};
