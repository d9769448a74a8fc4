import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { countDaysBetween } from '@/domain/dates';
import { useTranslation } from '@/i18n';
import { useToday } from '@/sync';

export function DueBadge({ dueDate }: { dueDate: string }): ReactNode {
  const { t, formatDate } = useTranslation();
  const lateDayCount = countDaysBetween(dueDate, useToday());
  if (lateDayCount > 0) {
    return <Badge tone="danger" label={t('customers.daysLate', { count: lateDayCount })} />;
  }
  if (lateDayCount === 0) return <Badge tone="warning" label={t('customers.dueToday')} />;
  return (
    <Badge tone="info" label={t('customers.dueOn', { date: formatDate(dueDate, 'dayMonth') })} />
  );
}
