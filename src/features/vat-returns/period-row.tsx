import type { ReactNode } from 'react';

import type { VatPeriod } from '@/api/schema';
import { ListRow } from '@/components/data/list-row';
import { Tile } from '@/components/ui/tile';
import { useTranslation } from '@/i18n';

import { openReturn } from './navigation';
import { describeTiming, STATUS_STYLES, StatusBadge, usePeriodStatus } from './period-status';

export function PeriodRow({ period }: { period: VatPeriod }): ReactNode {
  const translator = useTranslation();
  const status = usePeriodStatus(period);
  return (
    <ListRow
      leading={<Tile {...STATUS_STYLES[status]} />}
      title={translator.formatPeriod(period)}
      subtitle={describeTiming(period, status, translator)}
      amountFils={period.netPayableFils}
      badge={<StatusBadge status={status} />}
      onPress={() => openReturn(period)}
    />
  );
}
