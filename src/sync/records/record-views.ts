import { replaceEqualDeep } from '@tanstack/react-query';

import type { Invoice } from '@/api/schema';

import { BUSINESS_ID, type CommandError, type QueuedCommand } from '../outbox/commands';
import type { Outbox } from '../outbox/outbox';
import { Overlay } from './overlay';
import type { RecordStore } from './record-store';
import type { InvoiceSummary, ListType, StoredRecords, StoredType } from './record-types';

export interface RecordSync {
  state: 'pending' | 'rejected';
  /** The record's first rejected command, or null. */
  rejectedCommand: QueuedCommand | null;
  /** Why a command of the record was rejected, or is held by another record's rejection. */
  error: CommandError | null;
  /** Every queued command that concerns the record, in sending order. */
  commands: QueuedCommand[];
}

/** `sync` is absent once the server has confirmed everything about the record. */
export type RecordView<Type extends StoredType> = StoredRecords[Type] & { sync?: RecordSync };
export type InvoiceView = Invoice & RecordView<'invoices'>;

type AnyView = RecordView<StoredType>;

interface ViewList {
  /** The overlay that the list was built from. Any change replaces it. */
  overlay: Overlay;
  views: readonly AnyView[];
  /** The views that differ from their confirmed record. */
  derivedById: Map<string, AnyView>;
}

function createRecordSync(commands: QueuedCommand[]): RecordSync {
  const rejectedCommand = commands.find(({ state }) => state === 'rejected') ?? null;
  const error = (rejectedCommand ?? commands.find(({ state }) => state === 'held'))?.error ?? null;
  return { state: rejectedCommand ? 'rejected' : 'pending', rejectedCommand, error, commands };
}

function hasSameItems(left: readonly unknown[], right: readonly unknown[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

function isDraft(record: AnyView): record is InvoiceSummary {
  return 'issuedAt' in record && record.issuedAt === null;
}

/** The confirmed records with the outbox applied. An unchanged list or record keeps its identity. */
export class RecordViews {
  private readonly lists = new Map<StoredType, ViewList>();
  private cachedOverlay: { sources: readonly unknown[]; overlay: Overlay } | null = null;

  constructor(
    private readonly store: RecordStore,
    private readonly outbox: Outbox,
  ) {}

  getBusiness(): RecordView<'business'> | null {
    const [business] = this.getList('business').views;
    return (business as RecordView<'business'> | undefined) ?? null;
  }

  getRecords<Type extends ListType>(type: Type): readonly RecordView<Type>[] {
    return this.getList(type).views as readonly RecordView<Type>[];
  }

  getRecord<Type extends ListType>(type: Type, id: string): RecordView<Type> | null {
    const derived = this.getList(type).derivedById.get(id) as RecordView<Type> | undefined;
    return derived ?? this.getOverlay().getRecord(type, id) ?? null;
  }

  /** Returns the full content of a draft whose save or issue is queued. */
  getPendingDraft(id: string): Invoice | undefined {
    return this.getOverlay().drafts.get(id);
  }

  private getOverlay(): Overlay {
    const commands = this.outbox.getCommands();
    const sources = [commands, this.store.getVersion()];
    if (!this.cachedOverlay || !hasSameItems(this.cachedOverlay.sources, sources)) {
      this.cachedOverlay = { sources, overlay: new Overlay(this.store, commands) };
    }
    return this.cachedOverlay.overlay;
  }

  private getList(type: StoredType): ViewList {
    const overlay = this.getOverlay();
    const previous = this.lists.get(type);
    if (previous?.overlay === overlay) return previous;

    const derivedById = new Map<string, AnyView>();
    const views: AnyView[] = [];
    const addDerivedView = (view: AnyView) => {
      const stableView = replaceEqualDeep(previous?.derivedById.get(view.id), view);
      derivedById.set(view.id, stableView);
      views.push(stableView);
    };
    const overlaid = overlay.getRecords(type);
    for (const record of this.store.getRecords(type)) {
      if (overlaid.has(type === 'business' ? BUSINESS_ID : record.id)) continue;
      if (isDraft(record)) addDerivedView(addCustomerName(record, overlay));
      else views.push(record);
    }
    for (const { record, commands } of overlaid.values()) {
      if (!record) continue;
      const named = isDraft(record) ? addCustomerName(record, overlay) : record;
      addDerivedView({ ...named, sync: createRecordSync(commands) });
    }

    const isUnchanged = previous !== undefined && hasSameItems(previous.views, views);
    const list = { overlay, derivedById, views: isUnchanged ? previous.views : views };
    this.lists.set(type, list);
    return list;
  }
}

function addCustomerName(draft: InvoiceSummary, overlay: Overlay): InvoiceSummary {
  const customer = draft.customerId ? overlay.getRecord('customers', draft.customerId) : undefined;
  return { ...draft, customerName: customer?.name ?? null };
}
