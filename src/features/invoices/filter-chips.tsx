import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { useTranslation } from '@/i18n';

import { INVOICE_FILTERS, type InvoiceFilter } from './invoice-filters';

interface FilterChipsProps {
  rowsByFilter: Record<InvoiceFilter, readonly unknown[]>;
  value: InvoiceFilter;
  onChange(filter: InvoiceFilter): void;
}

export function FilterChips({ rowsByFilter, value, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();

  function getLabel(filter: InvoiceFilter): string {
    if (filter === 'all') return t('common.all');
    const name = t(filter === 'unpaid' ? 'invoices.unpaid' : `common.invoiceStatus.${filter}`);
    return `${name} ${rowsByFilter[filter].length}`;
  }

  return (
    <ChipRow>
      {INVOICE_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={getLabel(filter)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
