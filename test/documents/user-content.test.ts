import { renderInvoiceHtml } from '@/documents';

import { createAssets } from './assets';
import { createInvoiceDocument, createLogoDataUri, CUSTOMER } from './factories';
import { runPoppler } from './printer';
import { setUpPrinter, TEMPLATE_CASES } from './setup';

const getPrinter = setUpPrinter();

/** The characters of the line that contains `text`, in their left-to-right order on the page. */
function getVisualOrder(text: string) {
  return getPrinter()
    .page.locator('.line', { hasText: text })
    .first()
    .evaluate((line) => {
      const characters: { value: string; left: number }[] = [];
      const walker = document.createTreeWalker(line, NodeFilter.SHOW_TEXT);
      while (walker.nextNode()) {
        Array.from(walker.currentNode.textContent ?? '').forEach((value, offset) => {
          const range = document.createRange();
          range.setStart(walker.currentNode, offset);
          range.setEnd(walker.currentNode, offset + 1);
          characters.push({ value, left: range.getBoundingClientRect().left });
        });
      }
      return characters
        .sort((a, b) => a.left - b.left)
        .map((character) => character.value)
        .join('');
    });
}

function reverseText(text: string) {
  return Array.from(text).reverse().join('');
}

describe('Arabic text', () => {
  let pdfData: Buffer;
  beforeAll(async () => {
    const document = createInvoiceDocument({
      lines: [{ description: 'صبغة شعر (50 مل)' }],
      notes: 'هاتف +971 50 123 4567',
    });
    const customer = { ...CUSTOMER, name: 'مؤسسة النور للتجارة', phone: '+971 4 000 0001' };
    pdfData = (
      await getPrinter().print(renderInvoiceHtml({ ...document, customer }, createAssets()))
    ).data;
  });

  it('can be extracted from the PDF in reading order', () => {
    expect(runPoppler('pdftotext', ['-', '-'], pdfData).normalize('NFKC')).toContain(
      'مؤسسة النور للتجارة',
    );
  });

  it('runs right to left, with brackets around their text', async () => {
    // The bracket characters keep their logical values; the font mirrors their glyphs.
    expect(await getVisualOrder('صبغة')).toBe(
      `)${reverseText('مل')} 50( ${reverseText('صبغة شعر')}`,
    );
  });

  it('keeps the plus sign of a phone number leftmost', async () => {
    expect(await getVisualOrder('000 0001')).toBe('+971 4 000 0001');
  });

  it('keeps the digit groups of a phone number in order within a sentence', async () => {
    expect(await getVisualOrder('هاتف')).toBe(`+971 50 123 4567 ${reverseText('هاتف')}`);
  });
});

it('prints markup characters as typed', async () => {
  const description = 'Pipe <20mm> & 1/2" valve';

  const pdf = await getPrinter().print(
    renderInvoiceHtml(createInvoiceDocument({ lines: [{ description }] }), createAssets()),
  );

  expect(pdf.text).toContain(description);
});

it('has a content security policy that blocks a script added to the page', async () => {
  const html = renderInvoiceHtml(createInvoiceDocument(), createAssets());

  await getPrinter().load(
    html.replace('</body>', '<script>document.title = "changed"</script></body>'),
  );

  expect(await getPrinter().page.title()).toBe('Tax Invoice INV-00042');
});

it.each(TEMPLATE_CASES)(
  '$name keeps the aspect ratio of a 2000×200 logo, offline',
  async ({ templateId }) => {
    await getPrinter().load(
      renderInvoiceHtml(
        createInvoiceDocument({ templateId }),
        createAssets(createLogoDataUri(2000, 200)),
      ),
    );

    const logo = await getPrinter()
      .page.locator('img')
      .evaluate((image: HTMLImageElement) => ({
        naturalWidth: image.naturalWidth,
        aspectRatio: image.width / image.height,
      }));

    expect(logo.naturalWidth).toBe(2000);
    expect(logo.aspectRatio).toBeCloseTo(10, 0);
  },
);

it('embeds a PNG logo in the PDF', async () => {
  await getPrinter().load('<canvas width="2000" height="200"></canvas>');
  const logoDataUri = await getPrinter()
    .page.locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) => {
      canvas.getContext('2d')?.fillRect(0, 0, 2000, 200);
      return canvas.toDataURL('image/png');
    });

  const pdf = await getPrinter().print(
    renderInvoiceHtml(createInvoiceDocument(), createAssets(logoDataUri)),
  );

  expect(runPoppler('pdfimages', ['-list', '-'], pdf.data)).toMatch(/image\s+2000\s+200\s/);
});
