import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { VAT_CYCLES } from '@/domain/enums';
import { useTranslation } from '@/i18n';

import { FormSection } from './form-section';
import { InvoiceSection } from './invoice-section';
import type { BusinessForm } from './use-business-form';

interface SectionProps {
  form: BusinessForm;
}

/** The fields that are optional or have a default. */
export function OptionalSections({ form }: SectionProps): ReactNode {
  const vatRegistered = useStore(form.store, (state) => state.values.vatRegistered);
  return (
    <>
      <ContactSection form={form} />
      <InvoiceSection form={form} />
      <BankSection form={form} />
      {vatRegistered && <VatSection form={form} />}
    </>
  );
}

function ContactSection({ form }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection
      form={form}
      fieldNames={['tradeNameArabic', 'legalName', 'phone', 'email']}
      icon="call-outline"
      title={t('business.contact.title')}
      subtitle={t('business.contact.subtitle')}
    >
      <form.AppField name="tradeNameArabic">
        {(field) => <field.TextField isOptional label={t('business.tradeNameArabic')} />}
      </form.AppField>
      <form.AppField name="legalName">
        {(field) => (
          <field.TextField
            isOptional
            label={t('business.legalName')}
            hint={t('business.legalNameHint')}
            autoCapitalize="words"
          />
        )}
      </form.AppField>
      <form.AppField name="phone">{(field) => <field.PhoneField isOptional />}</form.AppField>
      <form.AppField name="email">{(field) => <field.EmailField isOptional />}</form.AppField>
    </FormSection>
  );
}

function BankSection({ form }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection
      form={form}
      fieldNames={['bankName', 'bankAccountName', 'iban']}
      icon="card-outline"
      title={t('business.bank.title')}
      subtitle={t('business.bank.subtitle')}
    >
      <form.AppField name="bankName">
        {(field) => (
          <field.TextField isOptional label={t('business.bankName')} autoCapitalize="words" />
        )}
      </form.AppField>
      <form.AppField name="bankAccountName">
        {(field) => (
          <field.TextField
            isOptional
            label={t('business.bankAccountName')}
            autoCapitalize="words"
          />
        )}
      </form.AppField>
      <form.AppField name="iban">
        {(field) => (
          <field.TextField
            isOptional
            isLeftToRight
            label={t('business.iban')}
            hint={t('business.ibanHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </form.AppField>
    </FormSection>
  );
}

function VatSection({ form }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const cycleOptions = VAT_CYCLES.map((value) => ({ value, label: t(`common.vatCycle.${value}`) }));
  return (
    <FormSection
      form={form}
      fieldNames={['pricesIncludeVat', 'vatCycle']}
      icon="calculator-outline"
      title={t('business.vat.title')}
      subtitle={t('business.vat.subtitle')}
    >
      <form.AppField name="pricesIncludeVat">
        {(field) => (
          <field.SwitchField
            label={t('business.pricesIncludeVat')}
            description={t('business.pricesIncludeVatHint')}
          />
        )}
      </form.AppField>
      <form.AppField name="vatCycle">
        {(field) => (
          <field.SelectField
            isOptional
            label={t('business.vatCycle')}
            hint={t('business.vatCycleHint')}
            options={cycleOptions}
          />
        )}
      </form.AppField>
    </FormSection>
  );
}
