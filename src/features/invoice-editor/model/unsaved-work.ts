import type { UserStorage } from '@/sync';

import type { UnsavedWork } from './editor-store';

const KEY_PREFIX = 'invoice-editor/';
const BLANK_INVOICE_KEY = `${KEY_PREFIX}new`;
/** The keys of the new invoices that may have unsaved work, the most recently opened first. */
const INDEX_KEY = `${KEY_PREFIX}index`;

/** The editor's route parameters. With none, it starts a blank invoice. */
export type EditorParams = { id?: string; duplicateOf?: string; customerId?: string };

export interface StoredWork {
  /** Where this editor writes its unsaved work. */
  storageKey: string;
  work: UnsavedWork | null;
}

function getNewInvoiceKey({ duplicateOf, customerId }: EditorParams): string {
  if (duplicateOf) return `${KEY_PREFIX}duplicate/${duplicateOf}`;
  return customerId ? `${KEY_PREFIX}customer/${customerId}` : BLANK_INVOICE_KEY;
}

async function readWork(storage: UserStorage, storageKey: string): Promise<StoredWork> {
  return { storageKey, work: await storage.getValue<UnsavedWork>(storageKey) };
}

/**
 * A draft, a duplicate and a customer's invoice each restore only the work that began with the same
 * `params`. A blank invoice restores the most recent new invoice, however that one began.
 */
export async function openStoredWork(
  storage: UserStorage,
  params: EditorParams,
): Promise<StoredWork> {
  if (params.id) return readWork(storage, KEY_PREFIX + params.id);

  const indexedKeys = (await storage.getValue<string[]>(INDEX_KEY)) ?? [];
  const entries = await Promise.all(indexedKeys.map((key) => readWork(storage, key)));
  const unsavedEntries = entries.filter(({ work }) => work !== null);
  const ownKey = getNewInvoiceKey(params);
  const entry = unsavedEntries.find(
    ({ storageKey }) => ownKey === BLANK_INVOICE_KEY || storageKey === ownKey,
  ) ?? { storageKey: ownKey, work: null };

  const keys = new Set([entry, ...unsavedEntries].map(({ storageKey }) => storageKey));
  await storage.setValue(INDEX_KEY, [...keys]);
  return entry;
}
