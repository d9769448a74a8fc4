import { TEMPLATES } from '@/documents';

import { ChromiumPrinter } from './printer';

export const TEMPLATE_CASES = TEMPLATES.map(({ id, name }) => ({ templateId: id, name: name.en }));

/** Starts one Chromium for the calling test file and returns its accessor. */
export function setUpPrinter(): () => ChromiumPrinter {
  let printer: ChromiumPrinter;
  beforeAll(async () => {
    printer = await ChromiumPrinter.launch();
  });
  afterAll(() => printer.close());
  return () => printer;
}

/** Ignores case and whitespace, which a template's capitals and letter spacing change. */
function normalizeText(text: string): string {
  return text.toLowerCase().replace(/\s/g, '');
}

export function countOccurrences(text: string, expectedText: string): number {
  return normalizeText(text).split(normalizeText(expectedText)).length - 1;
}

export function findMissingTexts(text: string, expectedTexts: string[]): string[] {
  return expectedTexts.filter((expectedText) => countOccurrences(text, expectedText) === 0);
}
