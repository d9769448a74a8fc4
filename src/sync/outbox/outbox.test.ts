import {
  buildCustomerSave,
  buildDraftSave,
  buildExpenseSave,
  ISSUE_INPUT,
} from '@test/sync/factories';
import { failConnection, respondWithError } from '@test/sync/stub-server';
import { closeClients, createStubbedClient } from '@test/sync/test-client';

import { createIssueCommands } from './commands';

afterEach(closeClients);

const CUSTOMER_ROUTE = 'PUT /customers/customer-1';
const DRAFT_ROUTE = 'PUT /invoices/invoice-1';

/** The server rejects a customer, which holds the draft that names it. */
async function createClientWithHeldDraft() {
  const { client, server } = await createStubbedClient();
  server.respondOnce(CUSTOMER_ROUTE, respondWithError(403, 'LIMIT'));
  const customerCommandId = await client.send(buildCustomerSave());
  const draftCommandId = await client.send(buildDraftSave({ customerId: 'customer-1' }));
  server.requests.length = 0;
  return { client, server, customerCommandId, draftCommandId };
}

describe('enqueue', () => {
  it('keeps commands in order across a restart', async () => {
    const { client, server } = await createStubbedClient();
    client.setOnline(false);
    await client.send(buildCustomerSave());
    await client.send(buildDraftSave());

    await client.restart();
    await client.reconnect();

    expect(server.getWriteRoutes()).toEqual([CUSTOMER_ROUTE, DRAFT_ROUTE]);
  });

  it.each([0, 1, 2])('stores no command when storage fails after %i writes', async (writeCount) => {
    const { client } = await createStubbedClient();
    client.setOnline(false);
    client.remainingWriteCount = writeCount;

    await expect(client.send(buildCustomerSave(), buildDraftSave())).rejects.toThrow('interrupted');

    expect(client.getCommands()).toEqual([]);
    await client.restart();
    expect(client.getCommands()).toEqual([]);
  });

  it('omits the sync field of a record that is used as a body', async () => {
    const { client, server } = await createStubbedClient();
    const body = { name: 'Palm Court Clinic', sync: { state: 'pending' } };

    await client.send({ operation: 'customer.save', id: 'customer-1', body });

    expect(server.getWrites()[0]?.body).toBe('{"name":"Palm Court Clinic"}');
  });
});

describe('cancel', () => {
  it('withdraws a command while the server is unreachable', async () => {
    const { client, server } = await createStubbedClient();
    server.isReachable = false;
    const commandId = await client.send(buildCustomerSave());

    expect(await client.engine.discard(commandId)).toBe(true);
    expect(client.getCommands()).toEqual([]);
  });

  it('refuses a command whose response was lost, also after a restart', async () => {
    const { client, server } = await createStubbedClient();
    server.respondOnce(CUSTOMER_ROUTE, failConnection);
    const commandId = await client.send(buildCustomerSave());
    client.setOnline(false);
    await client.restart();

    expect(await client.engine.discard(commandId)).toBe(false);
  });
});

describe('a rejected command', () => {
  it('holds only its dependants', async () => {
    const { client, server } = await createClientWithHeldDraft();

    await client.send(buildExpenseSave());

    expect(server.getWriteRoutes()).toEqual(['PUT /expenses/expense-1']);
    expect(client.getCommands().map(({ state }) => state)).toEqual(['rejected', 'held']);
  });

  it('is the outcome of the command that it holds', async () => {
    const { client, customerCommandId, draftCommandId } = await createClientWithHeldDraft();

    expect(await client.engine.waitForOutcome(draftCommandId)).toMatchObject({
      status: 'rejected',
      error: { code: 'LIMIT' },
      commandId: customerCommandId,
    });
  });

  it('is sent with its dependants on retry', async () => {
    const { client, server, customerCommandId } = await createClientWithHeldDraft();

    await client.engine.retry(customerCommandId);
    await client.engine.waitUntilIdle();

    expect(server.getWriteRoutes()).toEqual([CUSTOMER_ROUTE, DRAFT_ROUTE]);
  });

  it('is replaced by a new save, which goes before the dependants', async () => {
    const { client, server } = await createClientWithHeldDraft();

    await client.send(buildCustomerSave('customer-1', 'Corrected'));

    expect(server.getWrites()).toMatchObject([
      { route: CUSTOMER_ROUTE, body: '{"name":"Corrected"}' },
      { route: DRAFT_ROUTE },
    ]);
    expect(client.getCommands()).toEqual([]);
  });

  it('gives way to a later save that was already queued', async () => {
    const { client, server } = await createStubbedClient();
    server.respondOnce(CUSTOMER_ROUTE, respondWithError(422, 'VALIDATION'));

    await client.send(
      buildCustomerSave(),
      buildDraftSave({ customerId: 'customer-1' }),
      buildCustomerSave('customer-1', 'Corrected'),
    );

    expect(server.getWriteRoutes()).toEqual([CUSTOMER_ROUTE, CUSTOMER_ROUTE, DRAFT_ROUTE]);
    expect(client.getCommands()).toEqual([]);
  });

  it('marks its dependants as rejected when it is discarded', async () => {
    const { client, customerCommandId } = await createClientWithHeldDraft();

    await client.engine.discard(customerCommandId);

    expect(client.views.getRecords('invoices')).toMatchObject([
      { sync: { state: 'rejected', error: { code: 'DEPENDENCY_DISCARDED' } } },
    ]);
  });

  it('holds nothing when it is a deletion', async () => {
    const { client, server } = await createStubbedClient();
    const route = 'DELETE /customers/customer-1';
    server.respondOnce(route, respondWithError(409, 'CUSTOMER_HAS_INVOICES'));
    await client.send({ operation: 'customer.delete', id: 'customer-1' });

    await client.send(buildDraftSave({ customerId: 'customer-1' }));

    expect(server.getWriteRoutes()).toEqual([route, DRAFT_ROUTE]);
  });
});

describe('a rejected issue', () => {
  it('stays visible when a save of the draft was already queued', async () => {
    const { client, server } = await createStubbedClient();
    server.respondOnce('POST /invoices/invoice-1/issue', respondWithError(403, 'LIMIT'));

    await client.send(...createIssueCommands('invoice-1', ISSUE_INPUT), buildDraftSave());

    expect(client.views.getRecord('invoices', 'invoice-1')?.sync?.error?.code).toBe('LIMIT');
  });
});

describe('a rejected upload', () => {
  async function createClientWithRejectedUpload() {
    const { client, server } = await createStubbedClient();
    server.respondOnce('POST /media', respondWithError(422, 'INVALID_IMAGE'));
    const { path, uploadCommand } = await client.saveImage();
    await client.send(uploadCommand, buildExpenseSave({ receiptImagePath: path }));
    return client;
  }

  it('appears on the record that uses the image', async () => {
    const client = await createClientWithRejectedUpload();

    expect(client.views.getRecords('expenses')).toMatchObject([
      { sync: { state: 'rejected', error: { code: 'INVALID_IMAGE' } } },
    ]);
  });

  it('is removed when the record is saved without the image', async () => {
    const client = await createClientWithRejectedUpload();

    await client.send(buildExpenseSave());

    expect(client.getCommands()).toEqual([]);
  });
});
