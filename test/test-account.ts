import { randomUUID } from 'node:crypto';

import type {
  BusinessInput,
  ChangeSet,
  CustomerInput,
  Invoice,
  InvoiceInput,
  IssueInput,
  PlanId,
  PlanStatus,
} from '@/api/schema';
import { addDays, getToday } from '@/domain/dates';
import { calculateInvoiceTotals } from '@/domain/line-totals';

export const TEST_BUSINESS = {
  tradeName: 'Noor Studio',
  address: 'Office 12, Al Quoz 1, Dubai',
  emirate: 'dubai',
  vatRegistered: true,
  trn: '187654321400003',
} satisfies BusinessInput;

export function createEmailAddress(): string {
  return `owner-${randomUUID().slice(0, 8)}@example.com`;
}

/** Reads the newest code for `email` from the dev server's mail sink. */
export async function readSignInCode(apiUrl: string, email: string): Promise<string> {
  const response = await fetch(`${apiUrl}/dev/mail?to=${encodeURIComponent(email)}`);
  const messages: { text: string }[] = await response.json();
  const code = messages[0]?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No sign-in code was sent to email=${email}`);
  return code;
}

/** An account that a test fills through the API, as another phone of the same owner would. */
export class TestAccount {
  private token = '';

  private constructor(
    readonly apiUrl: string,
    readonly email: string,
  ) {}

  static async signIn(apiUrl: string, email: string): Promise<TestAccount> {
    const account = new TestAccount(apiUrl, email);
    await account.sendRequest('POST', '/auth/code', { email });
    const code = await readSignInCode(apiUrl, email);
    const session = await account.sendRequest<{ token: string }>('POST', '/auth/verify', {
      email,
      code,
    });
    account.token = session.token;
    return account;
  }

  /** Creates a new Free account with a VAT-registered business. */
  static async create(apiUrl: string, business: Partial<BusinessInput> = {}): Promise<TestAccount> {
    const account = await TestAccount.signIn(apiUrl, createEmailAddress());
    await account.sendRequest('PUT', '/business', { ...TEST_BUSINESS, ...business });
    return account;
  }

  async sendRequest<Body = ChangeSet>(method: string, route: string, body?: object): Promise<Body> {
    const response = await fetch(this.apiUrl + route, {
      method,
      headers: {
        Authorization: `Bearer ${this.token}`,
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} gave status=${response.status}: ${text}`);
    return text === '' ? (undefined as Body) : JSON.parse(text);
  }

  async setPlan(planId: PlanId, planStatus: PlanStatus = 'active'): Promise<void> {
    await this.sendRequest('POST', '/dev/plan', { planId, planStatus });
  }

  /** Returns the new customer's id. */
  async createCustomer(customer: Partial<CustomerInput> = {}): Promise<string> {
    const id = randomUUID();
    await this.sendRequest('PUT', `/customers/${id}`, {
      name: 'Palm Court Clinic',
      address: 'Villa 7, Jumeirah 2, Dubai',
      ...customer,
    });
    return id;
  }

  /** Issues a simplified invoice of 2 × AED 100 plus VAT, dated today, unless overridden. */
  async issueInvoice(overrides: Partial<IssueInput> = {}): Promise<Invoice> {
    const issueDate = overrides.issueDate ?? getToday();
    const lines = overrides.lines ?? [
      { id: randomUUID(), description: 'Consultation', quantity: '2', unitPriceFils: 10000 },
    ];
    const { totalFils } = calculateInvoiceTotals(
      lines.map((line) => ({ discountFils: 0, vatCategory: 'standard' as const, ...line })),
      { pricesIncludeVat: overrides.pricesIncludeVat ?? false, vatRegistered: true },
    );
    const { invoices } = await this.sendRequest('POST', `/invoices/${randomUUID()}/issue`, {
      format: 'simplified',
      issueDate,
      supplyDate: issueDate,
      dueDate: addDays(issueDate, 14),
      hasCustomDates: true,
      lines,
      expectedTotalFils: totalFils,
      ...overrides,
    });
    return invoices[0]!;
  }

  /** Saves a walk-in draft of 1 × AED 100 plus VAT, dated today. */
  async createDraft(): Promise<{ id: string; draft: InvoiceInput }> {
    const id = randomUUID();
    const today = getToday();
    const draft: InvoiceInput = {
      format: 'simplified',
      issueDate: today,
      supplyDate: today,
      dueDate: today,
      lines: [{ id: randomUUID(), description: 'Haircut', quantity: '1', unitPriceFils: 10000 }],
    };
    await this.sendRequest('PUT', `/invoices/${id}`, draft);
    return { id, draft };
  }

  /** Returns the stored image's path. */
  async uploadImage(content: Uint8Array): Promise<string> {
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array(content)]), 'image.png');
    const headers = { Authorization: `Bearer ${this.token}` };
    const response = await fetch(`${this.apiUrl}/media`, { method: 'POST', headers, body });
    if (!response.ok) throw new Error(`POST /media gave status=${response.status}`);
    return (await response.json()).path;
  }

  async issueInvoices(count: number): Promise<void> {
    await Promise.all(Array.from({ length: count }, () => this.issueInvoice()));
  }

  recordPayment(invoiceId: string, amountFils: number): Promise<ChangeSet> {
    return this.sendRequest('POST', '/payments', {
      id: randomUUID(),
      invoiceId,
      amountFils,
      date: getToday(),
      method: 'cash',
    });
  }
}
