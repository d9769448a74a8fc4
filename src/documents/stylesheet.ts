import type { DocumentFonts } from './assets';

export const PAGE_WIDTH = 794;

/** A 595×842 pt sheet is 1122.7 CSS px high; a taller page would spill onto a blank sheet. */
export const PAGE_HEIGHT = 1122;

function renderFontFace(family: string, weight: number, base64: string): string {
  const source = `url(data:font/ttf;base64,${base64})`;
  return `@font-face{font-family:${family};font-weight:${weight};src:${source}}`;
}

export function renderFontCss(fonts: DocumentFonts): string {
  return [
    renderFontFace('Latin', 400, fonts.latinRegular),
    renderFontFace('Latin', 600, fonts.latinSemibold),
    renderFontFace('Arabic', 400, fonts.arabicRegular),
    renderFontFace('Arabic', 600, fonts.arabicSemibold),
  ].join('\n');
}

// geometricPrecision disables hinting, so that glyph advances equal glyph-widths.json at any size.
export const BASE_CSS = `
@page{margin:0}
*{box-sizing:border-box;margin:0}
html{-webkit-text-size-adjust:100%;text-size-adjust:100%;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{width:${PAGE_WIDTH}px;font-family:Latin,Arabic,sans-serif;text-rendering:geometricPrecision;font-variant-ligatures:no-common-ligatures}
.page{position:relative;width:${PAGE_WIDTH}px;height:${PAGE_HEIGHT}px;overflow:hidden;background:#fff}
.page+.page{break-before:page;page-break-before:always}
.content,.footer,.decoration,.watermark{position:absolute}
.watermark{top:50%;left:0;right:0;transform:translateY(-50%) rotate(-30deg);opacity:.09}
.stack{display:flex;flex-direction:column}
.lockup{display:flex;flex-wrap:wrap;align-items:flex-start}
.row{display:flex}
.row>div{flex:none;display:grid;grid-template-columns:100%}
.line{white-space:pre}
.logo{display:block;object-fit:contain}
@media screen{html{background:#dce2ee}.page+.page{margin-top:20px}}
`;
