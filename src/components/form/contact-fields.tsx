import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';

import type { Contact, ContactFormValues } from './contact-schema';
import type { SchemaForm } from './use-schema-form';

export type ContactForm = SchemaForm<ContactFormValues, Contact>;

interface ContactFieldsProps {
  form: ContactForm;
  addressMode: 'hidden' | 'optional' | 'required';
  /** False for a business that is not VAT-registered. */
  hasTrn: boolean;
  trnHint?: string;
}

/** The fields of a customer or a supplier. */
export function ContactFields({
  form,
  addressMode,
  hasTrn,
  trnHint,
}: ContactFieldsProps): ReactNode {
  const { t } = useTranslation();
  const addressField = (
    <form.AppField name="address">
      {(field) => (
        <field.TextField
          multiline
          label={t('fields.address')}
          isOptional={addressMode === 'optional'}
        />
      )}
    </form.AppField>
  );
  // Autofill is off, because it would offer the owner's own phone number and email address.
  return (
    <>
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('fields.name')}
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus={field.state.value === ''}
          />
        )}
      </form.AppField>
      {addressMode === 'required' && addressField}
      <form.AppField name="phone">
        {(field) => <field.PhoneField isOptional autoComplete="off" />}
      </form.AppField>
      <form.AppField name="email">
        {(field) => <field.EmailField isOptional autoComplete="off" />}
      </form.AppField>
      {addressMode === 'optional' && addressField}
      {hasTrn && (
        <form.AppField name="trn">
          {(field) => <field.TrnField isOptional hint={trnHint} />}
        </form.AppField>
      )}
    </>
  );
}
