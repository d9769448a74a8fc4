import type { Printer } from '@/services/types';

export const HTML_MIME_TYPE = 'text/html';

/** A page cannot print to a file, so the result holds the HTML that a phone would print. */
export const browserPrinter: Printer = {
  async createPdf(html, fileName) {
    const blob = new Blob([html], { type: `${HTML_MIME_TYPE};charset=utf-8` });
    return { uri: URL.createObjectURL(blob), name: fileName, mimeType: HTML_MIME_TYPE };
  },
};
