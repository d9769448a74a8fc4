import type { Entitlement } from '@/api/schema';
import type { Operation, QueuedCommand } from '@/sync';

import { isAllowed, type UsageKind } from './usage';

const USAGE_KIND_BY_OPERATION: Partial<Record<Operation, UsageKind>> = {
  'invoice.issue': 'invoices',
  'customer.save': 'customers',
  'expense.save': 'expenses',
};

export interface RetryableCommands {
  /** Rejected with `LIMIT`, for a kind of record that the plan now allows. */
  rejected: QueuedCommand[];
  /** The issues among `rejected`, and those that wait for one of them. */
  issues: QueuedCommand[];
}

function getExceededKind({ state, error, command }: QueuedCommand): UsageKind | undefined {
  const isLimited = state === 'rejected' && error?.code === 'LIMIT';
  return isLimited ? USAGE_KIND_BY_OPERATION[command.operation] : undefined;
}

/** The limit that the oldest command rejected with `LIMIT` exceeded. */
export function findExceededKind(commands: readonly QueuedCommand[]): UsageKind | undefined {
  return commands.map(getExceededKind).find(Boolean);
}

export function findRetryableCommands(
  commands: readonly QueuedCommand[],
  entitlement: Entitlement,
  today: string,
): RetryableCommands {
  const rejected = commands.filter((queued) => {
    const kind = getExceededKind(queued);
    return kind !== undefined && isAllowed(entitlement, kind, today);
  });
  const rejectedIds = new Set(rejected.map(({ commandId }) => commandId));
  const issues = commands.filter(
    ({ command, commandId, blockingCommandId }) =>
      command.operation === 'invoice.issue' && rejectedIds.has(blockingCommandId ?? commandId),
  );
  return { rejected, issues };
}
