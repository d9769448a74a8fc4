import type { ReactNode } from 'react';

import { CustomerFormSheet, CustomerPickerSheet } from '@/features/customers';

import { useEditor } from '../editor-context';

export type CustomerSheetType = 'picker' | 'address';

interface CustomerSheetProps {
  type: CustomerSheetType;
  onClose(): void;
}

/** Picks the draft's customer, or asks for the address that its customer lacks. */
export function CustomerSheet({ type, onClose }: CustomerSheetProps): ReactNode {
  const { store, business } = useEditor();
  const draft = store.getDraft();
  const selectCustomer = (customerId: string) => store.updateDraft({ customerId });
  if (type === 'picker') {
    return (
      <CustomerPickerSheet
        isAddressRequired={business.vatRegistered && draft.chosenFormat === 'full'}
        onSelect={selectCustomer}
        onClose={onClose}
      />
    );
  }
  return (
    <CustomerFormSheet
      isAddressRequired
      customerId={draft.customerId ?? undefined}
      onSaved={selectCustomer}
      onClose={onClose}
    />
  );
}
