import { type ReactNode, useState } from 'react';

import type { Expense } from '@/api/schema';
import { Field } from '@/components/form/field';
import { useFieldContext } from '@/components/form/form-context';
import { PickerButton } from '@/components/form/picker-button';
import { SupplierPickerSheet } from '@/features/suppliers';
import { useTranslation } from '@/i18n';
import { useRecord } from '@/sync';

export function SupplierField({ expense }: { expense: Expense | null }): ReactNode {
  const { t } = useTranslation();
  const field = useFieldContext<string | null>();
  const supplier = useRecord('suppliers', field.state.value);
  const [isOpen, setIsOpen] = useState(false);
  // The expense keeps the name of a supplier that was deleted.
  const storedName = expense?.supplierId === field.state.value ? expense.supplierName : null;
  return (
    <Field isOptional label={t('expenses.supplier')}>
      <PickerButton
        label={t('expenses.supplier')}
        valueText={supplier?.name ?? storedName}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SupplierPickerSheet
          canClear={supplier !== null}
          onSelect={field.handleChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
