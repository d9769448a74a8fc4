import { ApiError, unwrapResponse, type ApiClient } from '@/api';
import type { ChangeSet, operations } from '@/api/schema';

import { getCommandScope } from '../outbox/command-scope';
import type { Command, CommandError, CommandOf, OutboxEntry } from '../outbox/commands';
import { MissingFileError, type MediaStore } from './media-store';

/** Client errors that say nothing about the command itself. */
const TRANSIENT_STATUSES = [401, 408, 429];

export const EMPTY_CHANGE_SET: ChangeSet = {
  business: null,
  customers: [],
  items: [],
  suppliers: [],
  invoices: [],
  payments: [],
  creditNotes: [],
  expenses: [],
  vatReturns: [],
  deletions: [],
};

export type SendResult =
  | { status: 'confirmed'; changeSet: ChangeSet }
  /** `commandId` names the rejected command, which may be one that the awaited command needs. */
  | { status: 'rejected'; error: CommandError; commandId: string };

type RecordCommand = Exclude<Command, CommandOf<'media.upload'>>;

type WriteHeaders = operations['business.save']['parameters']['header'];

function callRoute(api: ApiClient, command: RecordCommand, header: WriteHeaders) {
  const params = { header, path: { id: 'id' in command ? command.id : '' } };
  switch (command.operation) {
    case 'business.save':
      return api.PUT('/business', { params: { header }, body: command.body });
    case 'business.advanceCounters':
      return api.POST('/business/counters', { params: { header }, body: command.body });
    case 'customer.save':
      return api.PUT('/customers/{id}', { params, body: command.body });
    case 'customer.delete':
      return api.DELETE('/customers/{id}', { params });
    case 'item.save':
      return api.PUT('/items/{id}', { params, body: command.body });
    case 'item.delete':
      return api.DELETE('/items/{id}', { params });
    case 'supplier.save':
      return api.PUT('/suppliers/{id}', { params, body: command.body });
    case 'supplier.delete':
      return api.DELETE('/suppliers/{id}', { params });
    case 'expense.save':
      return api.PUT('/expenses/{id}', { params, body: command.body });
    case 'expense.delete':
      return api.DELETE('/expenses/{id}', { params });
    case 'invoice.saveDraft':
      return api.PUT('/invoices/{id}', { params, body: command.body });
    case 'invoice.deleteDraft':
      return api.DELETE('/invoices/{id}', { params });
    case 'invoice.issue':
      return api.POST('/invoices/{id}/issue', { params, body: command.body });
    case 'invoice.void':
      return api.POST('/invoices/{id}/void', { params });
    case 'invoice.markShared':
      return api.POST('/invoices/{id}/share', { params });
    case 'payment.record':
      return api.POST('/payments', { params: { header }, body: command.body });
    case 'payment.reverse':
      return api.POST('/payments/{id}/reverse', { params, body: command.body });
    case 'creditNote.issue':
      return api.POST('/credit-notes', { params: { header }, body: command.body });
  }
}

function getCommandError(error: unknown): CommandError | null {
  if (error instanceof MissingFileError) return { status: null, code: 'FILE_MISSING', fields: {} };
  if (!(error instanceof ApiError)) return null;
  const { status, code, fields } = error;
  // The next cycle's pull recovers from the restore, and then sends the command again.
  if (code === 'DATABASE_RESTORED') return null;
  const isFinal = status >= 400 && status < 500 && !TRANSIENT_STATUSES.includes(status);
  return isFinal ? { status, code, fields } : null;
}

/** Resolves with the server's final answer. Rejects when the command must be sent again. */
export async function sendCommand(
  { command, commandId }: OutboxEntry,
  api: ApiClient,
  media: MediaStore,
  databaseEpoch: string | null,
): Promise<SendResult> {
  try {
    if (command.operation === 'media.upload') {
      await media.uploadImage(command.id);
      return { status: 'confirmed', changeSet: EMPTY_CHANGE_SET };
    }
    const header = { 'Idempotency-Key': commandId, 'Database-Epoch': databaseEpoch };
    const changeSet = await unwrapResponse<ChangeSet>(callRoute(api, command, header));
    return { status: 'confirmed', changeSet };
  } catch (cause) {
    const error = getCommandError(cause);
    if (!error) throw cause;
    const isAlreadyDeleted = error.code === 'NOT_FOUND' && getCommandScope(command).isDeletion;
    if (isAlreadyDeleted) return { status: 'confirmed', changeSet: EMPTY_CHANGE_SET };
    return { status: 'rejected', error, commandId };
  }
}
