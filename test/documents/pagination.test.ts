import { renderInvoiceHtml, renderReportHtml } from '@/documents';

import { createAssets } from './assets';
import { createInvoiceDocument, createNumberedLines, createReport } from './factories';
import { findLayoutViolations } from './layout-violations';
import { countOccurrences, findMissingTexts, setUpPrinter, TEMPLATE_CASES } from './setup';

const getPrinter = setUpPrinter();
const assets = createAssets();

function getDescriptions(lineCount: number) {
  return createNumberedLines(lineCount).map(({ description }) => description);
}

describe.each(TEMPLATE_CASES)('$name PDF of 60 lines', ({ templateId }) => {
  let pages: string[];
  beforeAll(async () => {
    const document = createInvoiceDocument({ templateId, lines: createNumberedLines(60) });
    ({ pages } = await getPrinter().print(renderInvoiceHtml(document, assets)));
  });

  it('prints each row once, in order', () => {
    expect(pages.join(' ').match(/Item \d{3}/g)).toEqual(getDescriptions(60));
  });

  it('prints the totals once, on the last page', () => {
    expect(countOccurrences(pages.join(' '), 'Subtotal')).toBe(1);
    expect(findMissingTexts(pages.at(-1) ?? '', ['AED 606.00', 'AED 30.60', 'AED 636.60'])).toEqual(
      [],
    );
  });

  it('prints the table header, a row and the page number on every sheet', () => {
    const missingTexts = pages.flatMap((page, pageIndex) =>
      findMissingTexts(page, [
        'Unit price',
        'Item 0',
        `INV-00042 · ${pageIndex + 1} / ${pages.length}`,
      ]),
    );

    expect(pages.length).toBeGreaterThan(1);
    expect(missingTexts).toEqual([]);
  });
});

describe.each(TEMPLATE_CASES)('$name PDF', ({ templateId }) => {
  it('wraps a 120-character word and continues a 45-line description, losing nothing', async () => {
    const steps = getDescriptions(45);
    const lines = [{ description: 'Z'.repeat(120) }, { description: steps.join('\n') }];

    const pdf = await getPrinter().print(
      renderInvoiceHtml(createInvoiceDocument({ templateId, lines }), assets),
    );

    expect(pdf.text.match(/Z{2,}|\bZ\b/g)?.join('')).toHaveLength(120);
    expect(pdf.text.match(/Item \d{3}/g)).toEqual(steps);
    expect(await findLayoutViolations(getPrinter().page)).toEqual([]);
  });
});

it('prints each of 300 lines once, with one sheet per page', async () => {
  const html = renderInvoiceHtml(
    createInvoiceDocument({ lines: createNumberedLines(300) }),
    assets,
  );

  const pdf = await getPrinter().print(html);

  expect(pdf.text.match(/Item \d{3}/g)).toEqual(getDescriptions(300));
  expect(pdf.pages).toHaveLength(await getPrinter().page.locator('.page').count());
});

it('prints a report with its heading, each row once and its total once', async () => {
  const pdf = await getPrinter().print(renderReportHtml(createReport(70), assets));

  expect(
    findMissingTexts(pdf.pages[0] ?? '', [
      'Statement of Account',
      '187654321400003',
      '1 Jan 2027',
      '31 Mar 2027',
      'Palm Court Clinic',
      'AED 14,700.00',
    ]),
  ).toEqual([]);
  expect(pdf.text.match(/Item \d{3}/g)).toEqual(getDescriptions(70));
  expect(countOccurrences(pdf.text, 'Closing balance')).toBe(1);
  expect(countOccurrences(pdf.text, 'Running balance')).toBe(pdf.pages.length);
});
