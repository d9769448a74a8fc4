import * as z from 'zod';

import type { Business, BusinessInput } from '@/api/schema';
import {
  allowBlank,
  createEmailSchema,
  createPhoneSchema,
  createTextSchema,
  createTrnSchema,
  type FieldSchema,
} from '@/components/form/field-schemas';
import { normalizeDigits, removeInvisibleCharacters } from '@/domain/characters';
import { type Emirate, EMIRATES, VAT_CYCLES, type VatCycle } from '@/domain/enums';
import { formatIban, isValidIban, normalizeIban } from '@/domain/iban';
import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PAYMENT_TERMS_DAYS,
  MAX_PREFIX_LENGTH,
  MAX_SEQUENCE_NUMBER,
} from '@/domain/input-limits';
import type { Translate } from '@/i18n/translator';
import type { Command, SavedImage } from '@/sync';

const PREFIX_PATTERN = /^[\p{L}\p{M}\p{Nd}_/-]+$/u;

/** Only a newly picked logo has an `uploadCommand`. */
export type Logo = Pick<SavedImage, 'path'> & Partial<SavedImage>;

export interface BusinessFormValues {
  logo: Logo | null;
  tradeName: string;
  vatRegistered: boolean;
  trn: string;
  emirate: Emirate | null;
  address: string;
  tradeNameArabic: string;
  legalName: string;
  phone: string;
  email: string;
  invoicePrefix: string;
  firstInvoiceSeq: string;
  defaultTemplate: number;
  paymentTermsDays: string;
  defaultNotes: string;
  bankName: string;
  bankAccountName: string;
  iban: string;
  pricesIncludeVat: boolean;
  vatCycle: VatCycle | null;
}

export const NEW_BUSINESS_VALUES: BusinessFormValues = {
  logo: null,
  tradeName: '',
  vatRegistered: true,
  trn: '',
  emirate: null,
  address: '',
  tradeNameArabic: '',
  legalName: '',
  phone: '',
  email: '',
  invoicePrefix: 'INV',
  firstInvoiceSeq: '1',
  defaultTemplate: 1,
  paymentTermsDays: '14',
  defaultNotes: '',
  bankName: '',
  bankAccountName: '',
  iban: '',
  pricesIncludeVat: false,
  vatCycle: null,
};

export function getBusinessFormValues(business: Business): BusinessFormValues {
  return {
    logo: business.logoPath === null ? null : { path: business.logoPath },
    tradeName: business.tradeName,
    vatRegistered: business.vatRegistered,
    trn: business.trn ?? '',
    emirate: business.emirate,
    address: business.address,
    tradeNameArabic: business.tradeNameArabic ?? '',
    legalName: business.legalName ?? '',
    phone: business.phone ?? '',
    email: business.email ?? '',
    invoicePrefix: business.invoicePrefix,
    firstInvoiceSeq: String(business.firstInvoiceSeq),
    defaultTemplate: business.defaultTemplate,
    paymentTermsDays: String(business.paymentTermsDays),
    defaultNotes: business.defaultNotes ?? '',
    bankName: business.bankName ?? '',
    bankAccountName: business.bankAccountName ?? '',
    iban: formatIban(business.iban ?? ''),
    pricesIncludeVat: business.pricesIncludeVat,
    vatCycle: business.vatCycle,
  };
}

function cleanTypedText(text: string): string {
  return removeInvisibleCharacters(normalizeDigits(text)).trim();
}

/** Drops a trailing hyphen, because the number's format adds one. */
export function createPrefixSchema(t: Translate): FieldSchema<string> {
  return z
    .string()
    .transform((text) => cleanTypedText(text).replace(/-+$/, ''))
    .pipe(createTextSchema(t, MAX_PREFIX_LENGTH))
    .pipe(z.string().regex(PREFIX_PATTERN, t('business.errors.invoicePrefix')));
}

function createIntegerSchema(t: Translate, minimum: number, maximum: number): FieldSchema<number> {
  const message = t('business.errors.wholeNumber', { minimum, maximum });
  return z
    .string()
    .transform(cleanTypedText)
    .pipe(z.string().regex(/^\d+$/, message).transform(Number))
    .pipe(z.number(message).min(minimum, message).max(maximum, message));
}

export function createSequenceSchema(t: Translate): FieldSchema<number> {
  return createIntegerSchema(t, 1, MAX_SEQUENCE_NUMBER);
}

export function createPaymentTermsSchema(t: Translate): FieldSchema<number> {
  return createIntegerSchema(t, 0, MAX_PAYMENT_TERMS_DAYS);
}

function createSaveCommands({ logo, ...fields }: BusinessInput & { logo: Logo | null }): Command[] {
  const save: Command = {
    operation: 'business.save',
    body: { ...fields, logoPath: logo?.path ?? null },
  };
  return logo?.uploadCommand ? [logo.uploadCommand, save] : [save];
}

/** Gives the commands that save the profile, in sending order. */
export function createBusinessSchema(t: Translate): z.ZodType<Command[], BusinessFormValues> {
  const optionalName = allowBlank(createTextSchema(t, MAX_NAME_LENGTH));
  const commonFields = z.object({
    logo: z.custom<Logo | null>(),
    tradeName: createTextSchema(t, MAX_NAME_LENGTH),
    address: createTextSchema(t, MAX_ADDRESS_LENGTH),
    tradeNameArabic: optionalName,
    legalName: optionalName,
    phone: allowBlank(createPhoneSchema(t)),
    email: allowBlank(createEmailSchema(t)),
    invoicePrefix: createPrefixSchema(t),
    firstInvoiceSeq: createSequenceSchema(t),
    defaultTemplate: z.number(),
    paymentTermsDays: createPaymentTermsSchema(t),
    defaultNotes: allowBlank(createTextSchema(t, MAX_NOTES_LENGTH)),
    bankName: optionalName,
    bankAccountName: optionalName,
    iban: allowBlank(
      z.string().refine(isValidIban, t('business.errors.iban')).transform(normalizeIban),
    ),
    vatCycle: z.enum(VAT_CYCLES).nullable(),
  });
  return z
    .discriminatedUnion('vatRegistered', [
      commonFields.extend({
        vatRegistered: z.literal(true),
        trn: createTrnSchema(t),
        emirate: z.enum(EMIRATES, t('business.errors.emirate')),
        pricesIncludeVat: z.boolean(),
      }),
      // The VAT fields are hidden, so what they still hold must neither block nor be saved.
      commonFields.extend({
        vatRegistered: z.literal(false),
        trn: z.string().transform(() => null),
        emirate: z.enum(EMIRATES).nullable(),
        pricesIncludeVat: z.boolean().transform(() => false),
      }),
    ])
    .transform(createSaveCommands);
}
