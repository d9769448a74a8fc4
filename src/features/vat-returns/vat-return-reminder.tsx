import type { ReactNode } from 'react';

import { ListRow } from '@/components/data/list-row';
import { Card } from '@/components/ui/card';
import { Tile } from '@/components/ui/tile';
import { useTranslation } from '@/i18n';
import { useToday } from '@/sync';

import { openReturn } from './navigation';
import { describeTiming, STATUS_STYLES } from './period-status';
import { findOldestUnfiled, getCurrentStatus } from './periods';
import { useVatPeriods } from './queries';

/** The oldest return that is due or late. It renders nothing when there is none. */
export function VatReturnReminder(): ReactNode {
  const translator = useTranslation();
  const today = useToday();
  const period = findOldestUnfiled(useVatPeriods().data ?? []);
  const status = period && getCurrentStatus(period, today);
  if (!period || (status !== 'due' && status !== 'late')) return null;
  const { t, joinParts, formatPeriod } = translator;
  return (
    <Card>
      <ListRow
        hasChevron
        leading={<Tile {...STATUS_STYLES[status]} />}
        title={t(`vatReturn.reminder.${status}`)}
        titleColor={status === 'late' ? 'danger' : undefined}
        subtitle={joinParts(formatPeriod(period), describeTiming(period, status, translator))}
        onPress={() => openReturn(period)}
      />
    </Card>
  );
}
