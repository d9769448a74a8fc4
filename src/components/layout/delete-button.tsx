import { type ReactNode, useState } from 'react';

import { useTranslation } from '@/i18n';

import { IconButton } from '../ui/icon-button';
import { ConfirmSheet } from './confirm-sheet';

interface DeleteButtonProps {
  label: string;
  title: string;
  message: string;
  onDelete(): Promise<void>;
}

/** The bin in an editor's header, with its confirmation. */
export function DeleteButton({ label, title, message, onDelete }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    await onDelete();
    setIsConfirming(false);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="on-header"
        size={22}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={title}
          message={message}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
