import { Outbox } from '../outbox/outbox';
import { RecordStore } from '../records/record-store';
import type { EncryptedStorage } from '../storage/encrypted-storage';
import { QueryCache } from '../storage/query-cache';
import { RestoreRecovery } from './restore-recovery';

/** Everything that the phone stores for one user. */
export interface UserData {
  storage: EncryptedStorage;
  store: RecordStore;
  outbox: Outbox;
  recovery: RestoreRecovery;
  queryCache: QueryCache;
}

export async function loadUserData(storage: EncryptedStorage): Promise<UserData> {
  const outbox = await Outbox.load(storage);
  const store = await RecordStore.load(storage);
  const recovery = await RestoreRecovery.load(storage, store, outbox);
  const queryCache = await QueryCache.load(storage);
  return { storage, store, outbox, recovery, queryCache };
}
