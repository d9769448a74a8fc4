import { UnreadableValueError, type EncryptedStorage } from '../storage/encrypted-storage';
import { SerialQueue } from '../storage/serial-queue';
import type { Command, CommandError, OutboxEntry, QueuedCommand } from './commands';
import {
  appendEntries,
  describeEntries,
  discardEntry,
  findNextEntry,
  rejectEntry,
} from './dependencies';

const INDEX_KEY = 'outbox/index';

type Entries = readonly OutboxEntry[];
type IndexEntry = Omit<OutboxEntry, 'command'>;

function getCommandKey({ commandId }: IndexEntry): string {
  return `outbox/commands/${commandId}`;
}

/** Copies `command` as it will be stored, without the `sync` field of a record used as a body. */
export function createEntry(commandId: string, command: Command): OutboxEntry {
  const json = JSON.stringify(command, (key, value: unknown) =>
    key === 'sync' ? undefined : value,
  );
  return {
    commandId,
    command: JSON.parse(json) as Command,
    createdAt: new Date().toISOString(),
    isAttempted: false,
    error: null,
  };
}

/**
 * The writes that the server has not confirmed. Each command is immutable under its own key. An
 * index holds their order and state, and the single write of that index commits every change.
 */
export class Outbox {
  private readonly queue = new SerialQueue();
  private commands: readonly QueuedCommand[];

  private constructor(
    private readonly storage: EncryptedStorage,
    private entries: Entries,
  ) {
    this.commands = describeEntries(entries);
  }

  static async load(storage: EncryptedStorage): Promise<Outbox> {
    const index = (await storage.readValue<IndexEntry[]>(INDEX_KEY)) ?? [];
    const commands = await storage.readValues<Command>(index.map(getCommandKey));
    const entries = index.map((indexEntry, position) => {
      const command = commands[position];
      if (!command) throw new UnreadableValueError(getCommandKey(indexEntry));
      return { ...indexEntry, command };
    });
    return new Outbox(storage, entries);
  }

  /** Returns the same array until the outbox changes. */
  getCommands(): readonly QueuedCommand[] {
    return this.commands;
  }

  append(added: Entries): Promise<void> {
    return this.queue.runTask(() => this.commit(appendEntries(this.entries, added)));
  }

  /** Inserts `added` before all other entries. An entry that is already present is not repeated. */
  prepend(added: Entries): Promise<void> {
    const addedIds = new Set(added.map((entry) => entry.commandId));
    return this.queue.runTask(() =>
      this.commit([...added, ...this.entries.filter((entry) => !addedIds.has(entry.commandId))]),
    );
  }

  /** Returns the next entry to send, after storing that it can no longer be cancelled. */
  beginNextAttempt(): Promise<OutboxEntry | undefined> {
    return this.queue.runTask(async () => {
      const entry = findNextEntry(this.entries);
      if (entry && !entry.isAttempted) {
        await this.commit(this.patchEntry(entry, { isAttempted: true }));
      }
      return entry;
    });
  }

  async confirm(commandId: string): Promise<void> {
    await this.updateEntry(commandId, (entry) => this.entries.filter((other) => other !== entry));
  }

  async reject(commandId: string, error: CommandError): Promise<void> {
    await this.updateEntry(commandId, (entry) => rejectEntry(this.entries, entry, error));
  }

  async retry(commandId: string): Promise<void> {
    await this.updateEntry(commandId, (entry) => this.patchEntry(entry, { error: null }));
  }

  /** Returns false when the command is absent or the server may have applied it. */
  discard(commandId: string): Promise<boolean> {
    return this.updateEntry(commandId, (entry) =>
      entry.isAttempted ? null : discardEntry(this.entries, entry),
    );
  }

  private patchEntry(entry: OutboxEntry, patch: Partial<IndexEntry>): Entries {
    return this.entries.map((other) => (other === entry ? { ...entry, ...patch } : other));
  }

  private updateEntry(
    commandId: string,
    getNextEntries: (entry: OutboxEntry) => Entries | null,
  ): Promise<boolean> {
    return this.queue.runTask(async () => {
      const entry = this.entries.find((candidate) => candidate.commandId === commandId);
      const nextEntries = entry && getNextEntries(entry);
      if (!nextEntries) return false;
      await this.commit(nextEntries);
      return true;
    });
  }

  private async commit(nextEntries: Entries): Promise<void> {
    const currentKeys = new Set(this.entries.map(getCommandKey));
    const nextKeys = new Set(nextEntries.map(getCommandKey));
    const added = nextEntries.filter((entry) => !currentKeys.has(getCommandKey(entry)));
    const commands = describeEntries(nextEntries);
    await this.storage.writeValues(added.map((entry) => [getCommandKey(entry), entry.command]));
    await this.storage.writeValue(
      INDEX_KEY,
      nextEntries.map(({ command, ...indexEntry }) => indexEntry),
    );
    this.entries = nextEntries;
    this.commands = commands;
    // The change is committed, and a command outside the index is never read: a failure to remove
    // one must not report the change as failed.
    const removedKeys = [...currentKeys].filter((key) => !nextKeys.has(key));
    await this.storage.removeValues(removedKeys).catch(() => undefined);
  }
}
