import fc from 'fast-check';

import {
  renderCreditNoteHtml,
  renderInvoiceHtml,
  renderReceiptHtml,
  renderReportHtml,
  type Table,
} from '@/documents';
import { MAX_AMOUNT_FILS } from '@/domain/input-limits';

import { createAssets } from './assets';
import {
  createCreditNoteDocument,
  createInvoiceDocument,
  createLogoDataUri,
  createReceiptDocument,
  createReport,
  CUSTOMER,
  SELLER,
} from './factories';
import { findLayoutViolations } from './layout-violations';
import { setUpPrinter, TEMPLATE_CASES } from './setup';

const SEED = 20270110;
const getPrinter = setUpPrinter();

const TOKENS = [
  ' ',
  ' ',
  ' ',
  '\n',
  'WWWW',
  'maintenance ',
  'Il1 ',
  '@%&',
  '<b>"',
  '1,234.50 ',
  '+971 4 000 0000',
  'ÆŒß',
  'مؤسسة النور ',
  'ششش',
  'ض ',
  'لا',
  'شُكْراً ',
  '(50 مل)',
  '١٢٣',
  'ٹھیک ہے ',
  'Щёжик ',
  'बिक्री ',
  '发票',
  '😀',
  '\uFDFD',
  '\u202E',
];

function createTextArbitrary(maxLength: number) {
  return fc
    .tuple(
      fc.array(fc.constantFrom(...TOKENS), { minLength: 1, maxLength: 12 }),
      fc.constantFrom(12, 60, maxLength),
    )
    .map(([tokens, length]) =>
      Array.from(`A${tokens.join('').repeat(length)}`)
        .slice(0, length)
        .join(''),
    );
}

const nameArbitrary = createTextArbitrary(200);
const amountArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 5_000_000 }),
  fc.constant(MAX_AMOUNT_FILS),
);
const logoArbitrary = fc.constantFrom(
  null,
  createLogoDataUri(2000, 200),
  createLogoDataUri(300, 300),
  createLogoDataUri(100, 900),
);

const partiesArbitrary = fc
  .record({
    name: nameArbitrary,
    otherName: nameArbitrary,
    address: createTextArbitrary(1000),
    customerAddress: createTextArbitrary(1000),
  })
  .map(({ name, otherName, address, customerAddress }) => ({
    seller: {
      ...SELLER,
      tradeName: name,
      tradeNameArabic: otherName,
      legalName: otherName,
      bankAccountName: name,
      address,
    },
    customer: {
      ...CUSTOMER,
      name: otherName,
      address: customerAddress,
      email: `${'m'.repeat(60)}@example.com`,
    },
  }));

const invoiceArbitrary = fc.record({
  number: fc.constantFrom(null, 'INV-00001', 'WWWWWWWWWWWW-100000000'),
  format: fc.constantFrom('full' as const, 'simplified' as const),
  vatRegistered: fc.boolean(),
  pricesIncludeVat: fc.boolean(),
  notes: fc.option(createTextArbitrary(2000)),
  lines: fc.array(
    fc.record({
      description: createTextArbitrary(1000),
      unitPriceFils: amountArbitrary,
      vatCategory: fc.constantFrom('standard' as const, 'zero' as const, 'exempt' as const),
    }),
    { maxLength: 8 },
  ),
});

async function expectValidLayout(html: string) {
  await getPrinter().load(html);
  expect(await findLayoutViolations(getPrinter().page)).toEqual([]);
}

describe.each(TEMPLATE_CASES)('$name layout', ({ templateId }) => {
  const parameters = { seed: SEED + templateId, endOnFailure: true };

  it('contains random invoices', async () => {
    const property = fc.asyncProperty(
      invoiceArbitrary,
      partiesArbitrary,
      logoArbitrary,
      (overrides, parties, logo) =>
        expectValidLayout(
          renderInvoiceHtml(
            { ...createInvoiceDocument({ ...overrides, templateId }), ...parties },
            createAssets(logo),
          ),
        ),
    );

    await fc.assert(property, { ...parameters, numRuns: 4 });
  });

  it('contains random receipts and credit notes', async () => {
    const property = fc.asyncProperty(
      partiesArbitrary,
      createTextArbitrary(1000),
      amountArbitrary,
      async (parties, text, fils) => {
        const receipt = createReceiptDocument(
          { templateId },
          { amountFils: fils, reference: text, reversedOn: '2027-01-12', reversalReason: text },
        );
        const creditNote = createCreditNoteDocument(
          { templateId },
          { totalFils: fils, note: text },
        );
        await expectValidLayout(renderReceiptHtml({ ...receipt, ...parties }, createAssets()));
        await expectValidLayout(
          renderCreditNoteHtml({ ...creditNote, ...parties }, createAssets()),
        );
      },
    );

    await fc.assert(property, { ...parameters, numRuns: 1 });
  });

  it('keeps the largest amounts and quantity on one line each', async () => {
    const lines = [
      { quantity: '2', unitPriceFils: MAX_AMOUNT_FILS, discountFils: MAX_AMOUNT_FILS },
      { quantity: '999999.999', unitPriceFils: 0 },
    ];

    await expectValidLayout(
      renderInvoiceHtml(
        createInvoiceDocument({ templateId, pricesIncludeVat: true, lines }),
        createAssets(),
      ),
    );

    expect(await getPrinter().page.locator('.line').allTextContents()).toEqual(
      expect.arrayContaining([
        '1,000,000,000.00',
        '952,380,952.38',
        '47,619,047.62',
        '999999.999',
        'AED 1,000,000,000.00',
      ]),
    );
  });
});

it('contains random reports of up to eight amount columns', async () => {
  const property = fc.asyncProperty(
    nameArbitrary,
    amountArbitrary,
    fc.integer({ min: 1, max: 8 }),
    (text, fils, count) => {
      const label = { en: 'More than 90 days overdue', ar: 'متأخر أكثر من 90 يوماً' };
      const table: Table = {
        columns: [{ label, kind: 'text' }, ...Array(count).fill({ label, kind: 'number' })],
        rows: Array(12).fill({ cells: [text, ...Array(count).fill({ fils: -fils })] }),
      };
      const report = {
        ...createReport(0),
        figures: Array(count).fill({ label, fils }),
        tables: [table, table],
      };
      return expectValidLayout(renderReportHtml(report, createAssets()));
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 5, endOnFailure: true });
});
