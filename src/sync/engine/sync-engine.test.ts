import type { ErrorCode } from '@/api/schema';
import {
  buildBusiness,
  buildCustomer,
  buildCustomerSave,
  buildIssuedInvoice,
} from '@test/sync/factories';
import {
  failConnection,
  respondWithChanges,
  respondWithError,
  StubServer,
} from '@test/sync/stub-server';
import { closeClients, createStubbedClient, TestClient } from '@test/sync/test-client';

const ROUTE = 'PUT /customers/customer-1';

afterEach(async () => {
  await closeClients();
  jest.useRealTimers();
});

describe('command results', () => {
  it.each([
    ['a network error', failConnection],
    ['429', respondWithError(429, 'RATE_LIMITED')],
    ['500', respondWithError(500, 'INTERNAL')],
    ['503', respondWithError(503, 'UNAVAILABLE')],
  ])('resends with the same idempotency key after %s', async (_, responder) => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const { client, server } = await createStubbedClient();
    server.respondOnce(ROUTE, responder);
    const commandId = await client.send(buildCustomerSave());

    jest.advanceTimersByTime(1_000);
    await client.engine.waitUntilIdle();

    const keys = server.getWrites().map(({ headers }) => headers.get('Idempotency-Key'));
    expect(keys).toEqual([commandId, commandId]);
    expect(client.getCommands()).toEqual([]);
  });

  it.each<[number, ErrorCode]>([
    [403, 'LIMIT'],
    [404, 'NOT_FOUND'],
    [409, 'ID_EXISTS'],
    [413, 'PAYLOAD_TOO_LARGE'],
    [422, 'VALIDATION'],
  ])('keeps the content and the reason after %i and a restart', async (status, code) => {
    const { client, server } = await createStubbedClient();
    server.respondOnce(ROUTE, respondWithError(status, code));

    await client.send(buildCustomerSave());
    await client.restart();

    expect(client.views.getRecords('customers')).toMatchObject([
      { name: 'Palm Court Clinic', sync: { state: 'rejected', error: { status, code } } },
    ]);
  });

  it('confirms the deletion of a record that the server lacks', async () => {
    const { client, server } = await createStubbedClient();
    server.respondOnce('DELETE /items/item-1', respondWithError(404, 'NOT_FOUND'));

    await client.send({ operation: 'item.delete', id: 'item-1' });

    expect(client.getCommands()).toEqual([]);
  });

  it('rejects an upload whose file is missing', async () => {
    const { client } = await createStubbedClient();

    await client.send({ operation: 'media.upload', id: 'media-1' });

    expect(client.getCommands()).toMatchObject([{ error: { code: 'FILE_MISSING' } }]);
  });

  it.each([2, 3, 4, 5, 6])('loses no write when storage stops after %i writes', async (count) => {
    const { client, server } = await createStubbedClient();
    const responder = respondWithChanges({ customers: [buildCustomer()] });
    server.respondOnce(ROUTE, responder);
    server.respondOnce(ROUTE, responder);
    client.remainingWriteCount = count;

    await client.send(buildCustomerSave());
    await client.restart();

    expect(client.views.getRecords('customers')).toEqual([buildCustomer()]);
  });
});

describe('waitForOutcome', () => {
  it('resolves with the changed records', async () => {
    const { client, server } = await createStubbedClient();
    server.respondOnce(ROUTE, respondWithChanges({ customers: [buildCustomer()] }));
    const [commandId = ''] = await client.engine.enqueue(buildCustomerSave());

    expect(await client.engine.waitForOutcome(commandId)).toMatchObject({
      status: 'confirmed',
      changeSet: { customers: [{ id: 'customer-1' }] },
    });
  });

  it('resolves with queued before the timeout when offline', async () => {
    const { client } = await createStubbedClient();
    client.setOnline(false);
    const [commandId = ''] = await client.engine.enqueue(buildCustomerSave());

    expect(await client.engine.waitForOutcome(commandId, 2 ** 30)).toEqual({ status: 'queued' });
  });

  it('resolves with queued before the timeout when the server is unreachable', async () => {
    const { client, server } = await createStubbedClient();
    server.isReachable = false;
    const [commandId = ''] = await client.engine.enqueue(buildCustomerSave());

    expect(await client.engine.waitForOutcome(commandId, 2 ** 30)).toEqual({ status: 'queued' });
  });

  it('resolves with queued at the timeout when the server is slow', async () => {
    const { client, server } = await createStubbedClient();
    server.respondOnce(ROUTE, async (_, signal) => {
      if (!signal.aborted) await new Promise((resolve) => (signal.onabort = resolve));
      return failConnection();
    });
    const [commandId = ''] = await client.engine.enqueue(buildCustomerSave());

    expect(await client.engine.waitForOutcome(commandId, 10)).toEqual({ status: 'queued' });
  });
});

describe('pulling', () => {
  it('reports the progress of the first sync', async () => {
    const server = new StubServer();
    for (const id of ['a', 'b', 'c', 'd']) {
      server.publishChanges({ customers: [buildCustomer({ id })] });
    }
    const client = new TestClient({ fetch: server.fetch });
    client.setOnline(false);
    await client.signIn();
    const values = new Set<number>();
    client.engine.changes.subscribe(() => values.add(client.engine.getStatus().firstSyncProgress));

    await client.reconnect();

    expect([...values]).toEqual([0, 0.25, 0.5, 0.75, 1]);
  });

  it.each([0, 1, 2, 3])('skips no record when storage stops after %i writes', async (count) => {
    const { client, server } = await createStubbedClient();
    server.publishChanges({ customers: [buildCustomer()], invoices: [buildIssuedInvoice()] });
    client.remainingWriteCount = count;

    await client.engine.sync();
    await client.restart();

    expect(client.views.getRecords('customers')).toHaveLength(1);
    expect(await client.engine.data.store.readInvoice('invoice-1')).toEqual(buildIssuedInvoice());
  });

  it('is offline while the server is unreachable', async () => {
    const { client, server } = await createStubbedClient();
    server.isReachable = false;

    await client.send(buildCustomerSave());

    expect(client.engine.getStatus()).toMatchObject({ isOnline: false, pendingCount: 1 });
  });

  it('announces server changes once for each advance of the cursor', async () => {
    const { client, server } = await createStubbedClient();
    const listener = jest.fn();
    client.engine.serverChanges.subscribe(listener);
    server.publishChanges({});

    await client.engine.sync();
    await client.engine.sync();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("downloads a snapshot's logo for use offline", async () => {
    const { client, server } = await createStubbedClient();
    const sellerSnapshot = buildBusiness({ logoPath: '/media/logo-1' });
    const pngSignature = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
    server.publishChanges({ invoices: [buildIssuedInvoice({ sellerSnapshot })] });
    server.respondOnce('GET /media/logo-1', () => new Response(pngSignature));

    await client.engine.sync();
    server.isReachable = false;

    const dataUri = await client.engine.media.readImageDataUri('/media/logo-1');
    expect(dataUri).toBe('data:image/png;base64,iVBORw0KGgo=');
  });

  it('completes when the server lacks a logo', async () => {
    const { client, server } = await createStubbedClient();
    server.publishChanges({ business: buildBusiness({ logoPath: '/media/logo-1' }) });
    server.respondOnce('GET /media/logo-1', respondWithError(404, 'NOT_FOUND'));

    await client.engine.sync();

    expect(client.engine.getStatus().lastError).toBeNull();
  });
});
