import type { ProfitAndLoss, VatSummary } from '@/api/schema';
import { buildBusiness } from '@test/sync/factories';

import { buildProfitAndLossReport, buildVatSummaryReport } from './printed-reports';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };
const PERIOD = { startDate: '2027-01-01', endDate: '2027-02-28' };

const REFUNDABLE_SUMMARY: VatSummary = {
  ...PERIOD,
  outputVatFils: 1500,
  inputVatFils: 2400,
  netPayableFils: -900,
  months: [
    { ...JANUARY, outputVatFils: 1000, inputVatFils: 400, netPayableFils: 600 },
    { ...FEBRUARY, outputVatFils: 500, inputVatFils: 2000, netPayableFils: -1500 },
  ],
};
const JANUARY_PROFIT = { ...JANUARY, salesFils: 20000, expensesFils: 8000, profitFils: 12000 };
const PROFIT_AND_LOSS: ProfitAndLoss = {
  ...JANUARY_PROFIT,
  months: [JANUARY_PROFIT],
  expensesByCategory: [
    { category: 'rent', amountFils: 6000 },
    { category: 'supplies', amountFils: 2000 },
  ],
};

describe('buildVatSummaryReport', () => {
  it('prints a negative net payable as refundable', () => {
    const { figures } = buildVatSummaryReport(REFUNDABLE_SUMMARY, buildBusiness());

    expect(figures.at(-1)).toMatchObject({ label: { en: 'Net refundable' }, fils: 900 });
  });

  it('ends the months with their total', () => {
    const { tables } = buildVatSummaryReport(REFUNDABLE_SUMMARY, buildBusiness());

    expect(tables[0]?.rows.at(-1)?.cells).toMatchObject([
      { en: 'Total' },
      { fils: 1500 },
      { fils: 2400 },
      { fils: -900 },
    ]);
  });
});

describe('buildProfitAndLossReport', () => {
  it('prints each category in both languages with its share', () => {
    const { tables } = buildProfitAndLossReport(PROFIT_AND_LOSS, buildBusiness());

    expect(tables[1]?.rows[0]?.cells).toEqual([
      { en: 'Rent', ar: 'الإيجار' },
      '75%',
      { fils: 6000 },
    ]);
  });

  it('has no footnote about VAT for a business that is not registered', () => {
    const business = buildBusiness({ vatRegistered: false });

    const { footnotes } = buildProfitAndLossReport(PROFIT_AND_LOSS, business);

    expect(JSON.stringify(footnotes)).not.toContain('VAT');
  });
});
