import type { ReactNode } from 'react';

import { EditorScreen } from '@/components/form/editor-screen';
import { DeleteButton } from '@/components/layout/delete-button';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { Card } from '@/components/ui/card';
import { RejectedNotice, useEditedRecord } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useOutbox } from '@/sync';

import { SupplierFields, useSupplierForm } from './supplier-form';

export function SupplierEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { enqueue } = useOutbox();
  const { id, initialRecord, record, isMissing } = useEditedRecord('suppliers');
  const form = useSupplierForm({ id, initialContact: initialRecord });
  if (isMissing) return <NotFoundScreen />;
  return (
    <EditorScreen
      title={t(initialRecord ? 'suppliers.edit' : 'suppliers.create')}
      form={form}
      renderActions={(closeEditor) =>
        initialRecord && (
          <DeleteButton
            label={t('suppliers.delete.label')}
            title={t('suppliers.delete.title')}
            message={t('suppliers.delete.message')}
            onDelete={() => enqueue({ operation: 'supplier.delete', id }).then(closeEditor)}
          />
        )
      }
    >
      <RejectedNotice command={record?.sync?.rejectedCommand} />
      <Card className="gap-4 p-4">
        <SupplierFields form={form} />
      </Card>
    </EditorScreen>
  );
}
