import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/data/list-row';
import { Badge } from '@/components/ui/badge';
import { Tile } from '@/components/ui/tile';
import { SyncBadge } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import type { RecordView } from '@/sync';

import { PAYMENT_METHOD_ICONS } from './payment-method-icons';

/** Marks a payment that is reversed, or whose reversal is queued. */
export function ReversalBadge({ payment }: { payment: RecordView<'payments'> }): ReactNode {
  const { t } = useTranslation();
  if (payment.reversedOn) return <Badge tone="danger" label={t('payments.reversal.reversed')} />;
  if (!payment.sync) return null;
  return <SyncBadge sync={payment.sync} pendingLabel={t('payments.reversal.queued')} />;
}

interface ReceiptRowProps {
  payment: RecordView<'payments'>;
  title: string;
  subtitle: string;
}

export function ReceiptRow({ payment, title, subtitle }: ReceiptRowProps): ReactNode {
  const isReversed = payment.reversedOn !== null;
  return (
    <ListRow
      leading={
        <Tile
          icon={PAYMENT_METHOD_ICONS[payment.method]}
          tone={isReversed ? 'neutral' : 'income'}
        />
      }
      title={title}
      subtitle={subtitle}
      amountFils={payment.amountFils}
      amountColor={isReversed ? 'muted' : 'income'}
      badge={<ReversalBadge payment={payment} />}
      onPress={() => router.push(`/receipts/${payment.id}`)}
    />
  );
}
