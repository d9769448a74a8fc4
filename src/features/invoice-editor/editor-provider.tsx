import { type ReactNode, useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import type { Business } from '@/api/schema';
import { useDiscardGuard } from '@/components/layout/use-discard-guard';
import { showToast } from '@/components/ui/toast';
import { useTranslation } from '@/i18n';
import { describeError } from '@/i18n/describe-error';
import { useUserStorage } from '@/sync';

import { EditorContext } from './editor-context';
import type { Draft } from './model/draft';
import { EditorStore, type UnsavedWork } from './model/editor-store';

interface EditorProviderProps {
  business: Business;
  /** Read on the first render only, so that a sync never replaces typed text. */
  initialDraft: Draft;
  restoredWork: UnsavedWork | null;
  storageKey: string;
  children: ReactNode;
}

/** Owns the store, keeps unsaved work in storage, and asks before leaving loses it. */
export function EditorProvider({
  business,
  initialDraft,
  restoredWork,
  storageKey,
  children,
}: EditorProviderProps): ReactNode {
  const [store] = useState(() => new EditorStore(initialDraft, restoredWork));
  const isModified = useSyncExternalStore(store.subscribe, () => store.getState().isModified);
  const { discardSheet, allowLeaving } = useDiscardGuard(isModified, () =>
    store.updateState({ phase: 'closed' }),
  );
  const editor = useMemo(
    () => ({
      store,
      business,
      closeEditor() {
        allowLeaving();
        store.updateState({ phase: 'closed' });
      },
    }),
    [store, business, allowLeaving],
  );
  useWorkPersistence(store, storageKey);

  return (
    <EditorContext value={editor}>
      {children}
      {discardSheet}
    </EditorContext>
  );
}

/** Writes on every change, because the system can kill the app without notice. */
function useWorkPersistence(store: EditorStore, storageKey: string): void {
  const { t } = useTranslation();
  const storage = useUserStorage();

  useEffect(
    () =>
      store.subscribe(() => {
        const { draft, lineEdit, isModified, phase } = store.getState();
        const hasUnsavedWork = phase !== 'closed' && (isModified || lineEdit !== null);
        const write = hasUnsavedWork
          ? storage.setValue(storageKey, { draft, lineEdit } satisfies UnsavedWork)
          : storage.removeValue(storageKey);
        write.catch((error) => showToast({ message: describeError(error, t), isError: true }));
      }),
    [store, storage, storageKey, t],
  );
}
