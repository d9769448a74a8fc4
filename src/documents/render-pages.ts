import type { DocumentAssets } from './assets';
import { LABELS } from './labels';
import { type Block, type Box, paginateBox } from './layout/box';
import { escapeHtml } from './layout/escape-html';
import { createFrame } from './layout/frame';
import { createRow } from './layout/row';
import { createInlineText, measureInlineText } from './layout/text';
import type { DocumentModel, StatusMark } from './models/document-model';
import { createStackedLabel } from './sections/bilingual-text';
import { MARK_COLORS } from './sections/heading';
import { BASE_CSS, PAGE_HEIGHT, PAGE_WIDTH, renderFontCss } from './stylesheet';
import type { Template } from './templates/template';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:; base-uri 'none'; form-action 'none'";

const FOOTER_GAP = 14;

/** The footer is measured before the page count is known, with a counter that no count exceeds. */
const WIDEST_PAGE_COUNTER = '99999 / 99999';

function layOutFooter(model: DocumentModel, template: Template, pageCounter: string): Box {
  const { theme, geometry } = template;
  const style = { size: 9.5, color: theme.label.color };
  const toSpans = (texts: (string | null)[]) => texts.map((text) => ({ text: text ?? '', style }));
  const { name, trn } = model.seller;
  const trnTexts = trn ? [`${LABELS.trn.en} ${trn}`, LABELS.trn.ar] : [];
  // A name that needs more than one line prints only in the heading, so the footer stays low.
  const seller: Block = (width) => {
    const doesNameFit = measureInlineText(toSpans([name])) <= width;
    return createInlineText(toSpans(doesNameFit ? [name, ...trnTexts] : trnTexts))(width);
  };
  const page = createInlineText(toSpans([model.number, pageCounter]), 'right');
  const footer = createFrame(
    createRow([{ block: seller }, { block: page, width: 170 }], { gap: 12 }),
    {
      padding: [8, 0, 0, 0],
      border: { widths: [1, 0, 0, 0], color: theme.ruleColor },
    },
  );
  return footer(PAGE_WIDTH - geometry.footer.left - geometry.footer.right);
}

function renderWatermark(mark: StatusMark | null): string {
  if (!mark || mark.kind === 'settled') return '';
  const style = { size: 104, color: MARK_COLORS[mark.kind].color, isBold: true, isUppercase: true };
  return `<div class="watermark">${createStackedLabel(mark.label, style, 'center')(PAGE_WIDTH).render()}</div>`;
}

function renderPages(
  model: DocumentModel,
  template: Template,
  logoDataUri: string | null,
): string[] {
  const { contentMargin, firstPageTop, laterPageTop, footer } = template.geometry;
  const footerHeight = layOutFooter(model, template, WIDEST_PAGE_COUNTER).height;
  const contentBottom = PAGE_HEIGHT - footer.bottom - footerHeight - FOOTER_GAP;
  const getContentTop = (pageIndex: number) => (pageIndex === 0 ? firstPageTop : laterPageTop);

  const content = template.createContent(model, {
    sellerName: model.seller.name,
    dataUri: logoDataUri,
  });
  const pages = paginateBox(
    content(PAGE_WIDTH - contentMargin * 2),
    (pageIndex) => contentBottom - getContentTop(pageIndex),
  );

  const decorations = template.decorations.map(
    (css) => `<div class="decoration" style="${css}"></div>`,
  );
  const footerCss = `left:${footer.left}px;right:${footer.right}px;bottom:${footer.bottom}px`;
  return pages.map((page, pageIndex) => {
    const contentCss = `left:${contentMargin}px;right:${contentMargin}px;top:${getContentTop(pageIndex)}px`;
    const footerBox = layOutFooter(model, template, `${pageIndex + 1} / ${pages.length}`);
    return [
      '<section class="page">',
      ...decorations,
      `<div class="content" style="${contentCss}">${page.render()}</div>`,
      `<div class="footer" style="${footerCss}">${footerBox.render()}</div>`,
      renderWatermark(model.mark),
      '</section>',
    ].join('');
  });
}

/** Returns a self-contained HTML document of fixed A4 pages, for both printing and the preview. */
export function renderDocument(
  model: DocumentModel,
  template: Template,
  assets: DocumentAssets,
): string {
  const title = [model.title.en, model.number ?? ''].join(' ').trim();
  return `<!DOCTYPE html>
<html lang="en" dir="ltr">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=${PAGE_WIDTH}">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<meta name="color-scheme" content="only light">
<title>${escapeHtml(title)}</title>
<style>${assets.fonts ? renderFontCss(assets.fonts) : ''}${BASE_CSS}</style>
</head>
<body>${renderPages(model, template, assets.logoDataUri).join('')}</body>
</html>`;
}
