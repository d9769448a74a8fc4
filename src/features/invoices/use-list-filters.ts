import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { type InvoiceFilter, parseInvoiceFilter } from './invoice-filters';

interface ListFilters {
  filter: InvoiceFilter;
  query: string;
}

/**
 * The list's status filter and search text. A link with `status` replaces both, so that the list
 * agrees with the figure that opened it. The tab stays mounted, so the parameters are cleared once
 * applied, and the same link applies again.
 */
export function useListFilters(): [ListFilters, (filters: ListFilters) => void] {
  const { status, search = '' } = useLocalSearchParams<{ status?: string; search?: string }>();
  const [filters, setFilters] = useState({ filter: parseInvoiceFilter(status), query: search });

  useFocusEffect(
    useCallback(() => {
      if (status === undefined) return;
      setFilters({ filter: parseInvoiceFilter(status), query: search });
      router.setParams({ status: undefined, search: undefined });
    }, [status, search]),
  );

  return [filters, setFilters];
}
