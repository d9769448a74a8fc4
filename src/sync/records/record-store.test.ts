import type { ChangeSet } from '@/api/schema';
import { buildChangeSet, buildCustomer, buildIssuedInvoice } from '@test/sync/factories';
import { createTestStorage } from '@test/sync/storage';

import { RecordStore } from './record-store';

async function createStore(changes: Partial<ChangeSet> = {}) {
  const { services, storage } = await createTestStorage();
  const store = await RecordStore.load(storage);
  await store.applyChangeSet(buildChangeSet(changes));
  return { disk: services.keyValueStorage, store, reloadStore: () => RecordStore.load(storage) };
}

function buildCustomers(count: number) {
  return Array.from({ length: count }, (_, index) => buildCustomer({ id: `customer-${index}` }));
}

function buildDeletion(changeSeq: number) {
  return buildChangeSet({ deletions: [{ recordType: 'customers', id: 'customer-1', changeSeq }] });
}

it('loads the records of several chunks', async () => {
  const customers = buildCustomers(1_250);
  const { reloadStore } = await createStore({ customers });

  expect((await reloadStore()).getRecords('customers')).toEqual(customers);
});

it.each([
  { changeSeq: 6, expectedName: 'Incoming' },
  { changeSeq: 4, expectedName: 'Stored' },
])('keeps $expectedName when sequence $changeSeq meets 5', async ({ changeSeq, expectedName }) => {
  const { store } = await createStore({
    customers: [buildCustomer({ name: 'Stored', changeSeq: 5 })],
  });

  await store.applyChangeSet(
    buildChangeSet({ customers: [buildCustomer({ name: 'Incoming', changeSeq })] }),
  );

  expect(store.getRecords('customers')).toMatchObject([{ name: expectedName }]);
});

it('removes a deleted record from storage', async () => {
  const { store, reloadStore } = await createStore({ customers: [buildCustomer()] });

  await store.applyChangeSet(buildDeletion(2));

  expect((await reloadStore()).getRecords('customers')).toEqual([]);
});

it('keeps a record that was saved after its deletion', async () => {
  const { store } = await createStore({ customers: [buildCustomer({ changeSeq: 3 })] });

  await store.applyChangeSet(buildDeletion(2));

  expect(store.getRecords('customers')).toHaveLength(1);
});

it('stores a record in one chunk when it is saved again after an unsaved deletion', async () => {
  const { disk, store, reloadStore } = await createStore({ customers: buildCustomers(150) });
  disk.writeError = new Error('The disk is full');
  await expect(store.applyChangeSet(buildDeletion(2))).rejects.toThrow('full');
  disk.writeError = null;
  const { multiSet } = disk;
  disk.multiSet = (entries) => multiSet(entries.slice(-1));

  await store.applyChangeSet(buildChangeSet({ customers: [buildCustomer({ changeSeq: 3 })] }));

  expect((await reloadStore()).getRecords('customers')).toHaveLength(150);
});

it('rewrites one chunk for one change', async () => {
  const { disk, store } = await createStore({ customers: buildCustomers(500) });
  const multiSet = jest.spyOn(disk, 'multiSet');

  await store.applyChangeSet(buildChangeSet({ customers: [buildCustomer({ changeSeq: 2 })] }));

  expect(multiSet.mock.calls.flatMap(([entries]) => entries)).toHaveLength(1);
});

it('lists invoices without their lines', async () => {
  const { reloadStore } = await createStore({ invoices: [buildIssuedInvoice()] });

  const [summary] = (await reloadStore()).getRecords('invoices');

  expect(summary).toMatchObject({ number: 'INV-00001', customerName: 'Palm Court Clinic' });
  expect(summary).not.toHaveProperty('lines');
});

it('reads a full invoice on demand', async () => {
  const invoice = buildIssuedInvoice();
  const { reloadStore } = await createStore({ invoices: [invoice] });

  expect(await (await reloadStore()).readInvoice('invoice-1')).toEqual(invoice);
});

it('stores the changes of a failed write with the next write', async () => {
  const { disk, store, reloadStore } = await createStore();
  const changeSet = buildChangeSet({ invoices: [buildIssuedInvoice()] });
  disk.writeError = new Error('The disk is full');
  await expect(store.applyChangeSet(changeSet)).rejects.toThrow('full');
  disk.writeError = null;

  await store.applyChangeSet(changeSet);

  expect((await reloadStore()).getRecords('invoices')).toHaveLength(1);
});

it('starts again from cursor 0 when a chunk is unreadable', async () => {
  const { disk, store, reloadStore } = await createStore();
  const page = { cursor: 9, hasMore: false, databaseEpoch: 'epoch-1', latestChangeSeq: 9 };
  await store.applyChangePage({ ...buildChangeSet({ customers: [buildCustomer()] }), ...page });
  disk.values.set('dirhami/users/user-1/records/0/chunks/customers/0', '1:AAAA');

  const checkpoint = (await reloadStore()).getCheckpoint();

  expect(checkpoint).toMatchObject({ cursor: 0, hasCompletedFirstSync: false });
});

it("keeps the cursor when a page's records cannot be stored", async () => {
  const { disk, store, reloadStore } = await createStore();
  const { multiSet } = disk;
  disk.multiSet = (entries) =>
    entries.some(([key]) => key.includes('/chunks/'))
      ? Promise.reject(new Error('disk is full'))
      : multiSet(entries);
  const page = { cursor: 9, hasMore: false, databaseEpoch: 'epoch-1', latestChangeSeq: 9 };

  const result = store.applyChangePage({
    ...buildChangeSet({ customers: [buildCustomer()] }),
    ...page,
  });

  await expect(result).rejects.toThrow('disk is full');
  expect((await reloadStore()).getCheckpoint().cursor).toBe(0);
});
