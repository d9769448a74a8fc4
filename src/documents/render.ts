import type { DocumentAssets } from './assets';
import { buildCreditNoteModel, type CreditNoteDocument } from './models/credit-note-model';
import { buildInvoiceModel, type InvoiceDocument } from './models/invoice-model';
import { buildReceiptModel, type ReceiptDocument } from './models/receipt-model';
import { buildReportModel, type Report } from './models/report-model';
import { renderDocument } from './render-pages';
import { getTemplate } from './templates/catalog';
import { classicTemplate } from './templates/classic';

export function renderInvoiceHtml(input: InvoiceDocument, assets: DocumentAssets): string {
  return renderDocument(buildInvoiceModel(input), getTemplate(input.invoice.templateId), assets);
}

export function renderReceiptHtml(input: ReceiptDocument, assets: DocumentAssets): string {
  return renderDocument(buildReceiptModel(input), getTemplate(input.invoice.templateId), assets);
}

export function renderCreditNoteHtml(input: CreditNoteDocument, assets: DocumentAssets): string {
  return renderDocument(buildCreditNoteModel(input), getTemplate(input.invoice.templateId), assets);
}

export function renderReportHtml(report: Report, assets: DocumentAssets): string {
  return renderDocument(buildReportModel(report), classicTemplate, assets);
}
