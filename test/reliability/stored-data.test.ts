// Phones hold this format, so never regenerate the file. See docs/guarantees-sync.md.
import { buildChangeSet, ONE_PIXEL_PNG } from '@test/sync/factories';
import { StubServer } from '@test/sync/stub-server';
import { closeClients, TestClient } from '@test/sync/test-client';

import phoneStore from './phone-store-format-1.json';
import { readAllRecords } from './read-records';

afterEach(closeClients);

async function launchStoredPhone() {
  const server = new StubServer();
  const client = new TestClient({ fetch: server.fetch });
  const { secureStorage, keyValueStorage, files } = client.services;
  await keyValueStorage.multiSet(Object.entries(phoneStore.keyValueStorage));
  for (const [key, value] of Object.entries(phoneStore.secureStorage)) {
    await secureStorage.setItem(key, value);
  }
  for (const [name, base64] of Object.entries(phoneStore.files)) {
    await files.writeBytes(name, Buffer.from(base64, 'base64'));
  }
  client.setOnline(false);
  await client.restart();
  return { client, server };
}

async function sendStoredOutbox() {
  const { client, server } = await launchStoredPhone();
  const { cursor, databaseEpoch } = phoneStore.checkpoint;
  const page = { ...buildChangeSet(), cursor, databaseEpoch, hasMore: false };
  server.respondOnce('GET /changes', () => Response.json(page));
  server.respondOnce('GET /changes', () => Response.json(page));
  await client.reconnect();
  return server;
}

it('opens signed in, with every record and its cursor', async () => {
  const { client } = await launchStoredPhone();

  expect(client.getSessionStatus()).toBe('signedIn');
  expect(await readAllRecords(client)).toMatchObject(phoneStore.records);
  expect(client.engine.data.store.getCheckpoint()).toMatchObject(phoneStore.checkpoint);
});

it('opens the outbox with the state of each command', async () => {
  const { client } = await launchStoredPhone();

  expect(client.getCommands()).toMatchObject(phoneStore.commands);
});

it('shows the pending expense with its photo', async () => {
  const { client } = await launchStoredPhone();

  const expense = client.views.getRecords('expenses').find(({ note }) => note === 'Queued note');

  expect(await client.engine.media.readImageDataUri(expense!.receiptImagePath!)).toBe(
    `data:image/png;base64,${ONE_PIXEL_PNG.toString('base64')}`,
  );
});

it('opens unsaved work and query results', async () => {
  const { storage, queryCache } = (await launchStoredPhone()).client.engine.data;

  expect(await storage.readValue('values/editor')).toEqual({ notes: 'Unsaved note' });
  expect(queryCache.getResult('report')?.data).toBe('Cached report');
});

it('sends the pending commands in order', async () => {
  const server = await sendStoredOutbox();

  const routes = server.getWriteRoutes().map((route) => route.replace(/\/[\da-f-]{36}$/, ''));
  expect(routes).toEqual(['POST /payments', 'PUT /customers', 'POST /media', 'PUT /expenses']);
});

it('resends an unanswered payment with the same key and the same bytes', async () => {
  const [request] = (await sendStoredOutbox()).getWrites();

  expect({ idempotencyKey: request?.headers.get('Idempotency-Key'), body: request?.body }).toEqual(
    phoneStore.unansweredRequest,
  );
});
