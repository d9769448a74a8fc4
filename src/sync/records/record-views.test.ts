import type { ChangeSet } from '@/api/schema';
import {
  buildBusiness,
  buildCustomer,
  buildCustomerSave,
  buildDraft,
  buildDraftSave,
  buildExpense,
  buildExpenseSave,
  buildIssuedInvoice,
  buildPayment,
  buildPaymentCommand,
  BUSINESS_INPUT,
  INVOICE_INPUT,
  ISSUE_INPUT,
} from '@test/sync/factories';
import { failConnection, respondWithError, StubServer } from '@test/sync/stub-server';
import { closeClients, createStubbedClient } from '@test/sync/test-client';

import { createIssueCommands } from '../outbox/commands';
import { calculatePayableBalance } from './payable-balance';
import type { RecordViews } from './record-views';

afterEach(closeClients);

async function createOfflineClient(changes: Partial<ChangeSet> = {}) {
  const server = new StubServer();
  server.publishChanges({ business: buildBusiness(), ...changes });
  const { client } = await createStubbedClient(server);
  client.setOnline(false);
  return { client, server, views: client.views };
}

describe('queued commands', () => {
  it('shows a new record as pending', async () => {
    const { client, views } = await createOfflineClient();

    await client.send(buildCustomerSave());

    expect(views.getRecords('customers')).toMatchObject([
      { name: 'Palm Court Clinic', email: null, archived: false, sync: { state: 'pending' } },
    ]);
  });

  it('shows a profile edit on the business', async () => {
    const { client, views } = await createOfflineClient();

    await client.send({
      operation: 'business.save',
      body: { ...BUSINESS_INPUT, tradeName: 'New' },
    });

    expect(views.getBusiness()).toMatchObject({ tradeName: 'New', sync: { state: 'pending' } });
  });

  it('calculates the totals of a draft', async () => {
    const { client, views } = await createOfflineClient();

    await client.send(buildDraftSave());

    expect(views.getRecords('invoices')).toMatchObject([
      { subtotalFils: 20000, vatFils: 1000, totalFils: 21000 },
    ]);
  });

  it('refuses a draft whose totals cannot be calculated', async () => {
    const { client, views } = await createOfflineClient();
    const lines = INVOICE_INPUT.lines.map((line) => ({ ...line, quantity: '' }));

    await expect(client.send(buildDraftSave({ lines }))).rejects.toThrow('Invalid argument');

    expect(views.getRecords('invoices')).toEqual([]);
  });

  it('shows an issue as a draft without a number', async () => {
    const { client, views } = await createOfflineClient();

    await client.send(...createIssueCommands('invoice-1', ISSUE_INPUT));

    expect(views.getRecords('invoices')).toMatchObject([
      { status: 'draft', number: null, balanceFils: 0 },
    ]);
  });

  it('leaves the balance and receipts unchanged by a payment', async () => {
    const { client, views } = await createOfflineClient({ invoices: [buildIssuedInvoice()] });

    await client.send(buildPaymentCommand());

    expect(views.getRecord('invoices', 'invoice-1')?.balanceFils).toBe(21000);
    expect(views.getRecords('payments')).toEqual([]);
  });

  it('hides a deleted record', async () => {
    const { client, views } = await createOfflineClient({ customers: [buildCustomer()] });

    await client.send({ operation: 'customer.delete', id: 'customer-1' });

    expect(views.getRecords('customers')).toEqual([]);
    expect(views.getRecord('customers', 'customer-1')).toBeNull();
  });

  it('shows a record again when its deletion is rejected', async () => {
    const { client, server, views } = await createOfflineClient({ customers: [buildCustomer()] });
    const responder = respondWithError(409, 'CUSTOMER_HAS_INVOICES');
    server.respondOnce('DELETE /customers/customer-1', responder);
    await client.send({ operation: 'customer.delete', id: 'customer-1' });

    await client.reconnect();

    expect(views.getRecords('customers')).toMatchObject([
      { sync: { state: 'rejected', error: { code: 'CUSTOMER_HAS_INVOICES' } } },
    ]);
  });

  it('keeps a pending edit over a downloaded one', async () => {
    const { client, server, views } = await createOfflineClient({ customers: [buildCustomer()] });
    await client.send(buildCustomerSave('customer-1', 'Local edit'));
    server.publishChanges({ customers: [buildCustomer({ name: 'Remote edit', changeSeq: 2 })] });
    server.respondOnce('PUT /customers/customer-1', failConnection);

    await client.reconnect();

    expect(views.getRecord('customers', 'customer-1')?.name).toBe('Local edit');
  });

  it('does not apply a draft edit to an invoice that another device issued', async () => {
    const { client, views } = await createOfflineClient({ invoices: [buildIssuedInvoice()] });

    await client.send(buildDraftSave({ lines: [] }));

    expect(views.getRecords('invoices')).toMatchObject([{ number: 'INV-00001', totalFils: 21000 }]);
  });

  it('renames the customer on drafts and not on issued invoices', async () => {
    const { client, views } = await createOfflineClient({
      customers: [buildCustomer()],
      invoices: [buildIssuedInvoice(), buildDraft({ id: 'invoice-2', customerId: 'customer-1' })],
    });

    await client.send(buildCustomerSave('customer-1', 'Renamed'));

    const names = views.getRecords('invoices').map((invoice) => invoice.customerName);
    expect(names).toEqual(['Palm Court Clinic', 'Renamed']);
  });
});

describe('identity', () => {
  it('keeps a list with pending records when another type changes', async () => {
    const { client, views } = await createOfflineClient({ invoices: [buildDraft({ id: 'old' })] });
    await client.send(buildDraftSave());
    const invoices = views.getRecords('invoices');

    await client.send(buildExpenseSave());

    expect(views.getRecords('invoices')).toBe(invoices);
  });

  it('keeps a record when another record of its type changes', async () => {
    const { client, views } = await createOfflineClient({ expenses: [buildExpense()] });
    const expense = views.getRecord('expenses', 'expense-1');

    await client.send(buildExpenseSave({}, 'expense-2'));

    expect(views.getRecords('expenses')[0]).toBe(expense);
  });
});

describe('calculatePayableBalance', () => {
  function getPayableBalance(views: RecordViews) {
    const invoice = views.getRecord('invoices', 'invoice-1');
    return invoice && calculatePayableBalance(invoice, views.getRecords('payments'));
  }

  it('subtracts a queued payment', async () => {
    const { client, views } = await createOfflineClient({ invoices: [buildIssuedInvoice()] });

    await client.send(buildPaymentCommand());

    expect(getPayableBalance(views)).toBe(11000);
  });

  it('counts a payment once when it is both queued and confirmed', async () => {
    const { client, views } = await createOfflineClient({
      invoices: [buildIssuedInvoice({ paidFils: 10000, balanceFils: 11000 })],
      payments: [buildPayment()],
    });

    await client.send(buildPaymentCommand());

    expect(getPayableBalance(views)).toBe(11000);
  });
});
