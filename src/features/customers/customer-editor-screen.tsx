import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EditorScreen } from '@/components/form/editor-screen';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { Card } from '@/components/ui/card';
import { UsageNotice } from '@/features/plans';
import { RejectedNotice, useEditedRecord } from '@/features/sync-status';
import { useTranslation } from '@/i18n';

import { CustomerFields, useCustomerForm } from './customer-form';

export function CustomerEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, initialRecord, record, isMissing } = useEditedRecord('customers');
  const form = useCustomerForm({ id, initialContact: initialRecord });
  if (isMissing) return <NotFoundScreen />;
  return (
    <EditorScreen
      title={t(initialRecord ? 'customers.edit' : 'customers.create')}
      form={form}
      onSaved={initialRecord ? undefined : () => router.replace(`/customers/${id}`)}
    >
      {!initialRecord && <UsageNotice kind="customers" />}
      <RejectedNotice command={record?.sync?.rejectedCommand} />
      <Card className="gap-4 p-4">
        <CustomerFields form={form} />
      </Card>
    </EditorScreen>
  );
}
