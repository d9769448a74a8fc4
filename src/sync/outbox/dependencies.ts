import { getCommandScope, type CommandScope } from './command-scope';
import type { CommandError, OutboxEntry, QueuedCommand, RecordReference } from './commands';

type Entries = readonly OutboxEntry[];

const DEPENDENCY_DISCARDED: CommandError = {
  status: null,
  code: 'DEPENDENCY_DISCARDED',
  fields: {},
};

function getScope(entry: OutboxEntry): CommandScope {
  return getCommandScope(entry.command);
}

function isRejected(entry: OutboxEntry): boolean {
  return entry.error !== null;
}

/** Maps each entry that depends on a root entry, directly or through others, to that root. */
function findDependants(
  entries: Entries,
  isRoot: (entry: OutboxEntry) => boolean,
): Map<OutboxEntry, OutboxEntry> {
  const rootByKey = new Map<string, OutboxEntry>();
  const rootByDependant = new Map<OutboxEntry, OutboxEntry>();
  for (const entry of entries) {
    const { key, requiredKeys, isDeletion } = getScope(entry);
    const root = [key, ...requiredKeys].map((name) => rootByKey.get(name)).find(Boolean);
    if (root) {
      rootByDependant.set(entry, root);
      rootByKey.set(key, root);
    } else if (isRoot(entry) && !isDeletion) {
      rootByKey.set(key, entry);
    }
  }
  return rootByDependant;
}

/** Removes `replaced`, and moves what depended on it behind `successor`. */
function replaceEntries(entries: Entries, replaced: Entries, successor: OutboxEntry): Entries {
  const dependants = findDependants(entries, (entry) => replaced.includes(entry));
  const successorIndex = entries.indexOf(successor);
  const earlier = entries.slice(0, successorIndex).filter((entry) => !replaced.includes(entry));
  const remaining = [
    ...earlier.filter((entry) => !dependants.has(entry)),
    successor,
    ...earlier.filter((entry) => dependants.has(entry)),
    ...entries.slice(successorIndex + 1),
  ];
  return removeUnusedUploads(remaining, replaced);
}

/** Removes the uploads that only the `removed` entries needed. */
function removeUnusedUploads(entries: Entries, removed: Entries): Entries {
  const unusedKeys = new Set(removed.flatMap((entry) => getScope(entry).requiredKeys));
  for (const entry of entries) {
    for (const key of getScope(entry).requiredKeys) unusedKeys.delete(key);
  }
  return entries.filter(
    (entry) => entry.command.operation !== 'media.upload' || !unusedKeys.has(getScope(entry).key),
  );
}

export function findNextEntry(entries: Entries): OutboxEntry | undefined {
  const held = findDependants(entries, isRejected);
  return entries.find((entry) => !isRejected(entry) && !held.has(entry));
}

/** Each added entry supersedes the rejected and held entries that have its key. */
export function appendEntries(entries: Entries, added: Entries): Entries {
  const held = findDependants(entries, isRejected);
  const blocked = entries.filter((entry) => isRejected(entry) || held.has(entry));
  let result: Entries = [...entries, ...added];
  for (const successor of added) {
    const { key } = getScope(successor);
    const replaced = blocked.filter((entry) => getScope(entry).key === key);
    if (replaced.length > 0) result = replaceEntries(result, replaced, successor);
  }
  return result;
}

/**
 * Keeps the entry with its error, unless a later command already supersedes it. An issue is always
 * kept, because a later save of the draft carries neither the issue nor its payment.
 */
export function rejectEntry(entries: Entries, rejected: OutboxEntry, error: CommandError): Entries {
  const { key } = getScope(rejected);
  const successor = entries
    .slice(entries.indexOf(rejected) + 1)
    .find((entry) => getScope(entry).key === key);
  if (successor && rejected.command.operation !== 'invoice.issue') {
    return replaceEntries(entries, [rejected], successor);
  }
  return entries.map((entry) =>
    entry === rejected ? { ...entry, error, isAttempted: false } : entry,
  );
}

/** The dependants become rejected, so that the user decides about each of them. */
export function discardEntry(entries: Entries, discarded: OutboxEntry): Entries {
  const dependants = findDependants(entries, (entry) => entry === discarded);
  const remaining = entries
    .filter((entry) => entry !== discarded)
    .map((entry) =>
      dependants.has(entry) && !entry.isAttempted
        ? { ...entry, error: entry.error ?? DEPENDENCY_DISCARDED }
        : entry,
    );
  return removeUnusedUploads(remaining, [discarded]);
}

function getState(entry: OutboxEntry, isHeld: boolean): QueuedCommand['state'] {
  if (isRejected(entry)) return 'rejected';
  return isHeld ? 'held' : 'pending';
}

export function describeEntries(entries: Entries): QueuedCommand[] {
  const blockerByEntry = findDependants(entries, isRejected);
  // An upload has no record of its own, so it appears on the record that uses its image.
  const recordByRequiredKey = new Map<string, RecordReference | null>();
  for (const { record, requiredKeys } of entries.map(getScope)) {
    for (const key of requiredKeys) recordByRequiredKey.set(key, record);
  }
  return entries.map((entry) => {
    const { record, key } = getScope(entry);
    const blocker = blockerByEntry.get(entry);
    return {
      commandId: entry.commandId,
      command: entry.command,
      createdAt: entry.createdAt,
      state: getState(entry, blocker !== undefined),
      error: entry.error ?? blocker?.error ?? null,
      blockingCommandId: blocker?.commandId ?? null,
      canCancel: !entry.isAttempted,
      record: record ?? recordByRequiredKey.get(key) ?? null,
    };
  });
}
