import { useStore } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PickerButton } from '@/components/form/picker-button';
import { Sheet } from '@/components/layout/sheet';
import { Text } from '@/components/ui/text';
import { type ExampleProfile, TemplateGallery, useTemplateName } from '@/features/templates';
import { useTranslation } from '@/i18n';
import { useBusiness } from '@/sync';

import { FormSection } from './form-section';
import { buildPreviewProfile, formatExampleNumber, getFixedSequence } from './profile-preview';
import type { BusinessForm } from './use-business-form';

export function InvoiceSection({ form }: { form: BusinessForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection
      form={form}
      fieldNames={['invoicePrefix', 'firstInvoiceSeq', 'paymentTermsDays', 'defaultNotes']}
      icon="document-text-outline"
      title={t('business.invoicing.title')}
      subtitle={t('business.invoicing.subtitle')}
    >
      <NumberingFields form={form} />
      <TemplateField form={form} />
      <form.AppField name="paymentTermsDays">
        {(field) => (
          <field.NumberField
            label={t('business.paymentTermsDays')}
            hint={t('business.paymentTermsHint')}
            inputMode="numeric"
          />
        )}
      </form.AppField>
      <form.AppField name="defaultNotes">
        {(field) => (
          <field.TextField
            isOptional
            multiline
            label={t('business.defaultNotes')}
            placeholder={t('business.defaultNotesPlaceholder')}
          />
        )}
      </form.AppField>
    </FormSection>
  );
}

function NumberingFields({ form }: { form: BusinessForm }): ReactNode {
  const { t } = useTranslation();
  const fixedSequence = getFixedSequence(useBusiness());
  const isFirstEditable = fixedSequence === null;
  const exampleNumber = useStore(form.store, ({ values }) =>
    formatExampleNumber(values, fixedSequence, t),
  );
  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        <form.AppField name="invoicePrefix">
          {(field) => (
            <field.TextField
              isLeftToRight
              label={t('business.invoicePrefix')}
              autoCapitalize="characters"
              autoCorrect={false}
              className="flex-1"
            />
          )}
        </form.AppField>
        {isFirstEditable && (
          <form.AppField name="firstInvoiceSeq">
            {(field) => (
              <field.NumberField
                label={t('business.firstInvoiceSeq')}
                inputMode="numeric"
                className="flex-1"
              />
            )}
          </form.AppField>
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-control bg-tint px-3 py-2.5">
        <Text variant="secondary" color="muted">
          {t(isFirstEditable ? 'business.firstNumberExample' : 'business.nextNumberExample')}
        </Text>
        <Text weight="semibold" color="primary" className="shrink">
          {exampleNumber ?? '—'}
        </Text>
      </View>
      {isFirstEditable && (
        <Text variant="secondary" color="muted">
          {t('business.firstInvoiceSeqHint')}
        </Text>
      )}
    </View>
  );
}

function TemplateField({ form }: { form: BusinessForm }): ReactNode {
  const { t } = useTranslation();
  const getTemplateName = useTemplateName();
  const fixedSequence = getFixedSequence(useBusiness());
  const [previewProfile, setPreviewProfile] = useState<ExampleProfile | null>(null);
  const label = t('business.defaultTemplate');
  return (
    <form.AppField name="defaultTemplate">
      {(field) => (
        <field.Field label={label}>
          <PickerButton
            label={label}
            valueText={getTemplateName(field.state.value)}
            onPress={() =>
              setPreviewProfile(buildPreviewProfile(form.state.values, fixedSequence, t))
            }
          />
          {previewProfile && (
            <Sheet title={label} onClose={() => setPreviewProfile(null)}>
              <TemplateGallery
                profile={previewProfile}
                value={field.state.value}
                onSelect={(templateId) => {
                  field.handleChange(templateId);
                  setPreviewProfile(null);
                }}
              />
            </Sheet>
          )}
        </field.Field>
      )}
    </form.AppField>
  );
}
