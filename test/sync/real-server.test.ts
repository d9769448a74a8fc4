/** @jest-environment <rootDir>/test/sync/utc-minus-8-environment.js */
import { randomUUID } from 'node:crypto';

import { unwrapResponse, type Fetch } from '@/api';
import type { BusinessInput } from '@/api/schema';
import { addDays, fromLocalDate, getToday } from '@/domain/dates';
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
  ONE_PIXEL_PNG,
} from './factories';
import { createRealClient, signInWithCode } from './real-client';
import { closeClients, waitUntil, type TestClient } from './test-client';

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

it('keeps the date of a draft that is saved at UTC−8', async () => {
  const client = await createRealClient(await TestAccount.create(server.apiUrl));
  const now = new Date('2027-03-31T20:30:00Z');
  const today = getToday(now);

  await client.send(
    buildDraftSave({ issueDate: today, dueDate: addDays(today, 14) }, randomUUID()),
  );
  await client.restart();

  expect([now.getTimezoneOffset(), fromLocalDate(now)]).toEqual([480, '2027-03-31']);
  expect(client.engine.data.store.getRecords('invoices')).toMatchObject([
    { issueDate: '2027-04-01', dueDate: '2027-04-15' },
  ]);
});

it('completes the deletion of a record whose save the server rejected', async () => {
  const client = await createRealClient(await TestAccount.create(server.apiUrl));
  const id = randomUUID();
  await client.send(buildExpenseSave({ supplierId: randomUUID() }, id));

  await client.send({ operation: 'expense.delete', id });

  expect(client.getCommands()).toEqual([]);
  expect(client.views.getRecords('expenses')).toEqual([]);
});

it('restores a deleted record on both devices when a later save arrives', async () => {
  const account = await TestAccount.create(server.apiUrl);
  const id = await account.createCustomer();
  const [editor, deleter] = [await createRealClient(account), await createRealClient(account)];
  editor.setOnline(false);
  await editor.send(buildCustomerSave(id, 'Edited offline'));
  await deleter.send({ operation: 'customer.delete', id });

  await editor.reconnect();
  await deleter.engine.sync();

  expect(editor.views.getRecords('customers')).toMatchObject([{ name: 'Edited offline' }]);
  expect(deleter.views.getRecords('customers')).toEqual(editor.views.getRecords('customers'));
});

it('does not restore a deleted record when a save is only resent', async () => {
  const account = await TestAccount.create(server.apiUrl);
  const id = randomUUID();
  let saveCount = 0;
  const client = await createRealClient(account, async (request, init) => {
    const response = await fetch(request, init);
    if (request.method !== 'PUT' || ++saveCount > 1) return response;
    await account.sendRequest('DELETE', `/customers/${id}`);
    throw new TypeError('fetch failed');
  });

  await client.send(buildCustomerSave(id));
  await client.restart();

  expect(saveCount).toBe(2);
  expect(client.views.getRecords('customers')).toEqual([]);
});

describe('a business save that is built from the pending profile', () => {
  function saveBusinessChanges(client: TestClient, changes: Partial<BusinessInput>) {
    const body = { ...client.views.getBusiness()!, ...changes };
    return client.send({ operation: 'business.save', body });
  }

  it('keeps the changes of the rejected save that it replaces', async () => {
    const client = await createRealClient(await TestAccount.create(server.apiUrl));
    await saveBusinessChanges(client, { tradeName: 'Noor Atelier', iban: 'invalid' });

    await saveBusinessChanges(client, { iban: null });

    expect(client.getCommands()).toEqual([]);
    expect(client.engine.data.store.getBusiness()?.tradeName).toBe('Noor Atelier');
  });

  it('succeeds after another device fixed the first invoice number', async () => {
    const account = await TestAccount.create(server.apiUrl);
    const client = await createRealClient(account);
    client.setOnline(false);
    await saveBusinessChanges(client, { defaultTemplate: 4 });
    await account.sendRequest('PUT', '/business', { ...BUSINESS_INPUT, firstInvoiceSeq: 500 });
    await account.issueInvoice();
    await client.reconnect();

    await saveBusinessChanges(client, {});

    expect(client.getCommands()).toEqual([]);
    expect(client.views.getBusiness()).toMatchObject({ defaultTemplate: 4, nextInvoiceSeq: 501 });
  });
});
