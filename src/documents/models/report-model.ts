import type { CustomerSnapshot, SellerSnapshot } from '@/api/schema';

import { type Label, LABELS } from '../labels';
import type { DocumentModel, Table } from './document-model';
import { createDateField, createMoneyField } from './fields';
import { buildCustomer, buildSeller } from './parties';

export interface ReportFigure {
  label: Label;
  fils: number;
}

export interface Report {
  /** A `Business` fits. Its TRN prints unless `vatRegistered` is false. */
  seller: SellerSnapshot & { vatRegistered?: boolean };
  title: Label;
  /** YYYY-MM-DD dates. Without `startDate`, the report prints "As of" `endDate`. */
  period: { startDate?: string; endDate: string };
  /** The customer that the report is about. */
  party?: CustomerSnapshot;
  figures: ReportFigure[];
  tables: Table[];
  footnotes?: Label[];
}

export function buildReportModel(report: Report): DocumentModel {
  const { startDate, endDate } = report.period;
  const { vatRegistered = true } = report.seller;
  return {
    kind: 'report',
    title: report.title,
    number: null,
    mark: null,
    seller: buildSeller(report.seller, vatRegistered),
    customer: buildCustomer(LABELS.customer, report.party ?? null, vatRegistered),
    facts: startDate
      ? [createDateField(LABELS.from, startDate), createDateField(LABELS.to, endDate)]
      : [createDateField(LABELS.asOf, endDate)],
    figures: report.figures.map(({ label, fils }) => createMoneyField(label, fils)),
    details: [],
    tables: report.tables,
    totals: [],
    bank: null,
    notes: null,
    footnotes: report.footnotes ?? [],
  };
}
