// What an owner does on a phone. Each operation chooses from the records that the phone shows,
// which may be out of date, so the two phones conflict.
import { createIssueCommands, type Command } from '@/sync/outbox/commands';
import type { RecordView } from '@/sync/records/record-views';
import { BUSINESS_INPUT, EXPENSE_INPUT, INVOICE_INPUT, ONE_PIXEL_PNG } from '@test/sync/factories';
import type { TestClient } from '@test/sync/test-client';

import type { Random } from './random';

const DATE = INVOICE_INPUT.issueDate;
const RECENT_RECORD_COUNT = 6;

const OPERATION_WEIGHTS = {
  saveBusiness: 1,
  saveContactOrItem: 7,
  saveExpense: 4,
  saveDraft: 4,
  deleteRecord: 5,
  issueInvoice: 7,
  recordPayment: 7,
  reversePayment: 2,
  issueCreditNote: 2,
  voidInvoice: 2,
  shareInvoice: 1,
};

const DELETIONS = [
  ['customers', 'customer.delete'],
  ['items', 'item.delete'],
  ['suppliers', 'supplier.delete'],
  ['expenses', 'expense.delete'],
] as const;

export class OperationGenerator {
  constructor(
    private readonly client: TestClient,
    private readonly random: Random,
  ) {}

  /** The commands of one operation, in sending order. */
  async drawCommands(): Promise<Command[]> {
    const commands = await this[this.random.drawWeightedKey(OPERATION_WEIGHTS)]();
    return commands ?? this.drawCommands();
  }

  private saveBusiness(): Command[] {
    return [
      { operation: 'business.save', body: { ...BUSINESS_INPUT, tradeName: this.drawText() } },
    ];
  }

  private saveContactOrItem(): Command[] {
    const name = this.drawText();
    const commands: Command[] = [
      { operation: 'customer.save', id: this.drawEditedId('customers'), body: { name } },
      { operation: 'supplier.save', id: this.drawEditedId('suppliers'), body: { name } },
      {
        operation: 'item.save',
        id: this.drawEditedId('items'),
        body: { name, unitPriceFils: 100 },
      },
    ];
    return [this.random.drawItem(commands)!];
  }

  private async saveExpense(): Promise<Command[]> {
    const image = this.random.drawBoolean(25) ? await this.client.saveImage(ONE_PIXEL_PNG) : null;
    const body = {
      ...EXPENSE_INPUT,
      note: this.drawText(),
      supplierId: this.drawRecentId(this.client.views.getRecords('suppliers')),
      receiptImagePath: image?.path,
    };
    const save: Command = { operation: 'expense.save', id: this.drawEditedId('expenses'), body };
    return image ? [image.uploadCommand, save] : [save];
  }

  private saveDraft(): Command[] {
    return [
      { operation: 'invoice.saveDraft', id: this.drawEditedDraftId(), body: this.drawDraft() },
    ];
  }

  private deleteRecord(): Command[] | undefined {
    if (this.random.drawBoolean(20)) {
      const id = this.drawInvoiceId((invoice) => !invoice.number);
      return id ? [{ operation: 'invoice.deleteDraft', id }] : undefined;
    }
    const [type, operation] = this.random.drawItem(DELETIONS)!;
    const id = this.drawRecentId(this.client.views.getRecords(type));
    return id ? [{ operation, id }] : undefined;
  }

  private issueInvoice(): Command[] {
    const draft = this.drawDraft();
    const expectedTotalFils = (draft.lines[0]!.unitPriceFils * 105) / 100;
    const payment = this.random.drawBoolean(25) ? this.drawPayment(expectedTotalFils) : undefined;
    return createIssueCommands(this.drawEditedDraftId(), { ...draft, expectedTotalFils, payment });
  }

  private recordPayment(): Command[] | undefined {
    const invoiceId = this.drawInvoiceId((invoice) => invoice.balanceFils > 0);
    if (!invoiceId) return;
    const { balanceFils } = this.client.views.getRecord('invoices', invoiceId)!;
    return [{ operation: 'payment.record', body: { ...this.drawPayment(balanceFils), invoiceId } }];
  }

  private reversePayment(): Command[] | undefined {
    const payments = this.client.views.getRecords('payments');
    const id = this.drawRecentId(payments.filter(({ reversedOn }) => !reversedOn));
    const body = { date: DATE, reason: this.drawText() };
    return id ? [{ operation: 'payment.reverse', id, body }] : undefined;
  }

  private issueCreditNote(): Command[] | undefined {
    const invoiceId = this.drawInvoiceId((invoice) => invoice.number !== null);
    if (!invoiceId) return;
    const id = this.random.drawUuid();
    const body = { id, invoiceId, date: DATE, reason: 'cancelled', refundMethod: 'cash' } as const;
    return [{ operation: 'creditNote.issue', body }];
  }

  private voidInvoice(): Command[] | undefined {
    const id = this.drawInvoiceId((invoice) => invoice.balanceFils === invoice.totalFils);
    return id ? [{ operation: 'invoice.void', id }] : undefined;
  }

  private shareInvoice(): Command[] | undefined {
    const id = this.drawInvoiceId((invoice) => invoice.number !== null);
    return id ? [{ operation: 'invoice.markShared', id }] : undefined;
  }

  private drawDraft() {
    const line = {
      id: this.random.drawUuid(),
      itemId: this.drawRecentId(this.client.views.getRecords('items')),
      description: this.drawText(),
      quantity: '1',
      unitPriceFils: 100 * (1 + this.random.drawInteger(500)),
    };
    const customerId = this.drawRecentId(this.client.views.getRecords('customers'));
    return { ...INVOICE_INPUT, customerId, notes: this.drawText(), lines: [line] };
  }

  private drawPayment(balanceFils: number) {
    const amountFils = 1 + this.random.drawInteger(balanceFils);
    return { id: this.random.drawUuid(), amountFils, date: DATE, method: 'cash' } as const;
  }

  private drawText(): string {
    return `نص "${this.random.drawUuid()}" 🧾`;
  }

  private drawRecentId(records: readonly { id: string }[]): string | undefined {
    return this.random.drawItem(records.slice(-RECENT_RECORD_COUNT))?.id;
  }

  private drawInvoiceId(isEligible: (invoice: RecordView<'invoices'>) => boolean) {
    return this.drawRecentId(this.client.views.getRecords('invoices').filter(isEligible));
  }

  private drawEditedId(type: (typeof DELETIONS)[number][0]): string {
    return this.drawExistingOrNewId(this.drawRecentId(this.client.views.getRecords(type)));
  }

  private drawEditedDraftId(): string {
    return this.drawExistingOrNewId(this.drawInvoiceId((invoice) => !invoice.number));
  }

  private drawExistingOrNewId(existingId: string | undefined): string {
    return existingId && this.random.drawBoolean(40) ? existingId : this.random.drawUuid();
  }
}
