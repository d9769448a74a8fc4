import { renderCreditNoteHtml, renderInvoiceHtml, renderReceiptHtml } from '@/documents';

import { createAssets } from './assets';
import {
  createCreditNoteDocument,
  createInvoiceDocument,
  createReceiptDocument,
} from './factories';
import { runPoppler } from './printer';
import { findMissingTexts, setUpPrinter, TEMPLATE_CASES } from './setup';

const getPrinter = setUpPrinter();
const assets = createAssets();

const SELLER_TEXTS = [
  'Noor Studio Design L.L.C',
  'Office 12, Al Quoz 1, Dubai',
  'TRN',
  '187654321400003',
];
const CUSTOMER_TEXTS = ['Palm Court Clinic L.L.C', 'Villa 7, Jumeirah 2, Dubai', '123456789700003'];

describe.each(TEMPLATE_CASES)('$name PDF', ({ templateId }) => {
  it('prints every required field of a full tax invoice on one page', async () => {
    const html = renderInvoiceHtml(
      createInvoiceDocument({ templateId, paidFils: 210_000 }),
      assets,
    );

    const pdf = await getPrinter().print(html);

    expect(pdf.pages).toHaveLength(1);
    expect(
      findMissingTexts(pdf.text, [
        ...SELLER_TEXTS,
        ...CUSTOMER_TEXTS,
        'Tax Invoice',
        'INV-00042',
        'Issue date',
        '8 Jan 2027',
        'Supply date',
        '5 Jan 2027',
        'Due date',
        '22 Jan 2027',
        'Brand identity design',
        '1 4,500.00 – 4,500.00 5% 225.00 4,725.00',
        'Photography, per hour 6 375.00 150.00 2,100.00 5% 105.00 2,205.00',
        'AED 6,600.00',
        'AED 330.00',
        'AED 6,930.00',
        'AED 2,100.00',
        'AED 4,830.00',
        'AE07 0331 2345 6789 0123 456',
        'Please quote INV-00042 with your payment.',
      ]),
    ).toEqual([]);
  });

  it('prints every required field of a simplified tax invoice without a customer', async () => {
    const lines = [{ description: 'Haircut', unitPriceFils: 25_000 }];
    const document = createInvoiceDocument({
      templateId,
      format: 'simplified',
      pricesIncludeVat: true,
      lines,
    });

    const pdf = await getPrinter().print(
      renderInvoiceHtml({ ...document, customer: null }, assets),
    );

    expect(pdf.pages).toHaveLength(1);
    expect(
      findMissingTexts(pdf.text, [
        ...SELLER_TEXTS,
        'Simplified Tax Invoice',
        'INV-00042',
        '8 Jan 2027',
        'Haircut 1 250.00 250.00',
        'AED 250.00',
        'VAT included',
        'AED 11.90',
      ]),
    ).toEqual([]);
  });

  it('prints the invoice of an unregistered seller without VAT or a TRN', async () => {
    const html = renderInvoiceHtml(
      createInvoiceDocument({ templateId, vatRegistered: false }),
      assets,
    );

    const pdf = await getPrinter().print(html);

    expect(findMissingTexts(pdf.text, ['Invoice', 'INV-00042', 'AED 6,600.00'])).toEqual([]);
    expect(pdf.text).not.toMatch(/VAT|TRN|tax|\d{15}|%/i);
  });

  it('prints every field of a receipt', async () => {
    const pdf = await getPrinter().print(
      renderReceiptHtml(createReceiptDocument({ templateId }), assets),
    );

    expect(pdf.pages).toHaveLength(1);
    expect(
      findMissingTexts(pdf.text, [
        ...SELLER_TEXTS,
        'Palm Court Clinic L.L.C',
        'Receipt',
        'RCT-00031',
        '10 Jan 2027',
        'INV-00042',
        'Amount received',
        'AED 1,100.00',
        'Bank transfer',
        'FT27010-5521',
        'AED 6,930.00',
        'AED 2,100.00',
        'AED 4,830.00',
      ]),
    ).toEqual([]);
  });

  it('prints every required field of a tax credit note', async () => {
    const html = renderCreditNoteHtml(createCreditNoteDocument({ templateId }), assets);

    const pdf = await getPrinter().print(html);

    expect(pdf.pages).toHaveLength(1);
    expect(
      findMissingTexts(pdf.text, [
        ...SELLER_TEXTS,
        ...CUSTOMER_TEXTS,
        'Tax Credit Note',
        'CN-00003',
        '12 Jan 2027',
        'INV-00042',
        'Price changed',
        'Invoice value before',
        'AED 6,930.00',
        'Invoice value after',
        'AED 6,195.00',
        'Difference',
        'AED 735.00',
        'VAT on the difference',
        'AED 35.00',
        'Refunded',
        'AED 200.00',
        'Cash',
      ]),
    ).toEqual([]);
  });
});

it('prints on A4 with only the embedded IBM Plex fonts', async () => {
  const pdf = await getPrinter().print(renderInvoiceHtml(createInvoiceDocument(), assets));

  const fontRows = runPoppler('pdffonts', ['-'], pdf.data).trim().split('\n').slice(2);

  expect(runPoppler('pdfinfo', ['-'], pdf.data)).toMatch(/Page size:.*\(A4\)/);
  expect(fontRows.map((row) => /\+(\S+)/.exec(row)?.[1]).sort()).toEqual([
    'IBMPlexSans-Regular',
    'IBMPlexSans-SemiBold',
    'IBMPlexSansArabic-Regular',
    'IBMPlexSansArabic-SemiBold',
  ]);
});

it.each([
  { lines: [{ unitPriceFils: 2070 }], expectedTexts: ['AED 20.70', 'AED 1.04', 'AED 21.74'] },
  { lines: [{}, {}, {}], expectedTexts: ['AED 30.30', 'AED 1.53', 'AED 31.83'] },
  { lines: [{ quantity: '3' }], expectedTexts: ['AED 30.30', 'AED 1.52', 'AED 31.82'] },
  {
    lines: [{ quantity: '3', unitPriceFils: 4500, discountFils: 3500 }],
    expectedTexts: ['AED 100.00', 'AED 5.00', 'AED 105.00'],
  },
])('prints the rounded totals $expectedTexts', async ({ lines, expectedTexts }) => {
  const pdf = await getPrinter().print(renderInvoiceHtml(createInvoiceDocument({ lines }), assets));

  expect(findMissingTexts(pdf.text, expectedTexts)).toEqual([]);
});
