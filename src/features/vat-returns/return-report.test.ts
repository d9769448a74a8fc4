import type { VatReturnReport } from '@/api/schema';
import { buildBusiness } from '@test/sync/factories';

import { FORM_SECTIONS } from './form-layout';
import { buildReturnReport } from './return-report';

const REPORT: VatReturnReport = {
  startDate: '2026-10-01',
  endDate: '2026-12-31',
  dueDate: '2027-01-28',
  status: 'due',
  netPayableFils: -400,
  vatReturnId: null,
  filedAt: null,
  boxes: FORM_SECTIONS.flatMap(({ codes }) => codes).map((code) => ({
    code,
    amountFils: 8000,
    vatFils: 400,
  })),
  lateEntries: { documentCount: 0, outputVatFils: 0, inputVatFils: 0, needsDisclosure: false },
};

describe('buildReturnReport', () => {
  it.each([
    ['1b', [{ fils: 8000 }, { fils: 400 }]],
    ['4', [{ fils: 8000 }, '–']],
    ['6', ['–', '–']],
    ['14', ['–', { fils: 400 }]],
  ])('prints only the figures that the form has in box %s', (code, expectedCells) => {
    const rows = buildReturnReport(REPORT, buildBusiness()).tables.flatMap((table) => table.rows);

    expect(rows.find(({ cells }) => cells[0] === code)?.cells.slice(2)).toEqual(expectedCells);
  });

  it('names a negative total as VAT to reclaim', () => {
    expect(buildReturnReport(REPORT, buildBusiness()).figures).toMatchObject([
      { label: { en: 'VAT to reclaim' }, fils: 400 },
    ]);
  });

  it('gives the date of filing in Dubai', () => {
    const report = { ...REPORT, filedAt: '2027-01-09T21:00:00Z' };

    expect(buildReturnReport(report, buildBusiness()).footnotes?.[0]?.en).toBe(
      'Marked as filed on 10 Jan 2027.',
    );
  });
});
