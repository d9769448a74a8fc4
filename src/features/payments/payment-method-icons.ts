import type { IconName } from '@/components/ui/icon';
import type { PaymentMethod } from '@/domain/enums';

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  card: 'card-outline',
  bank_transfer: 'business-outline',
  cheque: 'create-outline',
  other: 'ellipsis-horizontal',
};
