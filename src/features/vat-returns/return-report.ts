import type { BoxCode, BoxColumn, Business, VatReturnReport } from '@/api/schema';
import {
  formatDocumentDate,
  type Label,
  LABELS,
  type Report,
  type TableCell,
  type TableRow,
} from '@/documents';
import { getToday } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { type MessageKey, translators } from '@/i18n/translator';

import { BOX_LAYOUTS, FORM_SECTIONS, getFigure } from './form-layout';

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

function translateToBoth(key: MessageKey): Label {
  return { en: translators.en.t(key), ar: translators.ar.t(key) };
}

function buildRow({ boxes }: VatReturnReport, code: BoxCode): TableRow {
  const { label, columns, isTotal } = BOX_LAYOUTS[code];
  const buildCell = (column: BoxColumn): TableCell =>
    columns.includes(column) ? { fils: getFigure(boxes, code, column) } : '–';
  return { cells: [code, label, buildCell('amount'), buildCell('vat')], isTotal };
}

function buildFootnotes({ filedAt, lateEntries }: VatReturnReport): Label[] {
  const footnotes = [REPORT_LABELS.unfiled, translateToBoth('vatReturn.notRecordedNote')];
  if (filedAt !== null) {
    const date = formatDocumentDate(getToday(new Date(filedAt)));
    footnotes[0] = { en: `Marked as filed on ${date}.`, ar: 'سُجّل تقديم هذا الإقرار.' };
  }
  if (lateEntries.documentCount > 0) {
    const amount = formatMoney(lateEntries.outputVatFils - lateEntries.inputVatFils);
    footnotes.push({
      en: `Box 14 includes ${amount} from documents dated in earlier periods.`,
      ar: 'تشمل الخانة 14 ضريبة مستندات تاريخها في فترات سابقة.',
    });
  }
  if (lateEntries.needsDisclosure) footnotes.push(translateToBoth('vatReturn.late.disclosure'));
  return footnotes;
}

export function buildReturnReport(report: VatReturnReport, business: Business): Report {
  const { netPayableFils } = report;
  const figureKey = netPayableFils < 0 ? 'vatReturn.toReclaim' : 'vatReturn.toPay';
  return {
    seller: business,
    title: REPORT_LABELS.title,
    period: report,
    figures: [{ label: translateToBoth(figureKey), fils: Math.abs(netPayableFils) }],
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
