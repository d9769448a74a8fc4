import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/layout/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/i18n';
import { useCommands, useSession } from '@/sync';

/** Confirms signing out, and warns when that would lose changes that are still in the outbox. */
export function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const unsyncedCount = useCommands().length;
  const hasUnsyncedChanges = unsyncedCount > 0;
  return (
    <ConfirmSheet
      isDestructive={hasUnsyncedChanges}
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t(hasUnsyncedChanges ? 'settings.signOut.discard' : 'settings.signOut.label')}
      cancelLabel={t('settings.signOut.cancel')}
      onConfirm={signOut}
      onClose={onClose}
    >
      {hasUnsyncedChanges && (
        <Notice
          tone="danger"
          title={t('syncStatus.unsyncedChanges', { count: unsyncedCount })}
          message={t('settings.signOut.unsyncedDetail')}
        />
      )}
    </ConfirmSheet>
  );
}
