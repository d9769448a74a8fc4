import type { QueuedCommand } from '@/sync/outbox/commands';
import { SerialQueue } from '@/sync/storage/serial-queue';
import { createRealClient, signInWithCode } from '@test/sync/real-client';
import type { TestClient } from '@test/sync/test-client';
import { TEST_BUSINESS, TestAccount } from '@test/test-account';

import { FaultyNetwork } from './network';
import { SimulatedPhone } from './phone';
import { Random } from './random';
import { WriteLog } from './write-log';

const MAX_ROUND_OPERATION_COUNT = 14;

export interface SimulationResult {
  log: WriteLog;
  operationCount: number;
  eventCounts: Record<string, number>;
  /** What the outboxes held once the faults had ended and both phones had synced. */
  remainingCommands: QueuedCommand[];
  /** The two phones, offline and restarted, so that they show what they have stored. */
  clients: TestClient[];
  /** A third phone that downloaded everything at the end. */
  freshClient: TestClient;
}

async function discardCommandsAndRestart(client: TestClient): Promise<void> {
  await client.engine.sync();
  client.setOnline(false);
  for (const { commandId } of client.getCommands()) await client.engine.discard(commandId);
  await client.restart();
}

export async function runSimulation(
  apiUrl: string,
  seed: string,
  minOperationCount: number,
): Promise<SimulationResult> {
  const account = await TestAccount.create(apiUrl);
  await account.setPlan('pro');
  const log = new WriteLog();
  log.model.content.tradeName = TEST_BUSINESS.tradeName;
  const network = new FaultyNetwork(log);
  const eventCounts: Record<string, number> = {};
  const countEvent = (name: string) => (eventCounts[name] = (eventCounts[name] ?? 0) + 1);
  // A new sign-in code replaces the earlier one, so the phones take turns.
  const signInQueue = new SerialQueue();
  const signIn = (client: TestClient) =>
    signInQueue.runTask(() => signInWithCode(client, account.email));
  const phones = ['first', 'second'].map(
    (name) => new SimulatedPhone({ name, seed, apiUrl, log, network, signIn, countEvent }),
  );

  const random = new Random(seed);
  let operationCount = 0;
  while (operationCount < minOperationCount) {
    const acceptedCounts = await Promise.all(
      phones.map((phone) => phone.runRound(1 + random.drawInteger(MAX_ROUND_OPERATION_COUNT))),
    );
    for (const acceptedCount of acceptedCounts) operationCount += acceptedCount;
    if (random.drawBoolean(50)) await network.deliverLateRequests();
  }

  for (const phone of phones) await phone.drainOutbox();
  await network.deliverLateRequests();
  const clients = phones.map((phone) => phone.client);
  const remainingCommands = clients.flatMap((client) => client.getCommands());
  for (const client of clients) await discardCommandsAndRestart(client);
  const freshClient = await createRealClient(account);
  return { log, operationCount, eventCounts, remainingCommands, clients, freshClient };
}
