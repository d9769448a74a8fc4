import { unwrapResponse, type ApiClient } from '@/api';
import type { ChangePage } from '@/api/schema';
import type { Cryptography } from '@/services/types';

import type { MediaStore } from './media-store';
import { sendCommand, type SendResult } from './send-command';
import type { UserData } from './user-data';

export interface CycleContext extends UserData {
  api: ApiClient;
  media: MediaStore;
  cryptography: Cryptography;
  onPageApplied(page: ChangePage): void;
  onPullComplete(): void;
  onCommandSettled(commandId: string, result: SendResult): void;
  onAttemptBegun(): void;
}

function fetchChangePage({ api, store }: CycleContext): Promise<ChangePage> {
  const { cursor } = store.getCheckpoint();
  return unwrapResponse(api.GET('/changes', { params: { query: { cursor } } }));
}

async function pullChanges(context: CycleContext): Promise<void> {
  const { store, recovery } = context;
  let hasMore = true;
  while (hasMore) {
    const page = await fetchChangePage(context);
    const { databaseEpoch } = store.getCheckpoint();
    if (databaseEpoch === null) {
      await store.reset(page.databaseEpoch);
    } else if (databaseEpoch !== page.databaseEpoch) {
      await recovery.begin(page.databaseEpoch, context.cryptography);
      continue;
    }
    await recovery.forgetDeletedRecords(page.deletions);
    await store.applyChangePage(page);
    context.onPageApplied(page);
    hasMore = page.hasMore;
  }
  await recovery.finish(context.media, context.cryptography);
  context.onPullComplete();
}

/** Stores each response before it removes the command, so an interruption only repeats a request. */
async function sendCommands(context: CycleContext): Promise<number> {
  const { store, outbox, api, media } = context;
  let sentCount = 0;
  let entry = await outbox.beginNextAttempt();
  while (entry) {
    context.onAttemptBegun();
    const result = await sendCommand(entry, api, media, store.getCheckpoint().databaseEpoch);
    if (result.status === 'confirmed') {
      await store.applyChangeSet(result.changeSet);
      await outbox.confirm(entry.commandId);
    } else {
      await outbox.reject(entry.commandId, result.error);
    }
    context.onCommandSettled(entry.commandId, result);
    sentCount += 1;
    entry = await outbox.beginNextAttempt();
  }
  return sentCount;
}

/**
 * Pulls before it sends: a restored database is detected before a command can take a lost number,
 * and commands stay cancellable while the server is unreachable.
 */
export async function runSyncCycle(context: CycleContext): Promise<void> {
  do {
    await pullChanges(context);
  } while ((await sendCommands(context)) > 0);

  const { store, media } = context;
  const snapshotLogoPaths = store.getRecords('invoices').map((invoice) => invoice.logoPath);
  await media.prefetchImages([store.getBusiness()?.logoPath, ...snapshotLogoPaths]);
}
