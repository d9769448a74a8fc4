import type { CommandOf, Operation, QueuedCommand } from './commands';

export type QueuedCommandOf<Name extends Operation> = QueuedCommand & { command: CommandOf<Name> };

interface SyncedRecord {
  sync?: { commands: readonly QueuedCommand[] };
}

/** The record's unconfirmed commands of `operation`, rejected ones included. */
export function findCommands<Name extends Operation>(
  record: SyncedRecord,
  operation: Name,
): QueuedCommandOf<Name>[] {
  return (record.sync?.commands ?? []).filter(
    (queued): queued is QueuedCommandOf<Name> => queued.command.operation === operation,
  );
}

/** True when the record has a pending or held command of `operation`. */
export function hasWaitingCommand(record: SyncedRecord, operation: Operation): boolean {
  return findCommands(record, operation).some(({ state }) => state !== 'rejected');
}
