import type { StoredType } from '../records/record-types';
import { BUSINESS_ID, type Command, type CommandOf, type RecordReference } from './commands';

const BUSINESS: RecordReference = { type: 'business', id: BUSINESS_ID };
const BUSINESS_KEY = `business/${BUSINESS_ID}`;
const COUNTERS_KEY = 'counters';

export interface CommandScope {
  record: RecordReference | null;
  /** What the command writes. Of two commands with one key, the later supersedes the earlier. */
  key: string;
  /** The keys of other writes that must reach the server first. */
  requiredKeys: string[];
  isDeletion?: boolean;
}

export function getMediaPath(mediaId: string): string {
  return `/media/${mediaId}`;
}

function getKeys(type: StoredType, ...ids: (string | null | undefined)[]): string[] {
  return ids.flatMap((id) => (id ? `${type}/${id}` : []));
}

function getMediaKeys(path: string | null | undefined): string[] {
  return path ? [path] : [];
}

function createSaveScope(type: StoredType, id: string, requiredKeys: string[] = []): CommandScope {
  return { record: { type, id }, key: `${type}/${id}`, requiredKeys };
}

function createDeletionScope(type: StoredType, id: string): CommandScope {
  return { ...createSaveScope(type, id), isDeletion: true };
}

/** The scope of a command that acts on an existing record and does not replace its content. */
function createActionScope(
  record: RecordReference,
  key: string,
  requiredKeys: string[] = [],
): CommandScope {
  return { record, key, requiredKeys: [...getKeys(record.type, record.id), ...requiredKeys] };
}

function getDraftKeys(draft: CommandOf<'invoice.saveDraft'>['body']): string[] {
  const itemIds = draft.lines.map((line) => line.itemId);
  return [...getKeys('customers', draft.customerId), ...getKeys('items', ...itemIds)];
}

export function getCommandScope(command: Command): CommandScope {
  switch (command.operation) {
    case 'business.save':
      return createSaveScope('business', BUSINESS_ID, getMediaKeys(command.body.logoPath));
    case 'business.advanceCounters':
      return createActionScope(BUSINESS, COUNTERS_KEY);
    case 'customer.save':
      return createSaveScope('customers', command.id);
    case 'item.save':
      return createSaveScope('items', command.id);
    case 'supplier.save':
      return createSaveScope('suppliers', command.id);
    case 'expense.save':
      return createSaveScope('expenses', command.id, [
        ...getKeys('suppliers', command.body.supplierId),
        ...getMediaKeys(command.body.receiptImagePath),
      ]);
    case 'invoice.saveDraft':
      return createSaveScope('invoices', command.id, getDraftKeys(command.body));
    case 'invoice.issue': {
      const requiredKeys = [...getDraftKeys(command.body), BUSINESS_KEY, COUNTERS_KEY];
      return createSaveScope('invoices', command.id, requiredKeys);
    }
    case 'customer.delete':
      return createDeletionScope('customers', command.id);
    case 'item.delete':
      return createDeletionScope('items', command.id);
    case 'supplier.delete':
      return createDeletionScope('suppliers', command.id);
    case 'expense.delete':
      return createDeletionScope('expenses', command.id);
    case 'invoice.deleteDraft':
      return createDeletionScope('invoices', command.id);
    case 'invoice.void':
    case 'invoice.markShared': {
      const key = `${command.operation}/${command.id}`;
      return createActionScope({ type: 'invoices', id: command.id }, key);
    }
    case 'payment.record':
    case 'creditNote.issue': {
      const type = command.operation === 'payment.record' ? 'payments' : 'creditNotes';
      const invoice = { type: 'invoices', id: command.body.invoiceId } as const;
      return createActionScope(invoice, `${type}/${command.body.id}`, [COUNTERS_KEY]);
    }
    case 'payment.reverse':
      return createActionScope({ type: 'payments', id: command.id }, `reversal/${command.id}`);
    case 'media.upload':
      return { record: null, key: getMediaPath(command.id), requiredKeys: [] };
  }
}
