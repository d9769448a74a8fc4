import type { Item } from '@/api/schema';
import { showToast } from '@/components/ui/toast';
import { MAX_INVOICE_LINE_COUNT } from '@/domain/input-limits';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';

import { useEditor } from '../editor-context';
import type { DraftLine } from '../model/draft';
import { addItem, canAddLine, insertLine, removeLine } from '../model/draft-lines';

interface LineActions {
  openNewLine(): void;
  addSavedItem(item: Item): void;
  removeWithUndo(line: DraftLine): void;
}

export function useLineActions(): LineActions {
  const { t } = useTranslation();
  const { cryptography } = useServices();
  const { store, business } = useEditor();

  function showLimitError(): void {
    const message = t('editor.lines.limit', { limit: MAX_INVOICE_LINE_COUNT });
    showToast({ message, isError: true });
  }

  function restoreLine(line: DraftLine, index: number): void {
    const lines = removeLine(store.getDraft().lines, line.id);
    if (canAddLine(lines)) store.updateDraft({ lines: insertLine(lines, line, index) });
    else showLimitError();
  }

  return {
    openNewLine() {
      if (canAddLine(store.getDraft().lines)) store.editLine(cryptography.createUuid(), null);
      else showLimitError();
    },
    addSavedItem(item) {
      const options = { lineId: cryptography.createUuid(), vatRegistered: business.vatRegistered };
      const draft = addItem(store.getDraft(), item, options);
      if (draft) store.updateDraft(draft);
      else showLimitError();
    },
    removeWithUndo(line) {
      const { lines } = store.getDraft();
      store.updateDraft({ lines: removeLine(lines, line.id) });
      showToast({
        message: t('editor.lines.removed'),
        action: { label: t('common.undo'), onPress: () => restoreLine(line, lines.indexOf(line)) },
      });
    },
  };
}
