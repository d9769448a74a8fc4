import type { ReactNode } from 'react';

import type { Customer } from '@/api/schema';
import { ContactFields, type ContactForm } from '@/components/form/contact-fields';
import {
  type Contact,
  createContactSchema,
  getContactFormValues,
} from '@/components/form/contact-schema';
import { useSchemaForm } from '@/components/form/use-schema-form';
import { useLimitedEnqueue } from '@/features/plans';
import { useTranslation } from '@/i18n';
import { type CommandOf, useBusiness, useRecord } from '@/sync';

/** A save replaces every field, so it must carry `archived` as well. */
export function createCustomerSave(
  customer: Contact & Pick<Customer, 'id' | 'archived'>,
): CommandOf<'customer.save'> {
  const { id, name, phone, email, address, trn, archived } = customer;
  return { operation: 'customer.save', id, body: { name, phone, email, address, trn, archived } };
}

interface CustomerFormOptions {
  id: string;
  initialContact: Partial<Contact> | null;
  isAddressRequired?: boolean;
  onSaved?(customerId: string): void;
}

export function useCustomerForm({
  id,
  initialContact,
  isAddressRequired,
  onSaved,
}: CustomerFormOptions): ContactForm {
  const { t } = useTranslation();
  const enqueue = useLimitedEnqueue('customers');
  const archived = useRecord('customers', id)?.archived ?? false;
  return useSchemaForm({
    defaultValues: getContactFormValues(initialContact),
    schema: createContactSchema(t, isAddressRequired),
    async onSubmit(contact) {
      await enqueue(createCustomerSave({ ...contact, id, archived }));
      onSaved?.(id);
    },
  });
}

interface CustomerFieldsProps {
  form: ContactForm;
  isAddressRequired?: boolean;
}

export function CustomerFields({ form, isAddressRequired }: CustomerFieldsProps): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  return (
    <ContactFields
      form={form}
      addressMode={isAddressRequired ? 'required' : 'optional'}
      hasTrn={business?.vatRegistered ?? false}
      trnHint={t('customers.trnHint')}
    />
  );
}
