import type { EncryptedStorage } from './encrypted-storage';

const STORAGE_KEY = 'queries';
const MAX_RESULT_COUNT = 24;
const MAX_TOTAL_LENGTH = 200_000;

export interface CachedResult<Data = unknown> {
  queryHash: string;
  data: Data;
  /** Milliseconds since the Unix epoch. */
  updatedAt: number;
}

/** The most recently fetched results of server queries, for reading offline. */
export class QueryCache {
  private constructor(
    private readonly storage: EncryptedStorage,
    private results: CachedResult[],
  ) {}

  static async load(storage: EncryptedStorage): Promise<QueryCache> {
    // The server can supply every result again, so an unreadable cache is an empty one.
    const results = await storage.readValue<CachedResult[]>(STORAGE_KEY).catch(() => null);
    return new QueryCache(storage, results ?? []);
  }

  getResult<Data>(queryHash: string): CachedResult<Data> | undefined {
    const result = this.results.find((candidate) => candidate.queryHash === queryHash);
    return result as CachedResult<Data> | undefined;
  }

  saveResult(result: CachedResult): Promise<void> {
    const otherResults = this.results.filter(({ queryHash }) => queryHash !== result.queryHash);
    let remainingLength = MAX_TOTAL_LENGTH;
    this.results = [result, ...otherResults].slice(0, MAX_RESULT_COUNT).filter((candidate) => {
      const { length } = JSON.stringify(candidate);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
    return this.storage.writeValue(STORAGE_KEY, this.results);
  }
}
