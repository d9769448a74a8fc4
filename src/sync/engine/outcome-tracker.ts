import type { Outbox } from '../outbox/outbox';
import type { Emitter } from './emitter';
import type { SendResult } from './send-command';

const MAX_RESULT_COUNT = 100;
const DEFAULT_TIMEOUT_MS = 6_000;

/** `queued` means that the server has not answered yet. The outbox keeps trying. */
export type Outcome = SendResult | { status: 'queued' };

export class OutcomeTracker {
  /** A command can settle before anyone waits for it, so the latest results are kept. */
  private readonly results = new Map<string, SendResult>();

  constructor(
    private readonly outbox: Outbox,
    private readonly changes: Emitter,
    private readonly isSending: () => boolean,
  ) {}

  recordResult(commandId: string, result: SendResult): void {
    this.results.set(commandId, result);
    if (this.results.size > MAX_RESULT_COUNT) {
      const [oldestId = ''] = this.results.keys();
      this.results.delete(oldestId);
    }
  }

  waitForOutcome(commandId: string, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<Outcome> {
    return new Promise((resolve) => {
      const finishWaiting = (outcome: Outcome) => {
        clearTimeout(timer);
        unsubscribe();
        resolve(outcome);
      };
      const checkOutcome = () => {
        const outcome = this.getOutcome(commandId);
        if (outcome) finishWaiting(outcome);
      };
      const timer = setTimeout(() => finishWaiting({ status: 'queued' }), timeoutMs);
      const unsubscribe = this.changes.subscribe(checkOutcome);
      checkOutcome();
    });
  }

  private getOutcome(commandId: string): Outcome | null {
    const queued = this.outbox.getCommands().find((entry) => entry.commandId === commandId);
    if (queued?.error) {
      const rejectedId = queued.state === 'held' ? queued.blockingCommandId : null;
      return { status: 'rejected', error: queued.error, commandId: rejectedId ?? commandId };
    }
    const result = queued ? undefined : this.results.get(commandId);
    return result ?? (this.isSending() ? null : { status: 'queued' });
  }
}
