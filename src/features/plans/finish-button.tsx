import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { navigateBack } from '@/components/layout/header';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useTranslation } from '@/i18n';
import { type CommandOf, useOutbox } from '@/sync';

import type { RetryableCommands } from './limited-commands';

function openIssuedInvoice({ id, body }: CommandOf<'invoice.issue'>): void {
  router.dismissTo(`/invoices/${id}?issued=1${body.payment ? `&receipt=${body.payment.id}` : ''}`);
}

interface FinishButtonProps {
  commands: RetryableCommands;
  /** Receives `commands` while they are resent, when the outbox no longer lists them as rejected. */
  onRetryingChange(commands: RetryableCommands | null): void;
}

/** Resends what a limit stopped, then returns the user to it. */
export function FinishButton({ commands, onRetryingChange }: FinishButtonProps): ReactNode {
  const { t } = useTranslation();
  const { retry, waitForOutcome } = useOutbox();
  const { rejected, issues } = commands;

  async function retryCommands(): Promise<void> {
    onRetryingChange(commands);
    for (const { commandId } of rejected) await retry(commandId);
    const outcomes = await Promise.all(
      [...rejected, ...issues].map(({ commandId }) => waitForOutcome(commandId)),
    );
    const rejection = outcomes.find((outcome) => outcome.status === 'rejected');
    if (rejection) {
      showToast({ message: t(`errors.${rejection.error.code}`), isError: true });
      return;
    }
    const isConfirmed = outcomes.every((outcome) => outcome.status === 'confirmed');
    const onlyIssue = issues.length === 1 ? issues[0]?.command : undefined;
    if (isConfirmed && onlyIssue?.operation === 'invoice.issue') {
      openIssuedInvoice(onlyIssue);
      return;
    }
    showToast({ message: t(isConfirmed ? 'plans.finish.confirmed' : 'plans.finish.queued') });
    navigateBack();
  }

  return (
    <Button
      icon="checkmark-circle-outline"
      label={t(issues.length > 0 ? 'plans.finish.issue' : 'plans.finish.save')}
      onPress={() => retryCommands().finally(() => onRetryingChange(null))}
    />
  );
}
