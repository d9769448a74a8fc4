import { type SchemaForm, useSchemaForm } from '@/components/form/use-schema-form';
import { useTranslation } from '@/i18n';
import { type Command, useOutbox } from '@/sync';

import { type BusinessFormValues, createBusinessSchema } from './business-form';

export type BusinessForm = SchemaForm<BusinessFormValues, Command[]>;

export function useBusinessForm(defaultValues: BusinessFormValues): BusinessForm {
  const { t } = useTranslation();
  const { enqueue } = useOutbox();
  return useSchemaForm({
    defaultValues,
    schema: createBusinessSchema(t),
    onSubmit: (commands) => enqueue(...commands),
  });
}
