import type { Business, Invoice } from '@/api/schema';

import { BUSINESS_ID, type CommandOf, type QueuedCommand } from '../outbox/commands';
import {
  buildBusiness,
  buildCustomer,
  buildDraft,
  buildExpense,
  buildItem,
  buildSupplier,
  type PendingIdentity,
} from './pending-records';
import type { RecordStore } from './record-store';
import {
  summarizeInvoice,
  type ListType,
  type StoredRecords,
  type StoredType,
} from './record-types';

interface OverlayRecord {
  record: StoredRecords[StoredType] | undefined;
  commands: QueuedCommand[];
}

/** The records that queued commands concern, as they are with those commands applied. */
export class Overlay {
  /** The full content of each draft that has a queued save or issue. */
  readonly drafts = new Map<string, Invoice>();
  private readonly recordsByType = new Map<StoredType, Map<string, OverlayRecord>>();

  constructor(
    private readonly store: RecordStore,
    commands: readonly QueuedCommand[],
  ) {
    for (const queued of commands) {
      if (!queued.record) continue;
      const { type, id } = queued.record;
      const records = this.getRecords(type);
      const earlierCommands = records.get(id)?.commands ?? [];
      const record = this.applyCommand(queued, this.getRecord(type, id));
      records.set(id, { record, commands: [...earlierCommands, queued] });
    }
  }

  /** By id. `record` is undefined when a deletion is queued. */
  getRecords(type: StoredType): Map<string, OverlayRecord> {
    const records = this.recordsByType.get(type) ?? new Map<string, OverlayRecord>();
    this.recordsByType.set(type, records);
    return records;
  }

  getRecord<Type extends StoredType>(type: Type, id: string): StoredRecords[Type] | undefined {
    const overlaid = this.getRecords(type).get(id);
    const confirmed =
      type === 'business' ? this.store.getBusiness() : this.store.getRecord(type, id);
    return (overlaid ? overlaid.record : confirmed) as StoredRecords[Type] | undefined;
  }

  private getBusiness(): Business | undefined {
    return this.getRecord('business', BUSINESS_ID);
  }

  private getIdentity(type: ListType, id: string, queued: QueuedCommand): PendingIdentity {
    const current = this.getRecord(type, id);
    const createdAt = current && 'createdAt' in current ? current.createdAt : queued.createdAt;
    return { id, changeSeq: current?.changeSeq ?? 0, createdAt };
  }

  private applyCommand(queued: QueuedCommand, current: OverlayRecord['record']) {
    const { command } = queued;
    switch (command.operation) {
      case 'business.save':
        return buildBusiness(command.body, BUSINESS_ID, this.getBusiness());
      case 'customer.save':
        return buildCustomer(command.body, this.getIdentity('customers', command.id, queued));
      case 'item.save':
        return buildItem(command.body, this.getIdentity('items', command.id, queued));
      case 'supplier.save':
        return buildSupplier(command.body, this.getIdentity('suppliers', command.id, queued));
      case 'expense.save':
        return this.applyExpenseSave(command, queued);
      case 'invoice.saveDraft':
      case 'invoice.issue':
        return this.applyDraftSave(command, queued);
      case 'invoice.markShared': {
        const invoice = this.getRecord('invoices', command.id);
        return invoice && { ...invoice, firstSharedAt: invoice.firstSharedAt ?? queued.createdAt };
      }
      case 'invoice.deleteDraft':
        // Another device may have issued the draft, and an issued invoice is never hidden.
        if (this.getRecord('invoices', command.id)?.issuedAt) return current;
        return queued.state === 'rejected' ? current : undefined;
      case 'customer.delete':
      case 'item.delete':
      case 'supplier.delete':
      case 'expense.delete':
        return queued.state === 'rejected' ? current : undefined;
      default:
        // Money never looks complete before the server confirms it.
        return current;
    }
  }

  private applyExpenseSave({ id, body }: CommandOf<'expense.save'>, queued: QueuedCommand) {
    const current = this.getRecord('expenses', id);
    const supplier = body.supplierId ? this.getRecord('suppliers', body.supplierId) : undefined;
    const hasSameSupplier = current?.supplierId === (body.supplierId ?? null);
    return buildExpense(body, this.getIdentity('expenses', id, queued), {
      supplierName: supplier?.name ?? (hasSameSupplier ? current.supplierName : null),
      vatReturnId: current?.vatReturnId ?? null,
      vatRegistered: this.getBusiness()?.vatRegistered ?? false,
    });
  }

  private applyDraftSave(
    { id, body }: CommandOf<'invoice.saveDraft' | 'invoice.issue'>,
    queued: QueuedCommand,
  ) {
    const current = this.getRecord('invoices', id);
    if (current?.issuedAt) return current;
    const identity = this.getIdentity('invoices', id, queued);
    const draft = buildDraft(body, identity, this.getBusiness()?.vatRegistered ?? false);
    this.drafts.set(id, draft);
    return summarizeInvoice(draft);
  }
}
