import { useMemo } from 'react';

import { sortByName } from '@/domain/sorting';
import { type RecordView, useRecords } from '@/sync';

export function useSortedSuppliers(): RecordView<'suppliers'>[] {
  const suppliers = useRecords('suppliers');
  return useMemo(() => sortByName(suppliers), [suppliers]);
}
