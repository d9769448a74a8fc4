import type { Business, CountersInput, Deletion } from '@/api/schema';
import type { Cryptography } from '@/services/types';

import { getCommandScope } from '../outbox/command-scope';
import type { OutboxEntry } from '../outbox/commands';
import { createEntry, type Outbox } from '../outbox/outbox';
import type { RecordStore } from '../records/record-store';
import type { EncryptedStorage } from '../storage/encrypted-storage';
import { isLostWrite, listRepeatableWrites } from './lost-writes';
import { getMediaId, type MediaStore } from './media-store';

const RECOVERY_KEY = 'recovery';
const LOST_DOCUMENTS_KEY = 'lost-documents';
const COUNTER_NAMES = ['nextInvoiceSeq', 'nextReceiptSeq', 'nextCreditNoteSeq'] as const;

/** A numbered document that this phone saw and that a restored server no longer has. */
export interface LostDocument {
  type: 'invoices' | 'payments' | 'creditNotes';
  id: string;
  number: string;
  date: string;
  amountFils: number;
  customerName: string | null;
}

/** What the phone knew before the restore. It is stored until the new download is complete. */
interface Recovery {
  documents: LostDocument[];
  business: Business | null;
  /** Fixed in advance, so that a restart does not enqueue the commands twice. */
  businessCommandId: string;
  countersCommandId: string;
  repeatableWrites: OutboxEntry[];
}

function listDocuments(store: RecordStore): LostDocument[] {
  const getCustomerName = (id: string) => store.getRecord('invoices', id)?.customerName ?? null;
  return [
    ...store.getRecords('invoices').flatMap((invoice): LostDocument[] => {
      const { id, number, issueDate: date, totalFils: amountFils, customerName } = invoice;
      return number ? [{ type: 'invoices', id, number, date, amountFils, customerName }] : [];
    }),
    ...store.getRecords('payments').map((payment): LostDocument => {
      const { id, receiptNumber: number, date, amountFils } = payment;
      const customerName = getCustomerName(payment.invoiceId);
      return { type: 'payments', id, number, date, amountFils, customerName };
    }),
    ...store.getRecords('creditNotes').map((creditNote): LostDocument => {
      const { id, number, date, totalFils: amountFils } = creditNote;
      const customerName = getCustomerName(creditNote.invoiceId);
      return { type: 'creditNotes', id, number, date, amountFils, customerName };
    }),
  ];
}

function getDocumentKey({ id, number }: LostDocument): string {
  return `${id}/${number}`;
}

function mergeDocuments(first: readonly LostDocument[], second: LostDocument[]): LostDocument[] {
  const documents = [...first, ...second];
  return [...new Map(documents.map((document) => [getDocumentKey(document), document])).values()];
}

function getWriteKey({ command }: OutboxEntry): string {
  return getCommandScope(command).key;
}

function mergeWrites(first: readonly OutboxEntry[], second: OutboxEntry[]): OutboxEntry[] {
  return [...new Map([...first, ...second].map((entry) => [getWriteKey(entry), entry])).values()];
}

/** The receipt photos of lost expenses, where the phone still has the file. */
async function createUploadEntries(
  lostWrites: readonly OutboxEntry[],
  media: MediaStore,
  cryptography: Cryptography,
): Promise<OutboxEntry[]> {
  const entries: OutboxEntry[] = [];
  for (const { command } of lostWrites) {
    const path = command.operation === 'expense.save' ? command.body.receiptImagePath : null;
    if (!path || !(await media.hasLocalImage(path))) continue;
    const id = getMediaId(path);
    entries.push(createEntry(cryptography.createUuid(), { operation: 'media.upload', id }));
  }
  return entries;
}

function getHighestCounters(first: CountersInput, second?: CountersInput | null): CountersInput {
  const entries = COUNTER_NAMES.map((name) => [name, Math.max(first[name], second?.[name] ?? 1)]);
  return Object.fromEntries(entries) as CountersInput;
}

function createCounterEntries(recovery: Recovery, restored: Business | undefined): OutboxEntry[] {
  const { business } = recovery;
  if (!business) return [];
  if (restored && COUNTER_NAMES.every((name) => restored[name] >= business[name])) return [];
  const countersEntry = createEntry(recovery.countersCommandId, {
    operation: 'business.advanceCounters',
    body: getHighestCounters(business, restored),
  });
  if (restored) return [countersEntry];
  // The counters belong to the business, so a business that the restore lost is saved first.
  const businessEntry = createEntry(recovery.businessCommandId, {
    operation: 'business.save',
    body: { ...business, logoPath: null },
  });
  return [businessEntry, countersEntry];
}

/** Handles a new `databaseEpoch`. Each step can be repeated after an interruption. */
export class RestoreRecovery {
  private recovery: Recovery | null = null;
  private lostDocuments: readonly LostDocument[] = [];

  private constructor(
    private readonly storage: EncryptedStorage,
    private readonly store: RecordStore,
    private readonly outbox: Outbox,
  ) {}

  static async load(
    storage: EncryptedStorage,
    store: RecordStore,
    outbox: Outbox,
  ): Promise<RestoreRecovery> {
    const instance = new RestoreRecovery(storage, store, outbox);
    instance.recovery = await storage.readValue<Recovery>(RECOVERY_KEY);
    instance.lostDocuments = (await storage.readValue<LostDocument[]>(LOST_DOCUMENTS_KEY)) ?? [];
    return instance;
  }

  getLostDocuments(): readonly LostDocument[] {
    return this.lostDocuments;
  }

  dismissLostDocuments(): Promise<void> {
    return this.saveLostDocuments([]);
  }

  /** Stores the numbers and records that the phone knows, then empties the record store. */
  async begin(databaseEpoch: string, cryptography: Cryptography): Promise<void> {
    const earlier = this.recovery;
    const business = this.store.getBusiness() ?? earlier?.business ?? null;
    const writes = (await listRepeatableWrites(this.store)).map((command) =>
      createEntry(cryptography.createUuid(), command),
    );
    await this.saveRecovery({
      documents: mergeDocuments(earlier?.documents ?? [], listDocuments(this.store)),
      business: business && { ...business, ...getHighestCounters(business, earlier?.business) },
      businessCommandId: cryptography.createUuid(),
      countersCommandId: cryptography.createUuid(),
      repeatableWrites: mergeWrites(earlier?.repeatableWrites ?? [], writes),
    });
    await this.store.reset(databaseEpoch);
  }

  /** Call before storing each page. A record that the server knows as deleted was not lost. */
  async forgetDeletedRecords(deletions: readonly Deletion[]): Promise<void> {
    const { recovery } = this;
    if (!recovery) return;
    const deletedKeys = new Set(deletions.map(({ recordType, id }) => `${recordType}/${id}`));
    const repeatableWrites = recovery.repeatableWrites.filter(
      (entry) => !deletedKeys.has(getWriteKey(entry)),
    );
    if (repeatableWrites.length === recovery.repeatableWrites.length) return;
    await this.saveRecovery({ ...recovery, repeatableWrites });
  }

  /** Call after each complete download, before sending any command. */
  async finish(media: MediaStore, cryptography: Cryptography): Promise<void> {
    const { recovery } = this;
    if (!recovery) return;
    const restoredKeys = new Set(listDocuments(this.store).map(getDocumentKey));
    const lost = recovery.documents.filter((known) => !restoredKeys.has(getDocumentKey(known)));
    await this.saveLostDocuments(mergeDocuments(this.lostDocuments, lost));
    const lostWrites = recovery.repeatableWrites.filter(({ command }) =>
      isLostWrite(command, this.store),
    );
    await this.outbox.prepend([
      ...createCounterEntries(recovery, this.store.getBusiness()),
      ...(await createUploadEntries(lostWrites, media, cryptography)),
      ...lostWrites,
    ]);
    await this.storage.removeValues([RECOVERY_KEY]);
    this.recovery = null;
  }

  private async saveRecovery(recovery: Recovery): Promise<void> {
    await this.storage.writeValue(RECOVERY_KEY, recovery);
    this.recovery = recovery;
  }

  private async saveLostDocuments(documents: LostDocument[]): Promise<void> {
    await this.storage.writeValue(LOST_DOCUMENTS_KEY, documents);
    this.lostDocuments = documents;
  }
}
