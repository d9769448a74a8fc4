// Writes docs/images/templates.png. Run with tsx after changing a template; needs ImageMagick.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { renderInvoiceHtml, TEMPLATES } from '@/documents';

import { createAssets } from './assets';
import { createInvoiceDocument } from './factories';
import { ChromiumPrinter, runPoppler } from './printer';

const OUTPUT_PATH = 'docs/images/templates.png';
const LINES = [
  { description: 'Brand identity design\nLogo, colours and signage', unitPriceFils: 450_000 },
  {
    description: 'Photography, per hour',
    quantity: '6',
    unitPriceFils: 37_500,
    discountFils: 15_000,
  },
  { description: 'Arabic copywriting\nكتابة المحتوى العربي', unitPriceFils: 90_000 },
  { description: 'Business cards\nCotton paper, box of 250', quantity: '4', unitPriceFils: 12_000 },
  { description: 'Social media templates', quantity: '12', unitPriceFils: 6_000 },
  { description: 'Delivery', unitPriceFils: 5_000 },
];

async function writeTemplatesImage(): Promise<void> {
  const printer = await ChromiumPrinter.launch();
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dirhami-templates-'));
  const montageInputs: string[] = [];
  for (const { id, name } of TEMPLATES) {
    const document = createInvoiceDocument({ templateId: id, lines: LINES, paidFils: 210_000 });
    const pdf = await printer.print(renderInvoiceHtml(document, createAssets()));
    const outputPrefix = path.join(outputDirectory, name.en);
    runPoppler('pdftoppm', ['-png', '-singlefile', '-r', '170', '-', outputPrefix], pdf.data);
    montageInputs.push(`${outputPrefix}.png`);
  }
  await printer.close();
  const layout = ['-tile', '3x2', '-geometry', '620x+14+14', '-background', '#DCE2EE'];
  const image = execFileSync('montage', [...montageInputs, ...layout, '-depth', '8', 'png:-'], {
    maxBuffer: 2 ** 25,
  });
  execFileSync('convert', ['-', '+dither', '-colors', '255', '-strip', OUTPUT_PATH], {
    input: image,
  });
  rmSync(outputDirectory, { recursive: true });
}

void writeTemplatesImage();
