import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { showToast } from '@/components/ui/toast';
import { useTranslation } from '@/i18n';
import { type QueuedCommand, useOutbox } from '@/sync';

import { RejectedNotice } from './rejected-notice';

interface QueuedNoticeProps {
  command: QueuedCommand;
  title: string;
  message: string;
  rejectedTitle: string;
  /** Offered once the command is rejected. */
  onEdit?(): void;
}

/** A command that needs the server: what will happen and Cancel, or why it was rejected. */
export function QueuedNotice({
  command,
  title,
  message,
  rejectedTitle,
  onEdit,
}: QueuedNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { cancel } = useOutbox();
  if (command.state === 'rejected') {
    return <RejectedNotice command={command} title={rejectedTitle} onEdit={onEdit} />;
  }

  async function cancelCommand(): Promise<void> {
    const isCancelled = await cancel(command.commandId);
    showToast({
      message: t(isCancelled ? 'syncStatus.cancelled' : 'syncStatus.alreadySent'),
      isError: !isCancelled,
    });
  }

  const isHeld = command.state === 'held';
  const actions = [
    isHeld && { label: t('syncStatus.review'), onPress: () => router.push('/sync') },
    command.canCancel && { label: t('common.cancel'), onPress: cancelCommand },
  ].filter((action) => action !== false);
  return (
    <Notice
      tone={isHeld ? 'warning' : 'info'}
      icon="cloud-offline-outline"
      title={title}
      message={isHeld ? t('syncStatus.held') : message}
      actions={actions}
    />
  );
}
