import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/data/list-row';
import { ConfirmSheet } from '@/components/layout/confirm-sheet';
import { Section } from '@/components/layout/section';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/i18n';
import { useLostDocuments } from '@/sync';

/** The numbered documents that a restore of the server lost. */
export function LostDocuments(): ReactNode {
  const { t, joinParts, formatDate } = useTranslation();
  const { documents, dismiss } = useLostDocuments();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Section title={t('syncStatus.lost.title')}>
      <Notice tone="warning" message={t('syncStatus.lost.message')} />
      <RowCard>
        {documents.map(({ id, number, date, customerName, amountFils }) => (
          <ListRow
            key={id}
            title={number}
            subtitle={joinParts(customerName, formatDate(date))}
            amountFils={amountFils}
          />
        ))}
      </RowCard>
      <Button
        variant="secondary"
        label={t('syncStatus.lost.dismiss')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('syncStatus.lost.dismissTitle')}
          message={t('syncStatus.lost.dismissMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={dismiss}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
