import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { Card, Divider } from '@/components/ui/card';
import { EMIRATES } from '@/domain/enums';
import { useTranslation } from '@/i18n';

import { LogoPicker } from './logo-picker';
import type { BusinessForm } from './use-business-form';

/** What a lawful invoice needs, and the logo. */
export function EssentialFields({ form }: { form: BusinessForm }): ReactNode {
  const { t } = useTranslation();
  const tradeName = useStore(form.store, (state) => state.values.tradeName);
  const vatRegistered = useStore(form.store, (state) => state.values.vatRegistered);
  const emirateOptions = EMIRATES.map((value) => ({ value, label: t(`common.emirate.${value}`) }));
  return (
    <Card className="gap-4 p-4">
      <form.AppField name="logo">
        {(field) => (
          <LogoPicker
            value={field.state.value}
            tradeName={tradeName}
            onChange={field.handleChange}
          />
        )}
      </form.AppField>
      <form.AppField name="tradeName">
        {(field) => (
          <field.TextField
            label={t('business.tradeName')}
            placeholder={t('business.tradeNamePlaceholder')}
            autoCapitalize="words"
            textContentType="organizationName"
          />
        )}
      </form.AppField>
      <Divider />
      <form.AppField name="vatRegistered">
        {(field) => (
          <field.SwitchField
            label={t('business.vatRegistered')}
            description={t(
              vatRegistered ? 'business.vatRegisteredOn' : 'business.vatRegisteredOff',
            )}
          />
        )}
      </form.AppField>
      {vatRegistered && <form.AppField name="trn">{(field) => <field.TrnField />}</form.AppField>}
      <Divider />
      <form.AppField name="emirate">
        {(field) => (
          <field.SelectField
            label={t('business.emirate')}
            isOptional={!vatRegistered}
            options={emirateOptions}
          />
        )}
      </form.AppField>
      <form.AppField name="address">
        {(field) => (
          <field.TextField
            multiline
            label={t('fields.address')}
            placeholder={t('business.addressPlaceholder')}
            autoComplete="street-address"
          />
        )}
      </form.AppField>
    </Card>
  );
}
