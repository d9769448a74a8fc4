import type { ErrorCode } from '@/api/schema';
import type { Command } from '@/sync/outbox/commands';

import { AccountModel } from './model';

/** A command that `enqueue` accepted, and what became of it. */
export interface LoggedWrite {
  index: number;
  phoneName: string;
  commandId: string;
  command: Command;
  isApplied: boolean;
  wasRejectedByServer: boolean;
  /** The phone has shown it as rejected or held. */
  wasShownAsBlocked: boolean;
  /** The user cancelled or discarded it. */
  isWithdrawn: boolean;
}

/** Commands with the same target replace each other. Each payment and credit note has its own. */
function getTarget({ phoneName, commandId, command }: LoggedWrite): string {
  if (command.operation === 'business.save') return `${phoneName}/business`;
  if (!('id' in command)) return commandId;
  const isAction = /void|markShared|reverse/.test(command.operation);
  return `${phoneName}/${command.id}/${isAction ? command.operation : 'content'}`;
}

/** Follows each accepted write to the server, and keeps the model in the server's order. */
export class WriteLog {
  readonly model = new AccountModel();
  readonly writes = new Map<string, LoggedWrite>();
  /** The requests whose result the model or the order of entry does not allow. */
  readonly violations: string[] = [];
  private readonly lastEnteredByTarget = new Map<string, LoggedWrite>();
  private readonly lastAppliedByTarget = new Map<string, LoggedWrite>();

  addWrite(phoneName: string, commandId: string, command: Command): void {
    const write = {
      index: this.writes.size,
      phoneName,
      commandId,
      command,
      isApplied: false,
      wasRejectedByServer: false,
      wasShownAsBlocked: false,
      isWithdrawn: false,
    };
    this.writes.set(commandId, write);
    this.lastEnteredByTarget.set(getTarget(write), write);
  }

  /** `errorCode` is undefined when the server accepted the request. */
  recordAnswer(idempotencyKey: string, errorCode: ErrorCode | undefined): void {
    const write = this.writes.get(idempotencyKey);
    if (!write) {
      this.violations.push(`idempotencyKey=${idempotencyKey} is not that of an accepted write`);
      return;
    }
    if (write.isWithdrawn && !write.wasRejectedByServer) {
      this.addViolation(write, 'reached the server after it was cancelled');
    }
    const expectedCode = write.isApplied ? undefined : this.model.applyCommand(write.command);
    if (errorCode !== expectedCode) {
      this.addViolation(write, `has errorCode=${errorCode}, expectedCode=${expectedCode}`);
    }
    if (expectedCode) write.wasRejectedByServer = true;
    else if (!write.isApplied) this.markApplied(write);
  }

  /** The writes that are neither on the server, nor shown as blocked, nor given up by the user. */
  listLostWrites(blockedCommandIds: ReadonlySet<string>): LoggedWrite[] {
    return [...this.writes.values()].filter((write) => {
      if (write.isApplied || write.isWithdrawn || blockedCommandIds.has(write.commandId)) {
        return false;
      }
      const { operation } = write.command;
      // The deletion of a record that the server never had is complete without being applied.
      if (operation.includes('.delete') && write.wasRejectedByServer) return false;
      const isReplaceable =
        write.wasShownAsBlocked || (write.wasRejectedByServer && operation !== 'invoice.issue');
      return !isReplaceable || this.lastEnteredByTarget.get(getTarget(write)) === write;
    });
  }

  private markApplied(write: LoggedWrite): void {
    write.isApplied = true;
    const previous = this.lastAppliedByTarget.get(getTarget(write));
    const wasBlocked = write.wasRejectedByServer || write.wasShownAsBlocked;
    if (previous && previous.index > write.index && !wasBlocked) {
      this.addViolation(write, `was applied after the later write index=${previous.index}`);
    }
    this.lastAppliedByTarget.set(getTarget(write), write);
  }

  private addViolation({ index, command }: LoggedWrite, description: string): void {
    this.violations.push(`Write index=${index} operation=${command.operation} ${description}`);
  }
}
