import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/layout/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/i18n';
import { type QueuedCommand, useOutbox } from '@/sync';

interface RejectedNoticeProps {
  /** Usually `record.sync?.rejectedCommand`. Nothing shows without one. */
  command: QueuedCommand | null | undefined;
  title?: string;
  /** Omit it inside the record's own editor. */
  onEdit?(): void;
}

/** Why the server refused a change, with the ways to resolve it. */
export function RejectedNotice({ command, title, onEdit }: RejectedNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { discard, retry } = useOutbox();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (!command?.error) return null;
  const { commandId, error } = command;

  async function discardCommand(): Promise<void> {
    await discard(commandId);
    setIsConfirmingDiscard(false);
  }

  const actions = [
    error.code === 'LIMIT' && {
      label: t('syncStatus.seePlans'),
      onPress: () => router.push('/plan'),
    },
    onEdit !== undefined && { label: t('common.edit'), onPress: onEdit },
    { label: t('common.retry'), onPress: () => retry(commandId) },
    { label: t('common.discard'), onPress: () => setIsConfirmingDiscard(true) },
  ].filter((action) => action !== false);

  return (
    <>
      <Notice
        tone="danger"
        title={title ?? t('syncStatus.rejected')}
        message={t(`errors.${error.code}`)}
        actions={actions}
      />
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title={t('syncStatus.discardTitle')}
          message={t('syncStatus.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={discardCommand}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
