// The confirmed writes that a phone can repeat after a restore: records that the server lacks,
// reversals and voids. Numbered documents cannot be repeated, so they are reported instead.
import { getCommandScope } from '../outbox/command-scope';
import type { Command } from '../outbox/commands';
import type { RecordStore } from '../records/record-store';
import { UnreadableValueError } from '../storage/encrypted-storage';

async function listDraftSaves(store: RecordStore): Promise<Command[]> {
  const commands: Command[] = [];
  for (const { id } of store.getRecords('invoices').filter(({ issuedAt }) => !issuedAt)) {
    try {
      commands.push({ operation: 'invoice.saveDraft', id, body: await store.readInvoice(id) });
    } catch (error) {
      // One damaged draft must not stop the recovery of everything else.
      if (!(error instanceof UnreadableValueError)) throw error;
    }
  }
  return commands;
}

function listReversals(store: RecordStore): Command[] {
  return store
    .getRecords('payments')
    .flatMap(({ id, reversedOn: date, reversalReason: reason }) =>
      date && reason ? { operation: 'payment.reverse', id, body: { date, reason } } : [],
    );
}

function listVoids(store: RecordStore): Command[] {
  return store
    .getRecords('invoices')
    .flatMap(({ id, voidedAt }) => (voidedAt ? { operation: 'invoice.void', id } : []));
}

/** The commands that reproduce the content of `store`, each after those that it needs. */
export async function listRepeatableWrites(store: RecordStore): Promise<Command[]> {
  return [
    ...store
      .getRecords('customers')
      .map((body): Command => ({ operation: 'customer.save', id: body.id, body })),
    ...store
      .getRecords('items')
      .map((body): Command => ({ operation: 'item.save', id: body.id, body })),
    ...store
      .getRecords('suppliers')
      .map((body): Command => ({ operation: 'supplier.save', id: body.id, body })),
    ...store
      .getRecords('expenses')
      .map((body): Command => ({ operation: 'expense.save', id: body.id, body })),
    ...(await listDraftSaves(store)),
    ...listReversals(store),
    ...listVoids(store),
  ];
}

/** `store` holds the restored server's records. */
export function isLostWrite(command: Command, store: RecordStore): boolean {
  if (command.operation === 'payment.reverse') {
    return store.getRecord('payments', command.id)?.reversedOn === null;
  }
  if (command.operation === 'invoice.void') {
    const invoice = store.getRecord('invoices', command.id);
    return Boolean(invoice?.issuedAt && !invoice.voidedAt);
  }
  const { record } = getCommandScope(command);
  return record !== null && !store.getRecord(record.type, record.id);
}
