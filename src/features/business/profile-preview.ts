import type { Business } from '@/api/schema';
import { formatDocumentNumber } from '@/domain/numbering';
import type { ExampleProfile } from '@/features/templates';
import type { Translate } from '@/i18n/translator';

import {
  type BusinessFormValues,
  createPaymentTermsSchema,
  createPrefixSchema,
  createSequenceSchema,
  NEW_BUSINESS_VALUES,
} from './business-form';

/** The sequence number that issued invoices have reached, or null while the first is editable. */
export function getFixedSequence(business: Business | null): number | null {
  const hasIssued = business !== null && business.nextInvoiceSeq > business.firstInvoiceSeq;
  return hasIssued ? business.nextInvoiceSeq : null;
}

/** The number of the next invoice, or null while the typed prefix or first number is invalid. */
export function formatExampleNumber(
  values: BusinessFormValues,
  fixedSequence: number | null,
  t: Translate,
): string | null {
  const prefix = createPrefixSchema(t).safeParse(values.invoicePrefix).data;
  const sequence = fixedSequence ?? createSequenceSchema(t).safeParse(values.firstInvoiceSeq).data;
  return prefix && sequence ? formatDocumentNumber(prefix, sequence) : null;
}

/** What the design previews print while the form may still be incomplete. */
export function buildPreviewProfile(
  values: BusinessFormValues,
  fixedSequence: number | null,
  t: Translate,
): ExampleProfile {
  return {
    tradeName: values.tradeName.trim() || t('business.tradeName'),
    tradeNameArabic: values.tradeNameArabic.trim() || null,
    legalName: values.legalName.trim() || null,
    address: values.address,
    emirate: values.emirate,
    phone: values.phone.trim() || null,
    email: values.email.trim() || null,
    trn: values.trn.trim() || null,
    logoPath: values.logo?.path ?? null,
    bankName: values.bankName.trim() || null,
    bankAccountName: values.bankAccountName.trim() || null,
    iban: values.iban.trim() || null,
    defaultNotes: values.defaultNotes.trim() || null,
    vatRegistered: values.vatRegistered,
    pricesIncludeVat: values.pricesIncludeVat,
    invoicePrefix:
      createPrefixSchema(t).safeParse(values.invoicePrefix).data ??
      NEW_BUSINESS_VALUES.invoicePrefix,
    nextInvoiceSeq:
      fixedSequence ?? createSequenceSchema(t).safeParse(values.firstInvoiceSeq).data ?? 1,
    paymentTermsDays: createPaymentTermsSchema(t).safeParse(values.paymentTermsDays).data ?? 0,
  };
}
