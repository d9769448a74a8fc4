import { translators } from '@/i18n/translator';
import { buildBusiness, buildDraft, buildIssuedInvoice } from '@test/sync/factories';

import { composeReminder } from './reminder';

const INPUT = {
  business: buildBusiness({ tradeNameArabic: 'استوديو نور' }),
  customerName: 'Palm Court Clinic',
  invoices: [
    buildIssuedInvoice({ paidFils: 10000 }),
    buildIssuedInvoice({ number: 'INV-00002', paidFils: 21000 }),
    buildDraft(),
  ],
};

describe('composeReminder', () => {
  it('lists only what is still owed', () => {
    expect(composeReminder(INPUT, translators.en).text.split('\n\n')).toEqual([
      'Hello Palm Court Clinic,',
      'We hope you are well. This is a friendly reminder that AED 110.00 is outstanding:',
      '• INV-00001: AED 110.00, due 19 Jan 2026',
      'If you have already paid, please ignore this message. Thank you!',
      'Noor Studio',
    ]);
  });

  it('signs an Arabic reminder with the Arabic name', () => {
    expect(composeReminder(INPUT, translators.ar).text).toMatch(/استوديو نور$/);
  });

  it('sums the invoices after the tenth in one line', () => {
    const invoices = Array.from({ length: 12 }, () => buildIssuedInvoice());

    const { text } = composeReminder({ ...INPUT, invoices }, translators.en);

    expect(text).toContain('• 2 more invoices: AED 420.00');
  });
});
