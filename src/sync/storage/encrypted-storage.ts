import type { Cipher, KeyValueStorage } from '@/services/types';

import { SerialQueue } from './serial-queue';

/** Android cannot read back a value above about 2 MB, so a longer ciphertext is split. */
const MAX_PART_LENGTH = 900_000;
const PART_SUFFIX_PATTERN = /#[\w+/]{16}-\d+$/;
const IV_BASE64_LENGTH = 16;

type Pair = [key: string, text: string];
export type StorageEntry = readonly [key: string, value: unknown];

/** A stored value is damaged, or was encrypted with another key. */
export class UnreadableValueError extends Error {
  override readonly name = 'UnreadableValueError';

  constructor(key: string, cause?: unknown) {
    super(`The stored value of key=${key} is unreadable`, { cause });
  }
}

export function getUserKeyPrefix(userId: string): string {
  return `dirhami/users/${userId}/`;
}

/** A ciphertext starts with its random IV, so two versions of a value never share a part's key. */
function getPartKeys(key: string, head: string): string[] {
  const [partCount, text = ''] = head.split(':');
  const keyPrefix = `${key}#${text.slice(0, IV_BASE64_LENGTH)}-`;
  return Array.from({ length: Number(partCount) - 1 }, (_, index) => `${keyPrefix}${index + 1}`);
}

/** The head is stored under `key` as `{partCount}:{text}`, and names the further parts. */
function splitCiphertext(key: string, ciphertext: string): { head: Pair; parts: Pair[] } {
  const getText = (index: number) =>
    ciphertext.slice(index * MAX_PART_LENGTH, (index + 1) * MAX_PART_LENGTH);
  const head = `${Math.ceil(ciphertext.length / MAX_PART_LENGTH)}:${getText(0)}`;
  const parts = getPartKeys(key, head).map((partKey, index): Pair => [partKey, getText(index + 1)]);
  return { head: [key, head], parts };
}

/**
 * One user's JSON values, encrypted. Operations run in call order. Each value is replaced atomically.
 * A write of several is not atomic on iOS, so callers order their writes and commit with one value.
 */
export class EncryptedStorage {
  private readonly queue = new SerialQueue();
  private readonly prefix: string;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly cipher: Cipher,
    userId: string,
  ) {
    this.prefix = getUserKeyPrefix(userId);
  }

  /** The result includes the keys of a split value's further parts. */
  listKeys(keyPrefix: string): Promise<string[]> {
    const fullPrefix = this.prefix + keyPrefix;
    return this.runOperation(async () =>
      (await this.storage.getAllKeys())
        .filter((key) => key.startsWith(fullPrefix))
        .map((key) => key.slice(this.prefix.length)),
    );
  }

  async readValue<Value>(key: string): Promise<Value | null> {
    const [value] = await this.readValues<Value>([key]);
    return value ?? null;
  }

  async readValues<Value>(keys: readonly string[]): Promise<(Value | null)[]> {
    if (keys.length === 0) return [];
    return this.runOperation(async () => {
      const fullKeys = keys.map((key) => this.prefix + key);
      const stored = new Map(await this.storage.multiGet(fullKeys));
      return Promise.all(fullKeys.map((key) => this.decodeValue<Value>(key, stored.get(key))));
    });
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.writeValues([[key, value]]);
  }

  async writeValues(entries: readonly StorageEntry[]): Promise<void> {
    if (entries.length === 0) return;
    const plaintexts = entries.map(([key, value]) => [key, JSON.stringify(value)] as const);
    await this.runOperation(async () => {
      const values = await Promise.all(
        plaintexts.map(async ([key, plaintext]) =>
          splitCiphertext(this.prefix + key, await this.cipher.encrypt(plaintext)),
        ),
      );
      const parts = values.flatMap((value) => value.parts);
      if (parts.length > 0) {
        await this.removeUnusedParts();
        await this.storage.multiSet(parts);
      }
      await this.storage.multiSet(values.map((value) => value.head));
    });
  }

  async removeValues(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.runOperation(() => this.storage.multiRemove(keys.map((key) => this.prefix + key)));
  }

  /** Waits for the submitted operations. Every later one rejects. */
  close(): Promise<void> {
    return this.queue.runTask(async () => {
      this.isClosed = true;
    });
  }

  private runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.queue.runTask(() => {
      if (this.isClosed) throw new Error(`The storage with prefix=${this.prefix} is closed`);
      return operation();
    });
  }

  /** Removes the parts that replaced, removed and half-written values left behind. */
  private async removeUnusedParts(): Promise<void> {
    const partKeys = (await this.storage.getAllKeys()).filter(
      (key) => key.startsWith(this.prefix) && PART_SUFFIX_PATTERN.test(key),
    );
    if (partKeys.length === 0) return;
    const headKeys = partKeys.map((key) => key.replace(PART_SUFFIX_PATTERN, ''));
    const heads = await this.storage.multiGet([...new Set(headKeys)]);
    const usedKeys = heads.flatMap(([key, head]) => (head ? getPartKeys(key, head) : []));
    const unusedKeys = partKeys.filter((key) => !usedKeys.includes(key));
    if (unusedKeys.length > 0) await this.storage.multiRemove(unusedKeys);
  }

  private async decodeValue<Value>(key: string, stored?: string | null): Promise<Value | null> {
    if (!stored) return null;
    let ciphertext = stored.slice(stored.indexOf(':') + 1);
    for (const partKey of getPartKeys(key, stored)) {
      const [part] = await this.storage.multiGet([partKey]);
      ciphertext += part?.[1] ?? '';
    }
    try {
      return JSON.parse(await this.cipher.decrypt(ciphertext)) as Value;
    } catch (cause) {
      throw new UnreadableValueError(key, cause);
    }
  }
}
