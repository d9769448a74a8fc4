import { createContext, use, useSyncExternalStore } from 'react';

import type { Business } from '@/api/schema';
import { type RecordView, useRecord, useToday } from '@/sync';

import type { DraftContext } from './model/draft-rules';
import type { EditorState, EditorStore } from './model/editor-store';

export interface Editor {
  store: EditorStore;
  business: Business;
  /** Call it once the work is saved, before navigating away. */
  closeEditor(): void;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor was called outside EditorProvider');
  return editor;
}

/** `selectValue` must return a primitive, or an object that keeps its identity while unchanged. */
export function useEditorValue<Value>(selectValue: (state: EditorState) => Value): Value {
  const { store } = useEditor();
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}

export function useDraftContext(): DraftContext & { customer: RecordView<'customers'> | null } {
  const { business } = useEditor();
  const customerId = useEditorValue(({ draft }) => draft.customerId);
  return { business, customer: useRecord('customers', customerId), today: useToday() };
}

/** The saved record of the invoice being edited. Null until its first save. */
export function useSavedInvoice(): RecordView<'invoices'> | null {
  const invoiceId = useEditorValue(({ draft }) => draft.invoiceId);
  return useRecord('invoices', invoiceId);
}

/** Whether the invoice was issued, or queued for issue, by anything but this editor. */
export function useIsLocked(): boolean {
  const invoice = useSavedInvoice();
  const isEditing = useEditorValue(({ phase }) => phase === 'editing');
  const isIssueQueued = invoice?.sync?.commands.some(
    ({ command, state }) => command.operation === 'invoice.issue' && state === 'pending',
  );
  return isEditing && Boolean(invoice?.issuedAt ?? isIssueQueued);
}
