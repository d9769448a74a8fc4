import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import type { InvoiceStatus } from '@/domain/enums';
import { useTranslation } from '@/i18n';
import type { Tone } from '@/theme/tokens';

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  partially_paid: 'warning',
  paid: 'income',
  overdue: 'danger',
  void: 'neutral',
  credited: 'vat',
};

export function InvoiceStatusBadge({ status }: { status: InvoiceStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`common.invoiceStatus.${status}`)} />;
}
