import type { Business, ProfitAndLoss, ReceivablesAgeing, VatSummary } from '@/api/schema';
import { type Label, LABELS, type Report, type ReportFigure, type Table } from '@/documents';
import type { Period } from '@/domain/periods';
import { getBilingualLabel, type MessageKey, translators } from '@/i18n/translator';

import { type ChartPoint, getProfitPoints, getVatPoints } from './chart-points';
import { describeFigure, formatShare } from './figure-text';

function getPeriodLabel(period: Period): Label {
  return { en: translators.en.formatPeriod(period), ar: translators.ar.formatPeriod(period) };
}

function buildFigure(...figureAndFils: Parameters<typeof describeFigure>): ReportFigure {
  const { labelKey, fils } = describeFigure(...figureAndFils);
  return { label: getBilingualLabel(labelKey), fils };
}

/** `columnKeys` name the first amount, the second amount and their difference. */
function buildMonthTable(months: ChartPoint[], columnKeys: MessageKey[]): Table {
  const buildCells = (firstFils: number, secondFils: number) =>
    [firstFils, secondFils, firstFils - secondFils].map((fils) => ({ fils }));
  const firstTotalFils = months.reduce((sum, month) => sum + month.firstFils, 0);
  const secondTotalFils = months.reduce((sum, month) => sum + month.secondFils, 0);
  return {
    title: getBilingualLabel('reports.chart.byMonth'),
    columns: [
      { label: getBilingualLabel('reports.pdf.month'), kind: 'text' },
      ...columnKeys.map((key) => ({ label: getBilingualLabel(key), kind: 'number' as const })),
    ],
    rows: [
      ...months.map((month) => ({
        cells: [getPeriodLabel(month), ...buildCells(month.firstFils, month.secondFils)],
      })),
      { cells: [LABELS.total, ...buildCells(firstTotalFils, secondTotalFils)], isTotal: true },
    ],
  };
}

function buildCategoryTable({ expensesByCategory, expensesFils }: ProfitAndLoss): Table {
  return {
    title: getBilingualLabel('reports.byCategory'),
    columns: [
      { label: getBilingualLabel('reports.pdf.category'), kind: 'text' },
      { label: getBilingualLabel('reports.pdf.share'), kind: 'number' },
      { label: getBilingualLabel('reports.pdf.amount'), kind: 'number' },
    ],
    rows: [
      ...expensesByCategory.map(({ category, amountFils }) => ({
        cells: [
          getBilingualLabel(`common.expenseCategory.${category}`),
          formatShare(amountFils, expensesFils),
          { fils: amountFils },
        ],
      })),
      { cells: [LABELS.total, '', { fils: expensesFils }], isTotal: true },
    ],
  };
}

export function buildVatSummaryReport(summary: VatSummary, business: Business): Report {
  return {
    seller: business,
    title: getBilingualLabel('reports.vatSummary'),
    period: summary,
    figures: [
      buildFigure('output_vat', summary.outputVatFils),
      buildFigure('input_vat', summary.inputVatFils),
      buildFigure('net_payable', summary.netPayableFils),
    ],
    tables: [
      buildMonthTable(getVatPoints(summary), [
        'reports.figures.output_vat',
        'reports.figures.input_vat',
        'reports.figures.net_payable',
      ]),
    ],
    footnotes: [
      getBilingualLabel('reports.pdf.basis'),
      getBilingualLabel('reports.pdf.notAReturn'),
    ],
  };
}

export function buildProfitAndLossReport(report: ProfitAndLoss, business: Business): Report {
  return {
    seller: business,
    title: getBilingualLabel('reports.profitAndLoss'),
    period: report,
    figures: [
      buildFigure('sales', report.salesFils),
      buildFigure('expenses', report.expensesFils),
      buildFigure('profit', report.profitFils),
    ],
    tables: [
      buildMonthTable(getProfitPoints(report), [
        'reports.figures.sales',
        'reports.figures.expenses',
        'reports.figures.profit',
      ]),
      ...(report.expensesFils > 0 ? [buildCategoryTable(report)] : []),
    ],
    footnotes: [
      getBilingualLabel('reports.pdf.basis'),
      ...(business.vatRegistered ? [getBilingualLabel('reports.excludesVat')] : []),
    ],
  };
}

export function buildAgeingReport(ageing: ReceivablesAgeing, business: Business): Report {
  const { asOfDate, outstandingFils, buckets } = ageing;
  const invoiceCount = buckets.reduce((sum, bucket) => sum + bucket.invoiceCount, 0);
  const table: Table = {
    columns: [
      { label: getBilingualLabel('reports.pdf.age'), kind: 'text' },
      { label: getBilingualLabel('reports.pdf.invoiceCount'), kind: 'number' },
      { label: getBilingualLabel('reports.pdf.amount'), kind: 'number' },
    ],
    rows: [
      ...buckets.map((total) => ({
        cells: [
          getBilingualLabel(`reports.ageing.buckets.${total.bucket}`),
          String(total.invoiceCount),
          { fils: total.amountFils },
        ],
      })),
      { cells: [LABELS.total, String(invoiceCount), { fils: outstandingFils }], isTotal: true },
    ],
  };
  return {
    seller: business,
    title: getBilingualLabel('reports.ageing.title'),
    period: { endDate: asOfDate },
    figures: [{ label: getBilingualLabel('reports.ageing.outstanding'), fils: outstandingFils }],
    tables: [table],
  };
}
