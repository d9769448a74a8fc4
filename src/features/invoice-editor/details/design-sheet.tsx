import type { ReactNode } from 'react';

import { Sheet } from '@/components/layout/sheet';
import { Button } from '@/components/ui/button';
import { MAX_NOTES_LENGTH } from '@/domain/input-limits';
import { TemplateGallery } from '@/features/templates';
import { useTranslation } from '@/i18n';

import { useEditor, useEditorValue } from '../editor-context';
import { LimitedInput } from './limited-input';

export function DesignSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useEditor();
  const selectedTemplateId = useEditorValue(({ draft }) => draft.templateId);
  return (
    <Sheet
      title={t('editor.design.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <NotesInput />
      <TemplateGallery
        value={selectedTemplateId}
        onSelect={(templateId) => store.updateDraft({ templateId })}
      />
    </Sheet>
  );
}

/** Its own component, so that a keystroke does not render the six previews again. */
function NotesInput(): ReactNode {
  const { t } = useTranslation();
  const { store } = useEditor();
  const value = useEditorValue(({ draft }) => draft.notes);
  return (
    <LimitedInput
      multiline
      label={t('editor.design.notes')}
      placeholder={t('editor.design.notesPlaceholder')}
      limit={MAX_NOTES_LENGTH}
      value={value}
      onChangeText={(notes) => store.updateDraft({ notes })}
    />
  );
}
