// Writes src/documents/layout/glyph-widths.json. Run with tsx after changing the document fonts.
import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import { format, resolveConfig } from 'prettier';

import { renderFontCss } from '@/documents/stylesheet';
import { findChromiumPath } from '@test/chromium';

import { fonts } from './assets';

const OUTPUT_PATH = 'src/documents/layout/glyph-widths.json';
const TATWEEL = '\u0640';
const ARABIC_RANGE = [0x621, 0x6d3] as const;
const RANGES = [[0x20, 0x17f], [0x400, 0x45f], ARABIC_RANGE, [0x2010, 0x2026]] as const;

async function writeGlyphWidths(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  await page.setContent(`<style>${renderFontCss(fonts)}</style>`);
  await page.evaluate('Promise.all([...document.fonts].map((font) => font.load()))');

  // Each width is the maximum over both weights and the given joining contexts, in 1/100 em.
  const measureRange = ([start, end]: readonly [number, number], contexts: string[][]) =>
    page.evaluate(
      (input) => {
        const canvas = document.createElement('canvas').getContext('2d')!;
        const widths = Array.from({ length: input.end - input.start + 1 }, (_, offset) => {
          const character = String.fromCodePoint(input.start + offset);
          const candidates = [400, 600].flatMap((weight) => {
            canvas.font = `${weight} 1000px Latin, Arabic, sans-serif`;
            return input.contexts.map(
              (context) =>
                canvas.measureText(context.join(character)).width -
                canvas.measureText(context.join('')).width,
            );
          });
          return Math.max(0, Math.ceil(Math.round(Math.max(...candidates)) / 10));
        });
        return { start: input.start, widths };
      },
      { start, end, contexts },
    );

  const wordFinalContexts = [
    ['', ''],
    [TATWEEL, ''],
  ];
  const joinedContexts = [
    ['', TATWEEL],
    [TATWEEL, TATWEEL],
  ];
  const table = {
    unjoined: await Promise.all(RANGES.map((range) => measureRange(range, wordFinalContexts))),
    joined: await measureRange(ARABIC_RANGE, joinedContexts),
  };
  await browser.close();
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(table), options));
}

void writeGlyphWidths();
