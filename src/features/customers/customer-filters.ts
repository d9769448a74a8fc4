import type { Customer } from '@/api/schema';
import { sortByName } from '@/domain/sorting';

import type { Receivables } from './receivables';

export const CUSTOMER_FILTERS = ['all', 'owing', 'archived'] as const;
export type CustomerFilter = (typeof CUSTOMER_FILTERS)[number];

/** `owing` is ordered by balance and includes archived customers, so that it matches Home. */
export function filterCustomers<Row extends Customer>(
  customers: readonly Row[],
  filter: CustomerFilter,
  { byCustomerId }: Receivables,
): Row[] {
  if (filter !== 'owing') {
    return sortByName(customers.filter(({ archived }) => archived === (filter === 'archived')));
  }
  const getBalanceFils = (customer: Row) => byCustomerId.get(customer.id)?.balanceFils ?? 0;
  return customers
    .filter((customer) => getBalanceFils(customer) > 0)
    .sort((left, right) => getBalanceFils(right) - getBalanceFils(left));
}
