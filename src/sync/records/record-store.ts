import type { Business, ChangePage, ChangeSet, Invoice } from '@/api/schema';

import {
  UnreadableValueError,
  type EncryptedStorage,
  type StorageEntry,
} from '../storage/encrypted-storage';
import { RecordTable, type VersionedRecord } from './record-table';
import {
  STORED_TYPES,
  summarizeInvoice,
  type StoredRecords,
  type StoredType,
} from './record-types';

const CHECKPOINT_KEY = 'checkpoint';
const RECORDS_PREFIX = 'records/';
const CHUNK_KEY_PATTERN = /\/chunks\/(\w+)\/(\d+)$/;
const RECENT_INVOICE_COUNT = 50;

/** How far the stored records reach. */
export interface Checkpoint {
  /** Part of every record key, so one write of the checkpoint replaces all records. */
  generation: number;
  cursor: number;
  databaseEpoch: ChangePage['databaseEpoch'] | null;
  hasCompletedFirstSync: boolean;
}

type Tables = Record<StoredType, RecordTable<VersionedRecord>>;

function createTables(): Tables {
  return Object.fromEntries(STORED_TYPES.map((type) => [type, new RecordTable()])) as Tables;
}

/**
 * The records that the server confirmed. Only the sync loop writes, one call at a time. After a
 * failed write the changes stay in memory, and the next write stores them too.
 */
export class RecordStore {
  private tables = createTables();
  private version = 0;
  private readonly unsavedInvoices = new Map<string, Invoice>();
  private readonly recentInvoices = new Map<string, Invoice>();

  private constructor(
    private readonly storage: EncryptedStorage,
    private checkpoint: Checkpoint,
  ) {}

  static async load(storage: EncryptedStorage): Promise<RecordStore> {
    const checkpoint = await storage.readValue<Checkpoint>(CHECKPOINT_KEY);
    const store = new RecordStore(
      storage,
      checkpoint ?? { generation: 0, cursor: 0, databaseEpoch: null, hasCompletedFirstSync: false },
    );
    try {
      await store.loadChunks();
    } catch (error) {
      if (!(error instanceof UnreadableValueError)) throw error;
      await store.reset(store.checkpoint.databaseEpoch);
    }
    return store;
  }

  /** Increases whenever a record may have changed. */
  getVersion(): number {
    return this.version;
  }

  getCheckpoint(): Checkpoint {
    return this.checkpoint;
  }

  getRecords<Type extends StoredType>(type: Type): readonly StoredRecords[Type][] {
    return this.tables[type].getRows() as readonly StoredRecords[Type][];
  }

  getRecord<Type extends StoredType>(type: Type, id: string): StoredRecords[Type] | undefined {
    return this.tables[type].getRow(id) as StoredRecords[Type] | undefined;
  }

  getBusiness(): Business | undefined {
    return this.getRecords('business')[0];
  }

  /** Returns a full invoice without reading storage, if it changed recently. */
  getRecentInvoice(id: string): Invoice | undefined {
    return this.unsavedInvoices.get(id) ?? this.recentInvoices.get(id);
  }

  async readInvoice(id: string): Promise<Invoice> {
    const key = this.getInvoiceKey(id);
    const invoice = this.getRecentInvoice(id) ?? (await this.storage.readValue<Invoice>(key));
    if (!invoice) throw new UnreadableValueError(key);
    return invoice;
  }

  /** Merges `changeSet` into the store. For each record, the higher change sequence wins. */
  async applyChangeSet(changeSet: ChangeSet): Promise<void> {
    if (changeSet.business) this.tables.business.putRow(changeSet.business);
    for (const invoice of changeSet.invoices) this.putInvoice(invoice);
    for (const type of STORED_TYPES) {
      if (type === 'business' || type === 'invoices') continue;
      for (const record of changeSet[type]) this.tables[type].putRow(record);
    }
    const deletedInvoiceKeys: string[] = [];
    for (const deletion of changeSet.deletions) {
      const isDeleted = this.tables[deletion.recordType].deleteRow(deletion);
      if (isDeleted && deletion.recordType === 'invoices') {
        deletedInvoiceKeys.push(this.getInvoiceKey(deletion.id));
      }
    }
    const hasChanges = STORED_TYPES.some((type) => this.tables[type].hasUnsavedChunks());
    if (hasChanges) this.version += 1;
    await this.saveChanges();
    await this.storage.removeValues(deletedInvoiceKeys);
  }

  /** Stores the records before the cursor, so an interruption repeats the page. */
  async applyChangePage(page: ChangePage): Promise<void> {
    await this.applyChangeSet(page);
    const hasCompletedFirstSync = this.checkpoint.hasCompletedFirstSync || !page.hasMore;
    const isUnchanged =
      page.cursor === this.checkpoint.cursor &&
      hasCompletedFirstSync === this.checkpoint.hasCompletedFirstSync;
    if (isUnchanged) return;
    const checkpoint = { ...this.checkpoint, cursor: page.cursor, hasCompletedFirstSync };
    await this.storage.writeValue(CHECKPOINT_KEY, checkpoint);
    this.checkpoint = checkpoint;
  }

  /** Empties the store, ready to download the records of `databaseEpoch`. */
  async reset(databaseEpoch: Checkpoint['databaseEpoch']): Promise<void> {
    const generation = this.checkpoint.generation + 1;
    const checkpoint = { generation, cursor: 0, databaseEpoch, hasCompletedFirstSync: false };
    await this.storage.writeValue(CHECKPOINT_KEY, checkpoint);
    this.checkpoint = checkpoint;
    this.tables = createTables();
    this.version += 1;
    this.unsavedInvoices.clear();
    this.recentInvoices.clear();
    await this.removeEarlierGenerations(await this.storage.listKeys(RECORDS_PREFIX));
  }

  private async loadChunks(): Promise<void> {
    const keys = await this.storage.listKeys(RECORDS_PREFIX);
    await this.removeEarlierGenerations(keys);
    const chunkPrefix = `${this.getKeyPrefix()}chunks/`;
    const chunkKeys = keys.filter(
      (key) => key.startsWith(chunkPrefix) && CHUNK_KEY_PATTERN.test(key),
    );
    const chunks = await this.storage.readValues<VersionedRecord[]>(chunkKeys);
    chunkKeys.forEach((key, index) => {
      const [, type, chunkIndex] = CHUNK_KEY_PATTERN.exec(key) ?? [];
      this.tables[type as StoredType].loadChunk(Number(chunkIndex), chunks[index] ?? []);
    });
  }

  private removeEarlierGenerations(recordKeys: string[]): Promise<void> {
    const prefix = this.getKeyPrefix();
    return this.storage.removeValues(recordKeys.filter((key) => !key.startsWith(prefix)));
  }

  private putInvoice(invoice: Invoice): void {
    if (!this.tables.invoices.putRow(summarizeInvoice(invoice))) return;
    this.unsavedInvoices.set(invoice.id, invoice);
    this.recentInvoices.delete(invoice.id);
    this.recentInvoices.set(invoice.id, invoice);
    if (this.recentInvoices.size > RECENT_INVOICE_COUNT) {
      const [oldestId = ''] = this.recentInvoices.keys();
      this.recentInvoices.delete(oldestId);
    }
  }

  /** Stores full invoices before their summaries, so every listed invoice can be opened. */
  private async saveChanges(): Promise<void> {
    await this.storage.writeValues(
      [...this.unsavedInvoices].map(([id, invoice]) => [this.getInvoiceKey(id), invoice]),
    );
    this.unsavedInvoices.clear();
    const chunkEntries = STORED_TYPES.flatMap((type) =>
      this.tables[type]
        .getUnsavedChunks()
        .map(([index, rows]): StorageEntry => [
          `${this.getKeyPrefix()}chunks/${type}/${index}`,
          rows,
        ]),
    );
    await this.storage.writeValues(chunkEntries);
    for (const type of STORED_TYPES) this.tables[type].markSaved();
  }

  private getKeyPrefix(): string {
    return `${RECORDS_PREFIX}${this.checkpoint.generation}/`;
  }

  private getInvoiceKey(id: string): string {
    return `${this.getKeyPrefix()}invoices/${id}`;
  }
}
