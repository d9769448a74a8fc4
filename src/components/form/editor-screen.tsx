import { type AnyFormApi, useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';

import { navigateBack } from '../layout/header';
import { Screen } from '../layout/screen';
import { useDiscardGuard } from '../layout/use-discard-guard';
import { Button } from '../ui/button';
import { playSuccessHaptic } from '../ui/haptics';

interface EditorScreenProps {
  title: string;
  form: Pick<AnyFormApi, 'store' | 'state' | 'handleSubmit'>;
  submitLabel?: string;
  /** Header buttons. `closeEditor` leaves without asking, as after a deletion. */
  renderActions?(closeEditor: () => void): ReactNode;
  /** Navigates after a successful submit. The default goes back. */
  onSaved?(): void;
  children: ReactNode;
}

/** A full-screen form with a pinned Save button, which asks before it discards changes. */
export function EditorScreen({
  title,
  form,
  submitLabel,
  renderActions,
  onSaved = navigateBack,
  children,
}: EditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const hasUnsavedChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const { discardSheet, allowLeaving } = useDiscardGuard(hasUnsavedChanges);

  function closeEditor(): void {
    allowLeaving();
    navigateBack();
  }

  async function submitForm(): Promise<void> {
    await form.handleSubmit();
    if (!form.state.isSubmitSuccessful) return;
    playSuccessHaptic();
    allowLeaving();
    onSaved();
  }

  return (
    <Screen
      variant="editor"
      title={title}
      actions={renderActions?.(closeEditor)}
      footer={<Button label={submitLabel ?? t('common.save')} onPress={submitForm} />}
    >
      {children}
      {discardSheet}
    </Screen>
  );
}
