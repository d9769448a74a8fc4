import type { ApiErrorCode } from '@/api';
import type { operations } from '@/api/schema';

import type { StoredType } from '../records/record-types';

type JsonBody<Operation extends keyof operations> = operations[Operation] extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : never;

/** `id` is the id in the route's path. */
type WithId<Operation> = Operation extends string ? { operation: Operation; id: string } : never;

type WithBody<Operation> = Operation extends keyof operations
  ? { operation: Operation; body: JsonBody<Operation> }
  : never;

type WithIdAndBody<Operation> = Operation extends keyof operations
  ? { operation: Operation; id: string; body: JsonBody<Operation> }
  : never;

/** A write, named by the API's operation id. */
export type Command =
  | WithBody<'business.save' | 'business.advanceCounters' | 'payment.record' | 'creditNote.issue'>
  | WithIdAndBody<'customer.save' | 'item.save' | 'supplier.save' | 'expense.save'>
  | WithIdAndBody<'invoice.saveDraft' | 'invoice.issue' | 'payment.reverse'>
  | WithId<'customer.delete' | 'item.delete' | 'supplier.delete' | 'expense.delete'>
  | WithId<'invoice.deleteDraft' | 'invoice.void' | 'invoice.markShared' | 'media.upload'>;

export type Operation = Command['operation'];
export type CommandOf<Name extends Operation> = Extract<Command, { operation: Name }>;

/**
 * `DEPENDENCY_DISCARDED`: the user discarded a command that this one needs.
 * `FILE_MISSING`: the image of an upload is no longer on the phone.
 */
export type CommandErrorCode = ApiErrorCode | 'DEPENDENCY_DISCARDED' | 'FILE_MISSING';

export interface CommandError {
  /** The HTTP status, or null when the phone itself rejected the command. */
  status: number | null;
  code: CommandErrorCode;
  fields: Record<string, string>;
}

/** An account has one business, so a reference to it has this fixed id. */
export const BUSINESS_ID = 'business';

export interface RecordReference {
  type: StoredType;
  id: string;
}

export interface OutboxEntry {
  /** Also the request's idempotency key. */
  commandId: string;
  command: Command;
  createdAt: string;
  /** True while the server may have applied the command. */
  isAttempted: boolean;
  error: CommandError | null;
}

export interface QueuedCommand {
  commandId: string;
  command: Command;
  createdAt: string;
  /** A `held` command waits for the rejected command `blockingCommandId`. */
  state: 'pending' | 'held' | 'rejected';
  /** Why the command, or the one that holds it, was rejected. */
  error: CommandError | null;
  blockingCommandId: string | null;
  canCancel: boolean;
  /** The record that shows the command: for a payment or credit note, its invoice. */
  record: RecordReference | null;
}

/** Saves the draft before issuing it, so that a rejected issue keeps the draft. */
export function createIssueCommands(
  id: string,
  body: CommandOf<'invoice.issue'>['body'],
): [CommandOf<'invoice.saveDraft'>, CommandOf<'invoice.issue'>] {
  const { expectedTotalFils, payment, ...draft } = body;
  return [
    { operation: 'invoice.saveDraft', id, body: draft },
    { operation: 'invoice.issue', id, body },
  ];
}
