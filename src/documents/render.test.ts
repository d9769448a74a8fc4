import {
  createCreditNoteDocument,
  createInvoiceDocument,
  createNumberedLines,
  createReceiptDocument,
  createReport,
  type InvoiceOverrides,
  SELLER,
} from '@test/documents/factories';

import {
  renderCreditNoteHtml,
  renderInvoiceHtml,
  renderReceiptHtml,
  renderReportHtml,
  TEMPLATES,
} from '.';

const fonts = { latinRegular: '', latinSemibold: '', arabicRegular: '', arabicSemibold: '' };
const assets = { fonts, logoDataUri: null };

/** The body's text, with a space after each line. */
function getText(html: string) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<div class="line"/g, ' $&')
    .replace(/<[^>]*>/g, '');
}

function getInvoiceText(overrides: InvoiceOverrides) {
  return getText(renderInvoiceHtml(createInvoiceDocument(overrides), assets));
}

describe.each(TEMPLATES)('$name.en', ({ id: templateId }) => {
  it('prints the labels of a tax invoice in Arabic', () => {
    const labels = [
      'فاتورة ضريبية',
      'رقم التسجيل الضريبي',
      'تاريخ الإصدار',
      'تاريخ التوريد',
      'سعر الوحدة',
      'المجموع الفرعي',
      'ضريبة القيمة المضافة',
    ];

    const text = getInvoiceText({ templateId });

    expect(labels.filter((label) => !text.includes(label))).toEqual([]);
  });

  it('mentions no tax in either language on any document of an unregistered seller', () => {
    const overrides = {
      templateId,
      vatRegistered: false,
      pricesIncludeVat: true,
      lines: [{ vatCategory: 'zero' as const }],
    };

    const documents = [
      renderInvoiceHtml(createInvoiceDocument(overrides), assets),
      renderReceiptHtml(createReceiptDocument(overrides), assets),
      renderCreditNoteHtml(
        createCreditNoteDocument(overrides, { reason: 'vat_charged_in_error' }),
        assets,
      ),
    ];

    expect(documents.map(getText).join(' ')).not.toMatch(/VAT|TRN|tax|rated|ضريب/i);
  });

  it('escapes every record field', () => {
    const markup = '"><u>';
    const { invoice } = createInvoiceDocument({
      templateId,
      number: markup,
      notes: markup,
      lines: [{ description: `${markup}\n${markup}` }],
    });
    const contact = { address: markup, phone: markup, email: markup, trn: markup };
    const names = {
      tradeName: markup,
      tradeNameArabic: markup,
      legalName: `${markup}2`,
      bankName: markup,
      bankAccountName: markup,
    };
    const document = {
      invoice,
      seller: { ...SELLER, ...contact, ...names },
      customer: { name: markup, ...contact },
    };

    expect(renderInvoiceHtml(document, { fonts, logoDataUri: markup })).not.toMatch(/<u>/i);
  });

  it('never leaves the totals on a page without a row', () => {
    const lineCounts = Array.from({ length: 50 }, (_, index) => index + 1);

    const orphanedCounts = lineCounts.filter((lineCount) => {
      const html = renderInvoiceHtml(
        createInvoiceDocument({ templateId, lines: createNumberedLines(lineCount) }),
        assets,
      );
      return !html.slice(html.lastIndexOf('<section')).includes('Item 0');
    });

    expect(orphanedCounts).toEqual([]);
  });

  it.each([
    ['Draft · مسودة', { number: null }],
    ['Void · ملغاة', { voidedAt: '2027-01-09T08:00:00Z' }],
  ])('marks "%s" and shows no balance', (expectedMark, overrides) => {
    const text = getInvoiceText({ templateId, ...overrides });

    expect(text).toContain(expectedMark);
    expect(text).not.toMatch(/Balance due|Amount due/i);
  });

  it('marks a reversed receipt with its date and reason', () => {
    const receipt = createReceiptDocument(
      { templateId },
      { reversedOn: '2027-01-12', reversalReason: 'Cheque bounced' },
    );

    expect(getText(renderReceiptHtml(receipt, assets))).toMatch(
      /Reversed · ملغى.*12 Jan 2027.*Cheque bounced/,
    );
  });
});

it('prints credited, paid and refunded amounts with the resulting balance', () => {
  const text = getInvoiceText({ creditedFils: 100_000, paidFils: 300_000, refundedFils: 5_000 });

  expect(text).toMatch(
    /Credited.*AED 1,000.00.*Paid.*AED 3,000.00.*Refunded.*AED 50.00.*Balance due.*AED 2,980.00/,
  );
});

it.each([
  ['Paid · مدفوعة', { paidFils: 693_000 }],
  ['Credited · مخصومة بالكامل', { creditedFils: 693_000 }],
])('marks a settled invoice "%s"', (expectedMark, overrides) => {
  expect(getInvoiceText(overrides)).toContain(expectedMark);
});

it('labels zero-rated and exempt lines', () => {
  const text = getInvoiceText({ lines: [{ vatCategory: 'zero' }, { vatCategory: 'exempt' }] });

  expect(text).toMatch(/Zero-rated.*0%.*Exempt/);
});

it('shows the VAT of each line on a simplified invoice whose prices exclude VAT', () => {
  const text = getInvoiceText({ format: 'simplified', lines: [{ unitPriceFils: 10_000 }] });

  expect(text).toContain('Consulting 1 100.00 5.00 105.00');
});

it('explains on a receipt the part of the balance that credit notes removed', () => {
  const receipt = createReceiptDocument({}, { balanceAfterFils: 400_000 });

  expect(getText(renderReceiptHtml(receipt, assets))).toMatch(/Credited, less refunds.*AED 830.00/);
});

it("adds the seller's emirate to an address that lacks it", () => {
  const seller = { ...SELLER, address: 'Shop 4', emirate: 'sharjah' as const };

  const html = renderInvoiceHtml({ ...createInvoiceDocument(), seller }, assets);

  expect(getText(html)).toContain('Shop 4 Sharjah');
});

it('says that an empty report table has no entries', () => {
  expect(getText(renderReportHtml(createReport(0), assets))).toContain('No entries');
});

it('omits from the footer a seller name that needs more than one line', () => {
  const seller = { ...SELLER, tradeName: 'W'.repeat(200) };

  const html = renderInvoiceHtml({ ...createInvoiceDocument(), seller }, assets);

  expect(html.slice(html.indexOf('class="footer"'))).not.toContain('WW');
});

it('rejects an unknown template id', () => {
  expect(() => getInvoiceText({ templateId: 7 })).toThrow('templateId=7 is not between 1 and 6');
});
