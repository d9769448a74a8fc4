import type { ReactNode } from 'react';

import type { VatPeriod, VatPeriodStatus } from '@/api/schema';
import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { type Translator, useTranslation } from '@/i18n';
import { useToday } from '@/sync';
import type { Tone } from '@/theme/tokens';

import { getCurrentStatus, getFilingDate } from './periods';

export const STATUS_STYLES: Record<VatPeriodStatus, { tone: Tone; icon: IconName }> = {
  open: { tone: 'info', icon: 'hourglass-outline' },
  due: { tone: 'warning', icon: 'time-outline' },
  late: { tone: 'danger', icon: 'alert-circle-outline' },
  filed: { tone: 'income', icon: 'checkmark-circle-outline' },
};

export function usePeriodStatus(period: VatPeriod): VatPeriodStatus {
  return getCurrentStatus(period, useToday());
}

/** The date that matters in `status`, such as "File by 28 Jan". */
export function describeTiming(
  { endDate, dueDate, filedAt }: VatPeriod,
  status: VatPeriodStatus,
  { t, formatDate }: Translator,
): string {
  const unfiledDate = status === 'open' ? endDate : dueDate;
  const date = filedAt === null ? unfiledDate : getFilingDate(filedAt);
  return t(`vatReturn.timing.${status}`, { date: formatDate(date, 'dayMonth') });
}

export function StatusBadge({ status }: { status: VatPeriodStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`vatReturn.status.${status}`)} tone={STATUS_STYLES[status].tone} />;
}
