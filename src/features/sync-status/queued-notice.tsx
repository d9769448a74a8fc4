import { router, useIsFocused } from 'expo-router';
import { type ReactNode, use, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { RevealFieldContext } from '@/components/layout/reveal-field';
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

/**
 * A command that needs the server: what will happen and Cancel, or why it was rejected. It scrolls
 * into view once for each state, because it is the only feedback to the action that queued it.
 */
export function QueuedNotice(props: QueuedNoticeProps): ReactNode {
  const { command, rejectedTitle, onEdit } = props;
  const revealField = use(RevealFieldContext);
  const isFocused = useIsFocused();
  const viewRef = useRef<View>(null);
  const revealedStateRef = useRef<QueuedCommand['state']>(null);

  useEffect(() => {
    if (!isFocused || !viewRef.current || revealedStateRef.current === command.state) return;
    revealedStateRef.current = command.state;
    revealField?.(viewRef.current);
  }, [isFocused, command.state, revealField]);

  return (
    <View ref={viewRef}>
      {command.state === 'rejected' ? (
        <RejectedNotice command={command} title={rejectedTitle} onEdit={onEdit} />
      ) : (
        <WaitingNotice {...props} />
      )}
    </View>
  );
}

function WaitingNotice({ command, title, message }: QueuedNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { cancel } = useOutbox();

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
    command.canCancel && { label: t('syncStatus.cancel'), onPress: cancelCommand },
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
