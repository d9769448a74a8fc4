import * as z from 'zod';

import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '@/domain/input-limits';
import type { Translate } from '@/i18n/translator';

import {
  allowBlank,
  createEmailSchema,
  createPhoneSchema,
  createTextSchema,
  createTrnSchema,
} from './field-schemas';

/** The details of a customer or a supplier. A supplier's `address` is always null. */
export interface Contact {
  name: string;
  phone: string | null;
  email: string | null;
  address: string | null;
  trn: string | null;
}

type ContactRecord = Omit<Contact, 'address'> & { id: string };

export type ContactFormValues = Record<keyof Contact, string>;

export function getContactFormValues(contact: Partial<Contact> | null): ContactFormValues {
  return {
    name: contact?.name ?? '',
    phone: contact?.phone ?? '',
    email: contact?.email ?? '',
    address: contact?.address ?? '',
    trn: contact?.trn ?? '',
  };
}

export function createContactSchema(
  t: Translate,
  isAddressRequired = false,
): z.ZodType<Contact, ContactFormValues> {
  const addressSchema = createTextSchema(t, MAX_ADDRESS_LENGTH);
  return z.object({
    name: createTextSchema(t, MAX_NAME_LENGTH),
    phone: allowBlank(createPhoneSchema(t)),
    email: allowBlank(createEmailSchema(t)),
    address: isAddressRequired ? addressSchema : allowBlank(addressSchema),
    trn: allowBlank(createTrnSchema(t)),
  });
}

/** Includes the phone number without separators, so that "0501234567" finds "050 123 4567". */
export function getContactSearchText(contact: ContactRecord): string {
  const { name, phone, email, trn } = contact;
  return [name, phone, phone?.replace(/\D/g, ''), email, trn].join(' ');
}
