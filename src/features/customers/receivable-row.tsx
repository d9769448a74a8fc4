import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/data/list-row';
import { Avatar } from '@/components/ui/tile';
import { SyncBadge } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useRecord } from '@/sync';

import { DueBadge } from './due-badge';
import type { Receivable } from './receivables';

/** Opens the customer, or the list of unpaid walk-in sales. */
export function ReceivableRow({ receivable }: { receivable: Receivable }): ReactNode {
  const { t } = useTranslation();
  const customer = useRecord('customers', receivable.customerId);
  const name = customer?.name ?? t('common.walkInCustomer');
  return (
    <ListRow
      leading={<Avatar name={customer?.name ?? null} />}
      title={name}
      subtitle={t('customers.unpaidCount', { count: receivable.invoiceCount })}
      amountFils={receivable.balanceFils}
      badge={
        customer?.sync ? (
          <SyncBadge sync={customer.sync} />
        ) : (
          <DueBadge dueDate={receivable.earliestDueDate} />
        )
      }
      onPress={() =>
        router.navigate(
          customer
            ? `/customers/${customer.id}`
            : { pathname: '/invoices', params: { status: 'unpaid', search: name } },
        )
      }
    />
  );
}
