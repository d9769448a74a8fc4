// What the account must contain. The rules are written again here, without the app's or the
// server's code, and are applied to the commands as the user entered them.
import type { ErrorCode } from '@/api/schema';
import type { Command, CommandOf } from '@/sync/outbox/commands';

interface ModelInvoice {
  notes: string | null | undefined;
  customerId: string | null;
  totalFils: number;
  number: string | null;
  paidFils: number;
  creditedFils: number;
  refundedFils: number;
  isVoid: boolean;
  isShared: boolean;
}

interface ModelExpense {
  note: string | null | undefined;
  supplierId: string | null;
  receiptImagePath: string | null;
}

interface ModelDocument {
  invoiceId: string;
  number: string;
  amountFils: number;
}

export interface AccountContent {
  tradeName: string | undefined;
  customers: Map<string, string>;
  items: Map<string, string>;
  suppliers: Map<string, string>;
  expenses: Map<string, ModelExpense>;
  invoices: Map<string, ModelInvoice>;
  payments: Map<string, ModelDocument & { isReversed: boolean }>;
  creditNotes: Map<string, ModelDocument>;
}

/** The code with which the server must reject a command, or undefined if it must accept it. */
type Rejection = ErrorCode | undefined;

export function formatNumber(prefix: string, sequence: number): string {
  return `${prefix}-${String(sequence).padStart(5, '0')}`;
}

function calculateBalance(invoice: ModelInvoice): number {
  return invoice.totalFils - invoice.creditedFils - invoice.paidFils + invoice.refundedFils;
}

export class AccountModel {
  readonly content: AccountContent = {
    tradeName: undefined,
    customers: new Map(),
    items: new Map(),
    suppliers: new Map(),
    expenses: new Map(),
    invoices: new Map(),
    payments: new Map(),
    creditNotes: new Map(),
  };
  private readonly deletedIds = new Set<string>();
  private issuedInvoiceCount = 0;

  applyCommand(command: Command): Rejection {
    const { content } = this;
    switch (command.operation) {
      case 'business.save':
        content.tradeName = command.body.tradeName;
        return;
      case 'customer.save':
        return void content.customers.set(command.id, command.body.name);
      case 'item.save':
        return void content.items.set(command.id, command.body.name);
      case 'supplier.save':
        return void content.suppliers.set(command.id, command.body.name);
      case 'expense.save':
        return this.saveExpense(command);
      case 'customer.delete':
        return this.deleteCustomer(command.id);
      case 'item.delete':
        return this.deleteRecord(content.items, command.id);
      case 'supplier.delete':
        return this.deleteSupplier(command.id);
      case 'expense.delete':
        return this.deleteRecord(content.expenses, command.id);
      case 'invoice.deleteDraft':
        if (content.invoices.get(command.id)?.number) return 'INVOICE_ALREADY_ISSUED';
        return this.deleteRecord(content.invoices, command.id);
      case 'invoice.saveDraft':
        return this.saveDraft(command);
      case 'invoice.issue':
        return this.saveDraft(command) ?? this.issueInvoice(command);
      case 'invoice.markShared':
        return this.checkIssued(command.id) ?? this.markShared(command.id);
      case 'invoice.void':
        return this.checkActive(command.id) ?? this.voidInvoice(command.id);
      case 'payment.record':
        return this.checkActive(command.body.invoiceId) ?? this.recordPayment(command.body);
      case 'payment.reverse':
        return this.reversePayment(command.id);
      case 'creditNote.issue':
        return this.checkActive(command.body.invoiceId) ?? this.creditInvoice(command.body);
      default:
        throw new Error(`The model has no rule for operation=${command.operation}`);
    }
  }

  private deleteRecord(records: Map<string, unknown>, id: string): Rejection {
    if (records.delete(id)) this.deletedIds.add(id);
    return this.deletedIds.has(id) ? undefined : 'NOT_FOUND';
  }

  private deleteCustomer(id: string): Rejection {
    const invoices = [...this.content.invoices.values()].filter(
      ({ customerId }) => customerId === id,
    );
    if (invoices.some(({ number }) => number)) return 'CUSTOMER_HAS_INVOICES';
    for (const draft of invoices) draft.customerId = null;
    return this.deleteRecord(this.content.customers, id);
  }

  private deleteSupplier(id: string): Rejection {
    for (const expense of this.content.expenses.values()) {
      if (expense.supplierId === id) expense.supplierId = null;
    }
    return this.deleteRecord(this.content.suppliers, id);
  }

  private saveExpense({ id, body }: CommandOf<'expense.save'>): Rejection {
    const { note, supplierId = null, receiptImagePath = null } = body;
    if (supplierId && !this.content.suppliers.has(supplierId)) return 'SUPPLIER_NOT_FOUND';
    this.content.expenses.set(id, { note, supplierId, receiptImagePath });
  }

  /** The simulation's lines have quantity 1, standard VAT and a price in whole dirhams. */
  private saveDraft({ id, body }: CommandOf<'invoice.saveDraft' | 'invoice.issue'>): Rejection {
    const { notes, customerId = null } = body;
    if (this.content.invoices.get(id)?.number) return 'INVOICE_ALREADY_ISSUED';
    if (customerId && !this.content.customers.has(customerId)) return 'CUSTOMER_NOT_FOUND';
    const netFils = body.lines.reduce((sum, line) => sum + line.unitPriceFils, 0);
    this.content.invoices.set(id, {
      notes,
      customerId,
      totalFils: (netFils * 105) / 100,
      number: null,
      paidFils: 0,
      creditedFils: 0,
      refundedFils: 0,
      isVoid: false,
      isShared: false,
    });
  }

  private issueInvoice({ id, body }: CommandOf<'invoice.issue'>): Rejection {
    this.issuedInvoiceCount += 1;
    this.getInvoice(id).number = formatNumber('INV', this.issuedInvoiceCount);
    return body.payment ? this.recordPayment({ ...body.payment, invoiceId: id }) : undefined;
  }

  private markShared(id: string): undefined {
    this.getInvoice(id).isShared = true;
  }

  private voidInvoice(id: string): Rejection {
    const invoice = this.getInvoice(id);
    if (invoice.paidFils > 0) return 'INVOICE_HAS_PAYMENTS';
    if (invoice.creditedFils > 0) return 'INVOICE_HAS_CREDIT_NOTES';
    invoice.isVoid = true;
  }

  private recordPayment({
    id,
    invoiceId,
    amountFils,
  }: CommandOf<'payment.record'>['body']): Rejection {
    const invoice = this.getInvoice(invoiceId);
    if (amountFils > calculateBalance(invoice)) return 'AMOUNT_EXCEEDS_BALANCE';
    invoice.paidFils += amountFils;
    const number = formatNumber('RCT', this.content.payments.size + 1);
    this.content.payments.set(id, { invoiceId, number, amountFils, isReversed: false });
  }

  private reversePayment(id: string): Rejection {
    const payment = this.content.payments.get(id);
    if (!payment) return 'NOT_FOUND';
    if (payment.isReversed) return 'PAYMENT_ALREADY_REVERSED';
    payment.isReversed = true;
    this.getInvoice(payment.invoiceId).paidFils -= payment.amountFils;
  }

  /** The simulation credits whole invoices only. */
  private creditInvoice({ id, invoiceId }: CommandOf<'creditNote.issue'>['body']): Rejection {
    const invoice = this.getInvoice(invoiceId);
    if (invoice.creditedFils > 0) return 'INVOICE_FULLY_CREDITED';
    invoice.refundedFils = invoice.paidFils;
    invoice.creditedFils = invoice.totalFils;
    const number = formatNumber('CN', this.content.creditNotes.size + 1);
    this.content.creditNotes.set(id, { invoiceId, number, amountFils: invoice.totalFils });
  }

  private checkIssued(id: string): Rejection {
    const invoice = this.content.invoices.get(id);
    if (!invoice) return 'NOT_FOUND';
    return invoice.number ? undefined : 'INVOICE_NOT_ISSUED';
  }

  private checkActive(id: string): Rejection {
    return this.checkIssued(id) ?? (this.getInvoice(id).isVoid ? 'INVOICE_VOID' : undefined);
  }

  private getInvoice(id: string): ModelInvoice {
    return this.content.invoices.get(id)!;
  }
}
