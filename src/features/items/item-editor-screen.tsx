import type { ReactNode } from 'react';

import { EditorScreen } from '@/components/form/editor-screen';
import { useSchemaForm } from '@/components/form/use-schema-form';
import { DeleteButton } from '@/components/layout/delete-button';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { Card } from '@/components/ui/card';
import { VAT_CATEGORIES } from '@/domain/enums';
import { RejectedNotice, useEditedRecord } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useBusiness, useOutbox } from '@/sync';

import { createItemSchema, getItemFormValues } from './item-form';

export function ItemEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { enqueue } = useOutbox();
  const business = useBusiness();
  const { id, initialRecord, record, isMissing } = useEditedRecord('items');
  const form = useSchemaForm({
    defaultValues: getItemFormValues(initialRecord, business?.pricesIncludeVat ?? false),
    schema: createItemSchema(t),
    onSubmit: (body) => enqueue({ operation: 'item.save', id, body }),
  });
  if (isMissing) return <NotFoundScreen />;

  const vatOptions = VAT_CATEGORIES.map((value) => ({
    value,
    label: t(`common.vatCategory.${value}`),
  }));
  return (
    <EditorScreen
      title={t(initialRecord ? 'items.edit' : 'items.create')}
      form={form}
      renderActions={(closeEditor) =>
        initialRecord && (
          <DeleteButton
            label={t('items.delete.label')}
            title={t('items.delete.title')}
            message={t('items.delete.message')}
            onDelete={() => enqueue({ operation: 'item.delete', id }).then(closeEditor)}
          />
        )
      }
    >
      <RejectedNotice command={record?.sync?.rejectedCommand} />
      <Card className="gap-4 p-4">
        <form.AppField name="name">
          {(field) => (
            <field.TextField
              label={t('fields.name')}
              placeholder={t('items.namePlaceholder')}
              autoFocus={!initialRecord}
            />
          )}
        </form.AppField>
        <form.AppField name="unitPrice">
          {(field) => <field.AmountField label={t('fields.unitPrice')} />}
        </form.AppField>
        <form.AppField name="description">
          {(field) => <field.TextField isOptional multiline label={t('fields.description')} />}
        </form.AppField>
      </Card>
      {business?.vatRegistered && (
        <Card className="gap-4 p-4">
          <form.AppField name="vatCategory">
            {(field) => (
              <field.SegmentedField label={t('fields.vatCategory')} options={vatOptions} />
            )}
          </form.AppField>
          <form.AppField name="pricesIncludeVat">
            {(field) => (
              <field.SwitchField
                label={t('items.priceIncludesVat')}
                description={t('items.priceIncludesVatHint')}
              />
            )}
          </form.AppField>
        </Card>
      )}
    </EditorScreen>
  );
}
