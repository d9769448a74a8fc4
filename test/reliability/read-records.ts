import { STORED_TYPES } from '@/sync/records/record-types';
import type { TestClient } from '@test/sync/test-client';

/** Every confirmed record on the phone, sorted by id, and each invoice with its lines. */
export async function readAllRecords(client: TestClient) {
  const { store } = client.engine.data;
  const records = STORED_TYPES.flatMap((type): { id: string }[] => [...store.getRecords(type)]);
  const invoiceIds = store.getRecords('invoices').map(({ id }) => id);
  return {
    records: records.sort((left, right) => left.id.localeCompare(right.id)),
    fullInvoices: await Promise.all(invoiceIds.sort().map((id) => store.readInvoice(id))),
  };
}
