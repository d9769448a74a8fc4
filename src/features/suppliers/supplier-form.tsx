import type { ReactNode } from 'react';

import { ContactFields, type ContactForm } from '@/components/form/contact-fields';
import {
  type Contact,
  createContactSchema,
  getContactFormValues,
} from '@/components/form/contact-schema';
import { useSchemaForm } from '@/components/form/use-schema-form';
import { useTranslation } from '@/i18n';
import { useBusiness, useOutbox } from '@/sync';

interface SupplierFormOptions {
  id: string;
  initialContact: Partial<Contact> | null;
  onSaved?(supplierId: string): void;
}

export function useSupplierForm({ id, initialContact, onSaved }: SupplierFormOptions): ContactForm {
  const { t } = useTranslation();
  const { enqueue } = useOutbox();
  return useSchemaForm({
    defaultValues: getContactFormValues(initialContact),
    schema: createContactSchema(t),
    async onSubmit({ name, phone, email, trn }) {
      await enqueue({ operation: 'supplier.save', id, body: { name, phone, email, trn } });
      onSaved?.(id);
    },
  });
}

export function SupplierFields({ form }: { form: ContactForm }): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  return (
    <ContactFields
      form={form}
      addressMode="hidden"
      hasTrn={business?.vatRegistered ?? false}
      trnHint={t('suppliers.trnHint')}
    />
  );
}
