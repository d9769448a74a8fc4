import {
  buildBusiness,
  buildCustomer,
  buildExpense,
  buildIssuedInvoice,
  buildPayment,
  buildPaymentCommand,
} from '@test/sync/factories';
import { respondWithError, StubServer } from '@test/sync/stub-server';
import { closeClients, createStubbedClient, type TestClient } from '@test/sync/test-client';

const COUNTERS_ROUTE = 'POST /business/counters';

afterEach(closeClients);

/** The first change holds INV-00001; the second holds INV-00002 and RCT-00001. */
async function createOfflineClient() {
  const server = new StubServer();
  server.publishChanges({
    business: buildBusiness({ nextInvoiceSeq: 2 }),
    invoices: [buildIssuedInvoice()],
  });
  server.publishChanges({
    business: buildBusiness({ nextInvoiceSeq: 3, nextReceiptSeq: 2, changeSeq: 2 }),
    invoices: [buildIssuedInvoice({ id: 'invoice-2', number: 'INV-00002', changeSeq: 2 })],
    payments: [buildPayment({ changeSeq: 2 })],
  });
  const { client } = await createStubbedClient(server);
  client.setOnline(false);
  await client.send(buildPaymentCommand({ id: 'payment-2' }));
  return { client, server };
}

function getLostNumbers(client: TestClient) {
  return client.engine.data.recovery.getLostDocuments().map(({ number }) => number);
}

it('replaces the records with those of the restored database', async () => {
  const { client, server } = await createOfflineClient();
  server.restoreDatabase(1);

  await client.reconnect();

  expect(client.views.getRecords('invoices')).toMatchObject([{ number: 'INV-00001' }]);
});

it('advances the counters before it sends a queued payment', async () => {
  const { client, server } = await createOfflineClient();
  server.restoreDatabase(1);

  await client.reconnect();

  expect(server.getWrites()).toMatchObject([
    {
      route: COUNTERS_ROUTE,
      body: '{"nextInvoiceSeq":3,"nextReceiptSeq":2,"nextCreditNoteSeq":1}',
    },
    { route: 'POST /payments' },
  ]);
});

it('holds a queued payment while the counters are rejected', async () => {
  const { client, server } = await createOfflineClient();
  server.restoreDatabase(1);
  server.respondOnce(COUNTERS_ROUTE, respondWithError(409, 'EPOCH_NOT_ROTATED'));

  await client.reconnect();

  expect(client.getCommands().map(({ state }) => state)).toEqual(['rejected', 'held']);
});

it('leaves the counters alone when nothing was lost', async () => {
  const { client, server } = await createOfflineClient();
  server.restoreDatabase(2);

  await client.reconnect();

  expect(server.getWriteRoutes()).toEqual(['POST /payments']);
  expect(getLostNumbers(client)).toEqual([]);
});

it('saves a lost business before its counters', async () => {
  const { client, server } = await createOfflineClient();
  server.restoreDatabase(0);

  await client.reconnect();

  expect(server.getWriteRoutes()).toEqual(['PUT /business', COUNTERS_ROUTE, 'POST /payments']);
});

it('forgets dismissed documents', async () => {
  const { client, server } = await createOfflineClient();
  server.restoreDatabase(1);
  await client.reconnect();

  await client.engine.dismissLostDocuments();
  await client.restart();

  expect(getLostNumbers(client)).toEqual([]);
});

it.each(Array.from({ length: 26 }, (_, writeCount) => writeCount))(
  'reports the lost documents and protects their numbers after a restart at write %i',
  async (writeCount) => {
    const { client, server } = await createOfflineClient();
    server.restoreDatabase(1);
    client.remainingWriteCount = writeCount;

    await client.reconnect();
    await client.restart();

    expect(getLostNumbers(client)).toEqual(['INV-00002', 'RCT-00001']);
    expect([...new Set(server.getWriteRoutes())]).toEqual([COUNTERS_ROUTE, 'POST /payments']);
    expect(client.getCommands()).toEqual([]);
  },
);

it.each(Array.from({ length: 22 }, (_, writeCount) => writeCount))(
  'saves a lost record again, but not a deleted one, after a restart at write %i',
  async (writeCount) => {
    const server = new StubServer();
    server.publishChanges({ customers: [buildCustomer()], expenses: [buildExpense()] });
    const { client } = await createStubbedClient(server);
    server.restoreDatabase(0);
    server.publishChanges({
      deletions: [{ recordType: 'customers', id: 'customer-1', changeSeq: 2 }],
    });
    server.publishChanges({});
    client.remainingWriteCount = writeCount;

    await client.engine.sync();
    await client.restart();

    expect([...new Set(server.getWriteRoutes())]).toEqual(['PUT /expenses/expense-1']);
  },
);
