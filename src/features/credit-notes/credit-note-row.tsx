import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { CreditNote } from '@/api/schema';
import { ListRow } from '@/components/data/list-row';
import { Tile } from '@/components/ui/tile';

interface CreditNoteRowProps {
  creditNote: CreditNote;
  title: string;
  subtitle: string;
}

export function CreditNoteRow({ creditNote, title, subtitle }: CreditNoteRowProps): ReactNode {
  return (
    <ListRow
      leading={<Tile icon="return-down-back-outline" tone="vat" />}
      title={title}
      subtitle={subtitle}
      amountFils={creditNote.totalFils}
      onPress={() => router.push(`/credit-notes/${creditNote.id}`)}
    />
  );
}
