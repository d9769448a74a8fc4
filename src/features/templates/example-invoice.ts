import type { Business, SellerSnapshot } from '@/api/schema';
import type { InvoiceDocument } from '@/documents';
import { addDays } from '@/domain/dates';
import { calculateInvoiceTotals, calculateLineTotals } from '@/domain/line-totals';
import { formatDocumentNumber } from '@/domain/numbering';
import type { Translate } from '@/i18n/translator';

/** The part of a business that an invoice prints. */
export type ExampleProfile = SellerSnapshot &
  Pick<
    Business,
    | 'vatRegistered'
    | 'pricesIncludeVat'
    | 'invoicePrefix'
    | 'nextInvoiceSeq'
    | 'paymentTermsDays'
    | 'defaultNotes'
  >;

interface ExampleOptions {
  profile: ExampleProfile;
  templateId: number;
  today: string;
  t: Translate;
}

const EXAMPLE_LINES = [
  { descriptionKey: 'business.example.firstLine', quantity: '1', unitPriceFils: 75_000 },
  { descriptionKey: 'business.example.secondLine', quantity: '2', unitPriceFils: 12_500 },
] as const;

/** The next invoice of `profile`, with an example customer and example lines. */
export function buildExampleInvoice({
  profile,
  templateId,
  today,
  t,
}: ExampleOptions): InvoiceDocument {
  const mode = { pricesIncludeVat: profile.pricesIncludeVat, vatRegistered: profile.vatRegistered };
  const lines = EXAMPLE_LINES.map(({ descriptionKey, ...price }) => {
    const line = { ...price, discountFils: 0, vatCategory: 'standard' as const };
    const { netFils, vatFils } = calculateLineTotals(line, mode);
    return { ...line, description: t(descriptionKey), lineNetFils: netFils, lineVatFils: vatFils };
  });
  return {
    seller: profile,
    customer: {
      name: t('business.example.customerName'),
      address: t('business.example.customerAddress'),
      trn: null,
      email: null,
      phone: null,
    },
    invoice: {
      ...mode,
      ...calculateInvoiceTotals(lines, mode),
      number: formatDocumentNumber(profile.invoicePrefix, profile.nextInvoiceSeq),
      format: 'full',
      issueDate: today,
      supplyDate: today,
      dueDate: addDays(today, profile.paymentTermsDays),
      templateId,
      notes: profile.defaultNotes,
      lines,
    },
  };
}
