import type { Cipher, KeyValueStorage } from '@/services/types';

import { SerialQueue } from './serial-queue';

/** Android cannot read back a value above about 2 MB, so a longer ciphertext is split. */
const MAX_PART_LENGTH = 900_000;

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

/** The first part is stored under `key` as `{partCount}:{text}`, and part n under `{key}#{n}`. */
function splitCiphertext(key: string, ciphertext: string): [string, string][] {
  const partCount = Math.ceil(ciphertext.length / MAX_PART_LENGTH);
  return Array.from({ length: partCount }, (_, index) => {
    const text = ciphertext.slice(index * MAX_PART_LENGTH, (index + 1) * MAX_PART_LENGTH);
    return index === 0 ? [key, `${partCount}:${text}`] : [`${key}#${index}`, text];
  });
}

/**
 * One user's JSON values, encrypted. Operations run in call order. A write of several keys is not
 * atomic on iOS, so callers order their writes and commit with a single key.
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
      const parts = await Promise.all(
        plaintexts.map(async ([key, plaintext]) =>
          splitCiphertext(this.prefix + key, await this.cipher.encrypt(plaintext)),
        ),
      );
      await this.storage.multiSet(parts.flat());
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

  private async decodeValue<Value>(key: string, stored?: string | null): Promise<Value | null> {
    if (!stored) return null;
    const separatorIndex = stored.indexOf(':');
    const partCount = Number(stored.slice(0, separatorIndex));
    let ciphertext = stored.slice(separatorIndex + 1);
    for (let index = 1; index < partCount; index += 1) {
      const [part] = await this.storage.multiGet([`${key}#${index}`]);
      ciphertext += part?.[1] ?? '';
    }
    try {
      return JSON.parse(await this.cipher.decrypt(ciphertext)) as Value;
    } catch (cause) {
      throw new UnreadableValueError(key, cause);
    }
  }
}
