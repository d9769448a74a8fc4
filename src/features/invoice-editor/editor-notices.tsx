import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DiscardSheet } from '@/components/layout/use-discard-guard';
import { Notice } from '@/components/ui/notice';
import { UsageNotice } from '@/features/plans';
import { useTranslation } from '@/i18n';

import { useEditor, useEditorValue, useIsLocked, useSavedInvoice } from './editor-context';

export function EditorNotices(): ReactNode {
  return (
    <>
      <RestoredNotice />
      <SavedInvoiceNotice />
    </>
  );
}

function RestoredNotice(): ReactNode {
  const { t } = useTranslation();
  const { store } = useEditor();
  const isRestored = useEditorValue((state) => state.isRestored);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isRestored) return null;
  return (
    <>
      <Notice
        icon="time"
        message={t('editor.restored.message')}
        actions={[
          { label: t('editor.restored.startAfresh'), onPress: () => setIsConfirming(true) },
        ]}
      />
      {isConfirming && (
        <DiscardSheet
          onDiscard={() => store.discardRestoredWork()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Why the invoice can no longer change, or why the server refused it. */
function SavedInvoiceNotice(): ReactNode {
  const { t } = useTranslation();
  const invoice = useSavedInvoice();
  const isLocked = useIsLocked();
  if (invoice && isLocked) {
    const { id, number } = invoice;
    return (
      <Notice
        tone="warning"
        icon="lock-closed"
        title={number ? t('editor.locked.issuedTitle', { number }) : t('editor.locked.queuedTitle')}
        message={t('editor.locked.message')}
        actions={[
          { label: t('editor.locked.view'), onPress: () => router.push(`/invoices/${id}`) },
        ]}
      />
    );
  }
  const error = invoice?.sync?.error;
  if (!error) return <UsageNotice kind="invoices" />;
  return (
    <Notice tone="danger" title={t('editor.rejectedTitle')} message={t(`errors.${error.code}`)} />
  );
}
