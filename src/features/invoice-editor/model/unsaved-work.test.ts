import type { UserStorage } from '@/sync';
import { buildEditorDraft } from '@test/editor-factories';

import { type EditorParams, openStoredWork } from './unsaved-work';

function createStorage(): UserStorage {
  const values = new Map();
  return {
    getValue: async (key) => values.get(key) ?? null,
    setValue: async (key, value) => void values.set(key, value),
    removeValue: async (key) => void values.delete(key),
  };
}

/** Leaves the storage as an editor does when the app is killed after `notes` were typed. */
async function storeWork(storage: UserStorage, params: EditorParams, notes: string) {
  const { storageKey } = await openStoredWork(storage, params);
  await storage.setValue(storageKey, { draft: buildEditorDraft({ notes }), lineEdit: null });
  return storageKey;
}

async function readRestoredNotes(storage: UserStorage, params: EditorParams) {
  return (await openStoredWork(storage, params)).work?.draft.notes;
}

const PARAMS_CASES = [{ id: 'invoice-1' }, { duplicateOf: 'invoice-1' }, { customerId: 'c-1' }];

describe('openStoredWork', () => {
  it.each(PARAMS_CASES)('restores for %j the work that began there', async (params) => {
    const storage = createStorage();
    await storeWork(storage, params, 'own work');

    expect(await readRestoredNotes(storage, params)).toBe('own work');
  });

  it.each(PARAMS_CASES)('restores for %j no work of another invoice', async (params) => {
    const storage = createStorage();
    await storeWork(storage, {}, 'blank invoice');
    await storeWork(storage, { duplicateOf: 'invoice-2' }, 'other duplicate');

    expect(await readRestoredNotes(storage, params)).toBeUndefined();
  });

  it('restores the most recent new invoice for a blank one', async () => {
    const storage = createStorage();
    await storeWork(storage, { customerId: 'c-1' }, 'older');
    await storeWork(storage, { duplicateOf: 'invoice-1' }, 'newer');

    expect(await readRestoredNotes(storage, {})).toBe('newer');
  });

  it('keeps earlier work after a later invoice is saved', async () => {
    const storage = createStorage();
    await storeWork(storage, { customerId: 'c-1' }, 'older');
    await storage.removeValue(await storeWork(storage, { duplicateOf: 'invoice-1' }, 'newer'));

    expect(await readRestoredNotes(storage, {})).toBe('older');
  });
});
