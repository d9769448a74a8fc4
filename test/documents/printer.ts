import { execFileSync } from 'node:child_process';

import { type Browser, chromium, type Page } from '@playwright/test';

import { findChromiumPath } from '@test/chromium';

export interface PrintedPdf {
  data: Buffer;
  /** The text of each sheet, in drawing order, with whitespace runs reduced to one space. */
  pages: string[];
  text: string;
}

export function runPoppler(command: string, args: string[], pdf: Buffer): string {
  return execFileSync(command, args, { input: pdf, encoding: 'utf8', stdio: 'pipe' });
}

function extractPages(pdf: Buffer): string[] {
  // pdftotext ends each page with a form feed and encloses right-to-left runs in bidi controls.
  return runPoppler('pdftotext', ['-raw', '-', '-'], pdf)
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/[\u202A-\u202C]/g, '').replace(/\s+/g, ' '));
}

/** One offline Chromium page that loads and prints documents. */
export class ChromiumPrinter {
  private constructor(
    private readonly browser: Browser,
    readonly page: Page,
  ) {}

  static async launch(): Promise<ChromiumPrinter> {
    const browser = await chromium.launch({ executablePath: findChromiumPath() });
    return new ChromiumPrinter(browser, await browser.newPage({ offline: true }));
  }

  async load(html: string): Promise<void> {
    await this.page.setContent(html);
    await this.page.evaluate('document.fonts.ready.then(() => null)');
  }

  /** Prints on the 595×842 pt sheet that the app passes to expo-print. */
  async print(html: string): Promise<PrintedPdf> {
    await this.load(html);
    const data = await this.page.pdf({ width: `${595 / 72}in`, height: `${842 / 72}in` });
    const pages = extractPages(data);
    return { data, pages, text: pages.join(' ') };
  }

  async close(): Promise<void> {
    await this.browser.close();
  }
}
