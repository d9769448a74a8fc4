import { randomUUID } from 'node:crypto';

import { unwrapResponse, type Fetch } from '@/api';
import { createIssueCommands } from '@/sync/outbox/commands';
import { startDevServer, type DevServer } from '@test/dev-server';
import { createEmailAddress, TestAccount } from '@test/test-account';

import {
  buildCustomerSave,
  buildDraftSave,
  buildExpenseSave,
  buildPaymentCommand,
  BUSINESS_INPUT,
  INVOICE_INPUT,
  ISSUE_INPUT,
} from './factories';
import { createRealClient, signInWithCode } from './real-client';
import { closeClients, waitUntil, type TestClient } from './test-client';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

let server: DevServer;

beforeAll(async () => {
  server = await startDevServer();
});
afterEach(closeClients);
afterAll(() => server.stop());

async function queueExpenseWithPhoto(client: TestClient) {
  const { path, uploadCommand } = await client.saveImage(ONE_PIXEL_PNG);
  await client.send(uploadCommand, buildExpenseSave({ receiptImagePath: path }, randomUUID()));
  return path;
}

/** Every record, without the fields that the server assigns. */
function listRecordContents({ views }: TestClient) {
  const types = ['customers', 'items', 'suppliers', 'expenses', 'invoices'] as const;
  const records = [views.getBusiness(), ...types.flatMap((type) => views.getRecords(type))];
  const assignedFields = { id: null, changeSeq: null, createdAt: null, sync: null };
  return records.map((record) => ({ ...record, ...assignedFields }));
}

it('shows pending records as the server then stores them', async () => {
  const client = await createRealClient({ apiUrl: server.apiUrl, email: createEmailAddress() });
  const [customerId, supplierId] = [randomUUID(), randomUUID()];
  client.setOnline(false);
  await client.send(
    { operation: 'business.save', body: BUSINESS_INPUT },
    buildCustomerSave(customerId),
    { operation: 'item.save', id: randomUUID(), body: { name: 'Haircut', unitPriceFils: 9000 } },
    { operation: 'supplier.save', id: supplierId, body: { name: 'Gulf Paper' } },
    buildExpenseSave({ supplierId, category: 'entertainment' }, randomUUID()),
    buildDraftSave({ customerId }, randomUUID()),
  );
  const pendingRecords = listRecordContents(client);

  await client.reconnect();

  expect(client.getCommands()).toEqual([]);
  expect(listRecordContents(client)).toEqual(pendingRecords);
});

it('completes an issue, payment, reversal and credit note that were queued offline', async () => {
  const client = await createRealClient(await TestAccount.create(server.apiUrl));
  const [invoiceId, paymentId] = [randomUUID(), randomUUID()];
  const date = '2026-01-06';
  client.setOnline(false);
  await client.send(
    ...createIssueCommands(invoiceId, ISSUE_INPUT),
    { operation: 'invoice.markShared', id: invoiceId },
    buildPaymentCommand({ id: paymentId, invoiceId }),
    { operation: 'payment.reverse', id: paymentId, body: { date, reason: 'Entry error' } },
    {
      operation: 'creditNote.issue',
      body: { id: randomUUID(), invoiceId, date, reason: 'cancelled' },
    },
  );

  await client.reconnect();

  expect(client.getCommands()).toEqual([]);
  expect(client.views.getRecords('invoices')).toMatchObject([
    { number: 'INV-00001', status: 'credited', firstSharedAt: expect.any(String) },
  ]);
});

it('records one payment when its response is lost', async () => {
  const account = await TestAccount.create(server.apiUrl);
  const invoice = await account.issueInvoice();
  let paymentRequestCount = 0;
  const loseFirstPaymentResponse: Fetch = async (request, init) => {
    const response = await fetch(request, init);
    const isPayment = request.url.endsWith('/payments');
    if (isPayment && ++paymentRequestCount === 1) throw new TypeError('fetch failed');
    return response;
  };
  const client = await createRealClient(account, loseFirstPaymentResponse);

  await client.send(
    buildPaymentCommand({ id: randomUUID(), invoiceId: invoice.id, date: invoice.issueDate }),
  );
  await client.engine.sync();

  expect(paymentRequestCount).toBe(2);
  expect(client.getCommands()).toEqual([]);
  expect(client.views.getRecords('payments')).toMatchObject([{ receiptNumber: 'RCT-00001' }]);
  expect(client.views.getRecord('invoices', invoice.id)?.balanceFils).toBe(11000);
});

it('syncs the expenses around a rejected issue and keeps its draft after a restart', async () => {
  const account = await TestAccount.create(server.apiUrl);
  await account.issueInvoices(10);
  const client = await createRealClient(account);

  await client.send(
    buildExpenseSave({}, randomUUID()),
    ...createIssueCommands(randomUUID(), ISSUE_INPUT),
    buildExpenseSave({}, randomUUID()),
  );
  await client.restart();

  expect(client.engine.data.store.getRecords('expenses')).toHaveLength(2);
  expect(client.views.getRecords('invoices').filter(({ number }) => !number)).toMatchObject([
    { status: 'draft', totalFils: 21000, sync: { error: { code: 'LIMIT' } } },
  ]);
});

it('delivers an expense and its photo once after a 401, a restart and a sign-in', async () => {
  const account = await TestAccount.create(server.apiUrl);
  const client = await createRealClient(account);
  client.setOnline(false);
  const path = await queueExpenseWithPhoto(client);
  await unwrapResponse(client.manager.getState().api.POST('/auth/sign-out'));
  await client.reconnect();
  await waitUntil(() => client.getSessionStatus() === 'expired');

  await client.restart();
  await signInWithCode(client, account.email);

  const secondClient = await createRealClient(account);
  expect(secondClient.views.getRecords('expenses')).toMatchObject([{ receiptImagePath: path }]);
  expect(await secondClient.engine.media.readImageDataUri(path)).toMatch(/^data:image\/png;/);
});

it('shows a write on a second device through the WebSocket', async () => {
  const account = await TestAccount.create(server.apiUrl);
  const client = await createRealClient(account);

  await account.createCustomer({ name: 'Marina Bakery' });

  await waitUntil(() => client.views.getRecords('customers').length > 0);
  expect(client.views.getRecords('customers')).toMatchObject([{ name: 'Marina Bakery' }]);
});

it('keeps an edit to a draft that another device issued', async () => {
  const account = await TestAccount.create(server.apiUrl);
  const client = await createRealClient(account);
  const invoiceId = randomUUID();
  client.setOnline(false);
  await client.send(buildDraftSave({ notes: 'Offline edit' }, invoiceId));
  await account.sendRequest('POST', `/invoices/${invoiceId}/issue`, ISSUE_INPUT);

  await client.reconnect();

  expect(client.views.getRecord('invoices', invoiceId)).toMatchObject({
    number: 'INV-00001',
    notes: null,
    sync: {
      error: { code: 'INVOICE_ALREADY_ISSUED' },
      rejectedCommand: { command: { body: { ...INVOICE_INPUT, notes: 'Offline edit' } } },
    },
  });
});

it("keeps a draft's dates through the outbox and the server", async () => {
  const client = await createRealClient(await TestAccount.create(server.apiUrl));
  const dates = { issueDate: '2027-04-01', supplyDate: '2027-04-01', dueDate: '2027-04-01' };

  await client.send(buildDraftSave(dates, randomUUID()));

  expect(client.engine.data.store.getRecords('invoices')).toMatchObject([dates]);
});

it('stores no name, email address or TRN as plaintext', async () => {
  const account = await TestAccount.create(server.apiUrl);
  await account.issueInvoice({ customerId: await account.createCustomer() });
  const client = await createRealClient(account);
  client.setOnline(false);

  await client.send(buildCustomerSave(randomUUID(), 'Marina Bakery'));

  const storedText = [...client.services.keyValueStorage.values].join();
  expect(storedText).not.toMatch(/Noor Studio|Palm Court|Marina Bakery|example\.com|1876543214/);
});
