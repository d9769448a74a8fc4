import { type ReactNode, useState } from 'react';

import type { Customer } from '@/api/schema';
import { ActionSheet } from '@/components/layout/action-sheet';
import { ConfirmSheet } from '@/components/layout/confirm-sheet';
import { navigateBack } from '@/components/layout/header';
import { IconButton } from '@/components/ui/icon-button';
import { useSingleSubmit } from '@/components/ui/use-single-submit';
import { useTranslation } from '@/i18n';
import { useOutbox } from '@/sync';

import { createCustomerSave } from './customer-form';

interface CustomerMenuProps {
  customer: Customer;
  hasIssuedInvoices: boolean;
  onEdit(): void;
}

export function CustomerMenu({
  customer,
  hasIssuedInvoices,
  onEdit,
}: CustomerMenuProps): ReactNode {
  const { t } = useTranslation();
  const { enqueue } = useOutbox();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const { submit: toggleArchived } = useSingleSubmit(() =>
    enqueue(createCustomerSave({ ...customer, archived: !customer.archived })),
  );

  async function deleteCustomer(): Promise<void> {
    // Leaving first avoids showing the not-found screen for the deleted customer.
    navigateBack();
    await enqueue({ operation: 'customer.delete', id: customer.id });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={customer.name}
          onClose={() => setOpenSheet(null)}
          actions={[
            { icon: 'create-outline', label: t('customers.edit'), onPress: onEdit },
            customer.archived && {
              icon: 'arrow-undo-outline',
              label: t('customers.archive.restore'),
              onPress: toggleArchived,
            },
            hasIssuedInvoices &&
              !customer.archived && {
                icon: 'archive-outline',
                label: t('customers.archive.label'),
                description: t('customers.archive.description'),
                onPress: toggleArchived,
              },
            !hasIssuedInvoices && {
              icon: 'trash-outline',
              label: t('customers.delete.label'),
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={t('customers.delete.title')}
          message={t('customers.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteCustomer}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
