import type { IconName } from '@/components/ui/icon';
import type { ExpenseCategory } from '@/domain/enums';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  rent: 'business-outline',
  utilities: 'flash-outline',
  stock: 'cube-outline',
  supplies: 'basket-outline',
  equipment: 'hardware-chip-outline',
  salaries: 'people-outline',
  subcontractors: 'construct-outline',
  transport: 'car-outline',
  marketing: 'megaphone-outline',
  software: 'laptop-outline',
  professional_fees: 'briefcase-outline',
  government_fees: 'library-outline',
  bank_charges: 'card-outline',
  entertainment: 'restaurant-outline',
  other: 'ellipsis-horizontal',
};
