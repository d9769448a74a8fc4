import { type ReactNode, useMemo, useState } from 'react';

import { ContactRow } from '@/components/data/contact-row';
import { ListRow } from '@/components/data/list-row';
import { getContactSearchText } from '@/components/form/contact-schema';
import { SearchSheet } from '@/components/layout/search-sheet';
import { Tile } from '@/components/ui/tile';
import { sortByName } from '@/domain/sorting';
import { useTranslation } from '@/i18n';
import { useRecords } from '@/sync';

import { CustomerFormSheet } from './customer-form-sheet';

interface CustomerPickerSheetProps {
  /** Applies to a customer created in the sheet. */
  isAddressRequired?: boolean;
  onSelect(customerId: string): void;
  onClose(): void;
}

/** Picks an active customer or creates one. It calls `onClose` after `onSelect`. */
export function CustomerPickerSheet({
  isAddressRequired,
  onSelect,
  onClose,
}: CustomerPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const customers = useRecords('customers');
  const rows = useMemo(
    () => sortByName(customers.filter((customer) => !customer.archived)),
    [customers],
  );
  const [isCreating, setIsCreating] = useState(false);

  function selectCustomer(customerId: string): void {
    onSelect(customerId);
    onClose();
  }

  return (
    <SearchSheet
      title={t('customers.pick')}
      placeholder={t('customers.searchPlaceholder')}
      emptyMessage={t('customers.pickEmpty')}
      rows={rows}
      getSearchText={getContactSearchText}
      onClose={onClose}
      renderRow={(customer) => (
        <ContactRow contact={customer} onPress={() => selectCustomer(customer.id)} />
      )}
      renderActions={(name) => (
        <>
          <ListRow
            leading={<Tile icon="person-add-outline" tone="info" />}
            title={name === '' ? t('customers.create') : t('customers.createNamed', { name })}
            titleColor="link"
            onPress={() => setIsCreating(true)}
          />
          {isCreating && (
            <CustomerFormSheet
              initialName={name}
              isAddressRequired={isAddressRequired}
              onSaved={selectCustomer}
              onClose={() => setIsCreating(false)}
            />
          )}
        </>
      )}
    />
  );
}
