import { setTimeout } from 'node:timers/promises';

import { buildCustomer, buildCustomerSave } from '@test/sync/factories';
import { respondWithError } from '@test/sync/stub-server';
import { closeClients, createStubbedClient, waitUntil } from '@test/sync/test-client';

const ROUTE = 'PUT /customers/customer-1';
const SECOND_ACCOUNT = { id: 'user-2', email: 'second@example.com' };

afterEach(closeClients);

async function createExpiredClient() {
  const { client, server } = await createStubbedClient();
  server.respondOnce(ROUTE, respondWithError(401, 'UNAUTHENTICATED'));
  await client.send(buildCustomerSave());
  await waitUntil(() => client.getSessionStatus() === 'expired');
  server.requests.length = 0;
  return { client, server };
}

describe('an expired session', () => {
  it('keeps its outbox across a restart and sends nothing', async () => {
    const { client, server } = await createExpiredClient();

    await client.restart();

    expect(client.getSessionStatus()).toBe('expired');
    expect(client.getCommands()).toHaveLength(1);
    expect(server.requests).toEqual([]);
  });

  it('resumes with the new token of the same user', async () => {
    const { client, server } = await createExpiredClient();

    await client.signIn('token-2');

    const tokens = server.getWrites().map(({ headers }) => headers.get('Authorization'));
    expect(tokens).toEqual(['Bearer token-2']);
  });

  it('shows and sends nothing for a second user', async () => {
    const { client, server } = await createExpiredClient();

    await client.signIn('token-2', SECOND_ACCOUNT);

    expect(client.views.getRecords('customers')).toEqual([]);
    expect(server.getWrites()).toEqual([]);
  });

  it('resumes after a second user has signed in and out', async () => {
    const { client, server } = await createExpiredClient();
    await client.signIn('token-2', SECOND_ACCOUNT);
    await client.manager.signOut();

    await client.signIn('token-3');

    expect(server.getWriteRoutes()).toEqual(['POST /auth/sign-out', ROUTE]);
  });
});

describe('an account that another phone deleted', () => {
  it('is removed from the phone', async () => {
    const { client, server } = await createStubbedClient();
    const { keyValueStorage, secureStorage } = client.services;
    server.respondOnce('GET /changes', respondWithError(401, 'ACCOUNT_DELETED'));

    await client.engine.sync();
    await waitUntil(() => secureStorage.values.size === 0);

    expect(client.getSessionStatus()).toBe('signedOut');
    expect(keyValueStorage.values.size).toBe(0);
  });

  it('keeps an outbox that is not empty', async () => {
    const { client, server } = await createStubbedClient();
    server.respondOnce(ROUTE, respondWithError(401, 'ACCOUNT_DELETED'));

    await client.send(buildCustomerSave());
    await waitUntil(() => client.getSessionStatus() === 'expired');

    expect(client.getCommands()).toHaveLength(1);
  });
});

describe('signOut', () => {
  it('revokes the token', async () => {
    const { client, server } = await createStubbedClient();

    await client.manager.signOut();

    const [request] = server.getWrites();
    expect(request?.route).toBe('POST /auth/sign-out');
    expect(request?.headers.get('Authorization')).toBe('Bearer token-1');
  });

  it('removes every value, key and file while the server is unreachable', async () => {
    const { client, server } = await createStubbedClient();
    server.isReachable = false;
    await client.send((await client.saveImage()).uploadCommand);

    await client.manager.signOut();

    const { keyValueStorage, secureStorage, files } = client.services;
    expect([...keyValueStorage.values, ...secureStorage.values, ...files.contents]).toEqual([]);
  });

  it('removes an image that was still being copied', async () => {
    const { client } = await createStubbedClient();
    const { files } = client.services;
    files.importFile = async (_, name) => {
      await setTimeout(50);
      files.contents.set(name, Uint8Array.of(1));
    };

    await Promise.all([client.saveImage(), client.manager.signOut()]);

    expect(files.contents.size).toBe(0);
  });

  it('refuses the writes of a screen that still holds the engine', async () => {
    const { client } = await createStubbedClient();
    const { engine } = client;
    const { files, keyValueStorage } = client.services;
    await client.manager.signOut();

    await Promise.allSettled([
      engine.enqueue(buildCustomerSave()),
      engine.media.saveImage(files.addTemporaryFile(Uint8Array.of(1))),
      engine.data.storage.writeValue('values/note', 'Unsaved work'),
    ]);

    expect([...keyValueStorage.values, ...files.contents]).toEqual([]);
  });

  it('finishes at the next launch after an interruption', async () => {
    const { client } = await createStubbedClient();
    client.remainingWriteCount = 0;
    await expect(client.manager.signOut()).rejects.toThrow('interrupted');

    await client.restart();

    expect(client.getSessionStatus()).toBe('signedOut');
    expect(client.services.keyValueStorage.values.size).toBe(0);
  });
});

describe('launch', () => {
  it('restores the session and its records offline', async () => {
    const { client, server } = await createStubbedClient();
    server.publishChanges({ customers: [buildCustomer()] });
    await client.engine.sync();
    client.setOnline(false);

    await client.restart();

    expect(client.getSessionStatus()).toBe('signedIn');
    expect(client.views.getRecords('customers')).toEqual([buildCustomer()]);
  });

  it('clears a keychain that survived an uninstall', async () => {
    const { client } = await createStubbedClient();
    client.services.keyValueStorage.values.clear();

    await client.restart();

    expect(client.getSessionStatus()).toBe('signedOut');
    expect(client.services.secureStorage.values.size).toBe(0);
  });

  it.each([
    ['lost', ''],
    ['replaced', Buffer.alloc(32).toString('base64')],
  ])('signs in and downloads again when the encryption key is %s', async (_, encryptionKey) => {
    const { client, server } = await createStubbedClient();
    server.publishChanges({ customers: [buildCustomer()] });
    await client.engine.sync();
    client.services.secureStorage.values.set('dirhami.key.user-1', encryptionKey);

    await client.restart();
    const statusAtLaunch = client.getSessionStatus();
    await client.signIn();

    expect(statusAtLaunch).toBe('signedOut');
    expect(client.views.getRecords('customers')).toEqual([buildCustomer()]);
  });

  it('keeps the outbox when the keychain fails once', async () => {
    const { client } = await createStubbedClient();
    client.setOnline(false);
    await client.send(buildCustomerSave());
    jest.spyOn(client.services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));

    await client.restart();
    await client.restart();

    expect(client.getCommands()).toHaveLength(1);
  });
});
