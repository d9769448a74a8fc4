import { useMemo } from 'react';

import type { Outcome } from '../engine/outcome-tracker';
import type { Command, QueuedCommand } from '../outbox/commands';
import { requireEngine, useEngineValue, useSessionState } from './context';

const NO_COMMANDS: readonly QueuedCommand[] = [];

export interface OutboxActions {
  /** Resolves with the command ids once all are stored. Rejects, storing none, if storage fails. */
  enqueue(...commands: Command[]): Promise<string[]>;
  /** Enqueues `commands` and waits for the outcome of the last. */
  submit(...commands: Command[]): Promise<Outcome>;
  /** Gives `queued` at once when the server is unreachable, and after `timeoutMs` when it is slow. */
  waitForOutcome(commandId: string, timeoutMs?: number): Promise<Outcome>;
  /** Withdraws a waiting command. Resolves with false once it has been sent. */
  cancel(commandId: string): Promise<boolean>;
  /** Removes a rejected command. Its dependants become rejected with `DEPENDENCY_DISCARDED`. */
  discard(commandId: string): Promise<boolean>;
  /** Sends a rejected command again, and then the commands that it holds. */
  retry(commandId: string): Promise<void>;
}

export function useOutbox(): OutboxActions {
  const { engine } = useSessionState();
  return useMemo(() => {
    const enqueue = async (...commands: Command[]) => requireEngine(engine).enqueue(...commands);
    const discard = async (commandId: string) => requireEngine(engine).discard(commandId);
    const waitForOutcome = async (commandId: string, timeoutMs?: number) =>
      requireEngine(engine).waitForOutcome(commandId, timeoutMs);
    return {
      enqueue,
      submit: async (...commands) => waitForOutcome((await enqueue(...commands)).at(-1) ?? ''),
      waitForOutcome,
      cancel: discard,
      discard,
      retry: async (commandId) => requireEngine(engine).retry(commandId),
    };
  }, [engine]);
}

/** Every unconfirmed command, in sending order. */
export function useCommands(): readonly QueuedCommand[] {
  return useEngineValue((engine) => engine.data.outbox.getCommands(), NO_COMMANDS);
}
