import type { AnyFormApi } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';

import { useTranslation } from '@/i18n';

import { Sheet } from '../layout/sheet';
import { DiscardSheet } from '../layout/use-discard-guard';
import { Button, type ButtonProps } from '../ui/button';

interface EditorSheetProps {
  title: string;
  form: Pick<AnyFormApi, 'state' | 'handleSubmit'>;
  submitLabel?: string;
  submitVariant?: ButtonProps['variant'];
  onClose(): void;
  children: ReactNode;
}

/** A form in a sheet with a pinned Save button, which asks before it discards changes. */
export function EditorSheet({
  title,
  form,
  submitLabel,
  submitVariant,
  onClose,
  children,
}: EditorSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={() => (form.state.isDefaultValue ? onClose() : setIsConfirmingDiscard(true))}
      footer={
        <Button
          variant={submitVariant}
          label={submitLabel ?? t('common.save')}
          onPress={() => form.handleSubmit()}
        />
      }
    >
      {children}
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}
