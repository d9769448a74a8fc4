import { translators } from '@/i18n/translator';
import { buildBusiness } from '@test/sync/factories';

import {
  type BusinessFormValues,
  createBusinessSchema,
  getBusinessFormValues,
  NEW_BUSINESS_VALUES,
} from './business-form';
import { formatExampleNumber, getFixedSequence } from './profile-preview';

const { t } = translators.en;

function buildValues(overrides: Partial<BusinessFormValues> = {}): BusinessFormValues {
  return {
    ...NEW_BUSINESS_VALUES,
    tradeName: 'Noor Studio',
    trn: '187654321400003',
    emirate: 'dubai',
    address: 'Al Quoz 1',
    ...overrides,
  };
}

function parseCommands(overrides: Partial<BusinessFormValues>) {
  return createBusinessSchema(t).parse(buildValues(overrides));
}

function listInvalidFields(overrides: Partial<BusinessFormValues>) {
  const { error } = createBusinessSchema(t).safeParse(buildValues(overrides));
  return error?.issues.map((issue) => issue.path.join('.'));
}

describe('createBusinessSchema', () => {
  it('reports every missing essential at once', () => {
    expect(listInvalidFields(NEW_BUSINESS_VALUES)).toEqual([
      'tradeName',
      'address',
      'trn',
      'emirate',
    ]);
  });

  it.each([
    ['trn', '18765432140000'],
    ['iban', 'AE07 0331 2345 6789 0123 457'],
    ['invoicePrefix', 'IN V'],
    ['invoicePrefix', 'A'.repeat(21)],
    ['invoicePrefix', ''],
    ['firstInvoiceSeq', '0'],
    ['firstInvoiceSeq', '1000000000'],
    ['paymentTermsDays', '366'],
    ['paymentTermsDays', '1.5'],
    ['paymentTermsDays', ''],
  ])('rejects %s="%s"', (fieldName, text) => {
    expect(listInvalidFields({ [fieldName]: text })).toEqual([fieldName]);
  });

  it.each([
    ['trn', '١٨٧-٦٥٤ ٣٢١٤٠٠٠٠٣', '187654321400003'],
    ['iban', 'ae07 0331 2345 6789 0123 456', 'AE070331234567890123456'],
    ['invoicePrefix', ' NS/2027- ', 'NS/2027'],
    ['invoicePrefix', 'فاتورة', 'فاتورة'],
    ['firstInvoiceSeq', '00042', 42],
    ['paymentTermsDays', '٣٠', 30],
    ['legalName', '  ', null],
  ])('normalises %s="%s"', (fieldName, text, expectedValue) => {
    expect(parseCommands({ [fieldName]: text })).toMatchObject([
      { body: { [fieldName]: expectedValue } },
    ]);
  });

  it('ignores the VAT fields of a business that is not registered', () => {
    const commands = parseCommands({
      vatRegistered: false,
      trn: '123',
      emirate: null,
      pricesIncludeVat: true,
    });

    expect(commands).toMatchObject([{ body: { trn: null, pricesIncludeVat: false } }]);
  });

  it('uploads a new logo before the profile that names it', () => {
    const uploadCommand = { operation: 'media.upload', id: 'logo-1' } as const;

    const commands = parseCommands({ logo: { path: '/media/logo-1', uploadCommand } });

    expect(commands).toMatchObject([uploadCommand, { body: { logoPath: '/media/logo-1' } }]);
  });

  it('keeps a saved logo without uploading it again', () => {
    const values = getBusinessFormValues(buildBusiness({ logoPath: '/media/logo-1' }));

    expect(parseCommands(values)).toMatchObject([{ body: { logoPath: '/media/logo-1' } }]);
  });
});

describe('formatExampleNumber', () => {
  it('uses the typed first number before any invoice is issued', () => {
    const fixedSequence = getFixedSequence(buildBusiness({ nextInvoiceSeq: 1 }));

    expect(formatExampleNumber(buildValues({ firstInvoiceSeq: '42' }), fixedSequence, t)).toBe(
      'INV-00042',
    );
  });

  it('continues the sequence after an invoice is issued', () => {
    const fixedSequence = getFixedSequence(buildBusiness({ nextInvoiceSeq: 8 }));

    expect(formatExampleNumber(buildValues({ invoicePrefix: 'NS' }), fixedSequence, t)).toBe(
      'NS-00008',
    );
  });

  it('gives null for an invalid prefix', () => {
    expect(formatExampleNumber(buildValues({ invoicePrefix: '#' }), null, t)).toBeNull();
  });
});
