import { type ReactNode, useState } from 'react';

import { EditorSheet } from '@/components/form/editor-sheet';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';
import { useRecord } from '@/sync';

import { CustomerFields, useCustomerForm } from './customer-form';

interface CustomerFormSheetProps {
  /** Omit it to create a customer. */
  customerId?: string;
  initialName?: string;
  isAddressRequired?: boolean;
  onSaved(customerId: string): void;
  onClose(): void;
}

/** Creates or edits a customer without leaving the screen. It calls `onClose` after `onSaved`. */
export function CustomerFormSheet({
  customerId,
  initialName,
  isAddressRequired,
  onSaved,
  onClose,
}: CustomerFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { cryptography } = useServices();
  const [id] = useState(() => customerId ?? cryptography.createUuid());
  const [initialCustomer] = useState(useRecord('customers', id));
  const form = useCustomerForm({
    id,
    initialContact: initialCustomer ?? { name: initialName },
    isAddressRequired,
    onSaved() {
      onSaved(id);
      onClose();
    },
  });
  return (
    <EditorSheet
      title={t(initialCustomer ? 'customers.edit' : 'customers.create')}
      form={form}
      onClose={onClose}
    >
      {isAddressRequired && (
        <Notice icon="location" message={t('errors.CUSTOMER_ADDRESS_REQUIRED')} />
      )}
      <CustomerFields form={form} isAddressRequired={isAddressRequired} />
    </EditorSheet>
  );
}
