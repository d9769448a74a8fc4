import { type ReactNode, useState } from 'react';

import { ContactRow } from '@/components/data/contact-row';
import { ListRow } from '@/components/data/list-row';
import { getContactSearchText } from '@/components/form/contact-schema';
import { EditorSheet } from '@/components/form/editor-sheet';
import { SearchSheet } from '@/components/layout/search-sheet';
import { Tile } from '@/components/ui/tile';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';

import { SupplierFields, useSupplierForm } from './supplier-form';
import { useSortedSuppliers } from './use-sorted-suppliers';

interface SupplierPickerSheetProps {
  /** Offers "No supplier", which selects null. */
  canClear: boolean;
  onSelect(supplierId: string | null): void;
  onClose(): void;
}

/** Picks a supplier or creates one. It calls `onClose` after `onSelect`. */
export function SupplierPickerSheet({
  canClear,
  onSelect,
  onClose,
}: SupplierPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const suppliers = useSortedSuppliers();
  const [isCreating, setIsCreating] = useState(false);

  function selectSupplier(supplierId: string | null): void {
    onSelect(supplierId);
    onClose();
  }

  return (
    <SearchSheet
      title={t('suppliers.pick')}
      placeholder={t('suppliers.searchPlaceholder')}
      emptyMessage={t('suppliers.pickEmpty')}
      rows={suppliers}
      getSearchText={getContactSearchText}
      onClose={onClose}
      renderRow={(supplier) => (
        <ContactRow contact={supplier} onPress={() => selectSupplier(supplier.id)} />
      )}
      renderActions={(name) => (
        <>
          <ListRow
            leading={<Tile icon="add" tone="info" />}
            title={name === '' ? t('suppliers.create') : t('suppliers.createNamed', { name })}
            titleColor="link"
            onPress={() => setIsCreating(true)}
          />
          {canClear && name === '' && (
            <ListRow
              leading={<Tile icon="remove" tone="neutral" />}
              title={t('suppliers.none')}
              onPress={() => selectSupplier(null)}
            />
          )}
          {isCreating && (
            <NewSupplierSheet
              initialName={name}
              onSaved={selectSupplier}
              onClose={() => setIsCreating(false)}
            />
          )}
        </>
      )}
    />
  );
}

interface NewSupplierSheetProps {
  initialName: string;
  onSaved(supplierId: string): void;
  onClose(): void;
}

function NewSupplierSheet({ initialName, onSaved, onClose }: NewSupplierSheetProps): ReactNode {
  const { t } = useTranslation();
  const { cryptography } = useServices();
  const [id] = useState(() => cryptography.createUuid());
  const form = useSupplierForm({ id, initialContact: { name: initialName }, onSaved });
  return (
    <EditorSheet title={t('suppliers.create')} form={form} onClose={onClose}>
      <SupplierFields form={form} />
    </EditorSheet>
  );
}
