import { type Command, useOutbox } from '@/sync';

import type { UsageKind } from './usage';
import { openPlan } from './use-entitlement';

/**
 * Enqueues like `useOutbox().enqueue`, and opens Plan if the server then rejects the last command
 * with `LIMIT`. The rejected command stays in the outbox with its content.
 */
export function useLimitedEnqueue(kind: UsageKind): (...commands: Command[]) => Promise<void> {
  const { enqueue, waitForOutcome } = useOutbox();
  return async (...commands) => {
    const commandIds = await enqueue(...commands);
    // Not awaited: a save appears at once, whatever the connection.
    void waitForOutcome(commandIds.at(-1) ?? '').then((outcome) => {
      if (outcome.status === 'rejected' && outcome.error.code === 'LIMIT') openPlan(kind);
    });
  };
}
