import type { BoxCode, BoxColumn, Business, VatReturnReport } from '@/api/schema';
import {
  formatDocumentDate,
  type Label,
  LABELS,
  type Report,
  type TableCell,
  type TableRow,
} from '@/documents';
import { formatMoney } from '@/domain/money';
import { getBilingualLabel } from '@/i18n/translator';

import { BOX_LAYOUTS, describeNetPayable, FORM_SECTIONS, getFigure } from './form-layout';
import { getFilingDate } from './periods';

const REPORT_LABELS = {
  title: { en: 'VAT Return', ar: 'الإقرار الضريبي' },
  box: { en: 'Box', ar: 'الخانة' },
  amount: { en: 'Amount AED', ar: 'المبلغ' },
  vat: { en: 'VAT AED', ar: 'الضريبة' },
  unfiled: {
    en: 'Not marked as filed. The figures can change.',
    ar: 'لم يُسجَّل تقديمه، وقد تتغيّر أرقامه.',
  },
} satisfies Record<string, Label>;

function buildRow({ boxes }: VatReturnReport, code: BoxCode): TableRow {
  const { label, columns, isTotal } = BOX_LAYOUTS[code];
  const buildCell = (column: BoxColumn): TableCell =>
    columns.includes(column) ? { fils: getFigure(boxes, code, column) } : '–';
  return { cells: [code, label, buildCell('amount'), buildCell('vat')], isTotal };
}

function describeFiling(filedAt: string | null): Label {
  if (filedAt === null) return REPORT_LABELS.unfiled;
  const date = formatDocumentDate(getFilingDate(filedAt));
  return { en: `Marked as filed on ${date}.`, ar: 'سُجّل تقديم هذا الإقرار.' };
}

function buildFootnotes({ filedAt, lateEntries }: VatReturnReport): Label[] {
  const footnotes = [describeFiling(filedAt), getBilingualLabel('vatReturn.notRecordedNote')];
  if (lateEntries.documentCount > 0) {
    const amount = formatMoney(lateEntries.outputVatFils - lateEntries.inputVatFils);
    footnotes.push({
      en: `Box 14 includes ${amount} from documents dated in earlier periods.`,
      ar: 'تشمل الخانة 14 ضريبة مستندات تاريخها في فترات سابقة.',
    });
  }
  if (lateEntries.needsDisclosure) footnotes.push(getBilingualLabel('vatReturn.late.disclosure'));
  return footnotes;
}

export function buildReturnReport(report: VatReturnReport, business: Business): Report {
  const { labelKey, fils } = describeNetPayable(report.netPayableFils);
  return {
    seller: business,
    title: REPORT_LABELS.title,
    period: report,
    figures: [{ label: getBilingualLabel(labelKey), fils }],
    tables: FORM_SECTIONS.map(({ title, codes }) => ({
      title,
      columns: [
        { label: REPORT_LABELS.box, kind: 'index' },
        { label: LABELS.description, kind: 'text' },
        { label: REPORT_LABELS.amount, kind: 'number' },
        { label: REPORT_LABELS.vat, kind: 'number' },
      ],
      rows: codes.map((code) => buildRow(report, code)),
    })),
    footnotes: buildFootnotes(report),
  };
}
