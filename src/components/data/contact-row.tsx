import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';

import { Avatar } from '../ui/tile';
import { ListRow, type ListRowProps } from './list-row';

const LEFT_TO_RIGHT_MARK = '\u200E';

/** Without the mark, an Arabic layout shows the groups of "050 123 4567" in reverse order. */
export function formatPhone(phone: string, isRtl: boolean): string {
  return isRtl ? LEFT_TO_RIGHT_MARK + phone : phone;
}

interface ContactRowProps extends Partial<ListRowProps> {
  contact: { name: string; phone: string | null; email: string | null };
}

/** A customer or a supplier, with the phone number or else the email address. */
export function ContactRow({ contact, ...rowProps }: ContactRowProps): ReactNode {
  const { isRtl } = useTranslation();
  const { name, phone, email } = contact;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={phone ? formatPhone(phone, isRtl) : (email ?? undefined)}
      {...rowProps}
    />
  );
}
