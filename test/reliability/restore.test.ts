// A restore is slow, so one serves every scenario. Each scenario has its own account, and acts
// before the backup, between the backup and the restore, and in its tests after the restore.
import { randomUUID } from 'node:crypto';

import type { Fetch } from '@/api';
import { createIssueCommands } from '@/sync/outbox/commands';
import {
  buildCustomerSave,
  buildDraftSave,
  buildExpenseSave,
  buildPaymentCommand,
  BUSINESS_INPUT,
  ISSUE_INPUT,
  ONE_PIXEL_PNG,
} from '@test/sync/factories';
import { signInWithCode } from '@test/sync/real-client';
import { closeClients, TestClient, waitUntil } from '@test/sync/test-client';
import { createEmailAddress } from '@test/test-account';

import { Deployment } from './deployment';
import { readAllRecords } from './read-records';

const SETUP_TIMEOUT_MS = 600_000;
const DATE = ISSUE_INPUT.issueDate;

let deployment: Deployment;

async function signIn(client: TestClient, email: string) {
  await signInWithCode(client, email, deployment.apiUrl);
  return client;
}

function createPhone(email: string, fetch: Fetch = deployment.fetch) {
  return signIn(new TestClient({ fetch }), email);
}

async function issueInvoice(client: TestClient) {
  const id = randomUUID();
  await client.send(...createIssueCommands(id, ISSUE_INPUT));
  return id;
}

/** The account has INV-00001 and one session. */
async function createAccount(fetch?: Fetch) {
  const email = createEmailAddress();
  const phone = await createPhone(email, fetch);
  await phone.send({ operation: 'business.save', body: BUSINESS_INPUT });
  return { email, phone, invoiceId: await issueInvoice(phone) };
}

function getInvoiceNumbers({ views }: TestClient) {
  return views
    .getRecords('invoices')
    .flatMap(({ number }) => number ?? [])
    .sort();
}

function getLostNumbers({ engine }: TestClient) {
  return engine.data.recovery.getLostDocuments().map(({ number }) => number);
}

async function prepareLostDocuments() {
  const { phone, invoiceId } = await createAccount();
  const creditInvoice = () => ({
    operation: 'creditNote.issue' as const,
    body: {
      id: randomUUID(),
      invoiceId,
      date: DATE,
      reason: 'cancelled',
      refundMethod: 'cash',
    } as const,
  });
  return async () => {
    await issueInvoice(phone);
    await phone.send(buildPaymentCommand({ id: randomUUID(), invoiceId }), creditInvoice());
    phone.setOnline(false);
    await issueInvoice(phone);
    await phone.send(buildPaymentCommand({ id: randomUUID(), invoiceId }), creditInvoice());
    return phone;
  };
}

async function prepareLostRecords() {
  const { email, phone, invoiceId } = await createAccount();
  const [paymentId, customerId, supplierId] = [randomUUID(), randomUUID(), randomUUID()];
  const backedUpImage = await phone.saveImage(ONE_PIXEL_PNG);
  await phone.send(buildPaymentCommand({ id: paymentId, invoiceId }), backedUpImage.uploadCommand);
  return async () => {
    const lostImage = await phone.saveImage(ONE_PIXEL_PNG);
    await phone.send(
      buildCustomerSave(customerId),
      { operation: 'supplier.save', id: supplierId, body: { name: 'Gulf Paper' } },
      { operation: 'item.save', id: randomUUID(), body: { name: 'Haircut', unitPriceFils: 9000 } },
      lostImage.uploadCommand,
      buildExpenseSave({ supplierId, receiptImagePath: lostImage.path }, randomUUID()),
      buildDraftSave({ customerId }, randomUUID()),
      { operation: 'payment.reverse', id: paymentId, body: { date: DATE, reason: 'Bounced' } },
      { operation: 'invoice.void', id: invoiceId },
    );
    phone.setOnline(false);
    const recordsBefore = await readAllRecords(phone);
    return { email, phone, recordsBefore, imagePaths: [backedUpImage.path, lostImage.path] };
  };
}

/** The first phone sees INV-00002, and the second also INV-00003. */
async function issueOnTwoPhones(firstPhone: TestClient, secondPhone: TestClient) {
  await issueInvoice(firstPhone);
  firstPhone.setOnline(false);
  await issueInvoice(secondPhone);
  secondPhone.setOnline(false);
}

async function prepareTwoPhones() {
  const { email, phone: firstPhone } = await createAccount();
  const secondPhone = await createPhone(email);
  return async () => {
    await issueOnTwoPhones(firstPhone, secondPhone);
    await issueInvoice(firstPhone);
    await issueInvoice(secondPhone);
    return { firstPhone, secondPhone };
  };
}

async function prepareNewSecondPhone() {
  const { email, phone: firstPhone } = await createAccount();
  return async () => {
    const secondPhone = await createPhone(email);
    await issueOnTwoPhones(firstPhone, secondPhone);
    await issueInvoice(secondPhone);
    return { email, firstPhone, secondPhone };
  };
}

/** The operating system suspends the app after its pull, just before it sends an issue. */
async function prepareSuspendedPhone() {
  let suspension: Promise<void> | undefined;
  let isSuspended = false;
  const { phone } = await createAccount(async (request) => {
    if (suspension && request.method === 'POST') {
      isSuspended = true;
      await suspension;
    }
    return deployment.fetch(request, { signal: request.signal });
  });
  return async () => {
    await issueInvoice(phone);
    let resume!: () => void;
    suspension = new Promise((resolve) => (resume = resolve));
    await phone.engine.enqueue(...createIssueCommands(randomUUID(), ISSUE_INPUT));
    await waitUntil(() => isSuspended, SETUP_TIMEOUT_MS);
    return { phone, resume };
  };
}

async function runScenarios() {
  const steps = {
    lostDocuments: await prepareLostDocuments(),
    lostRecords: await prepareLostRecords(),
    twoPhones: await prepareTwoPhones(),
    newSecondPhone: await prepareNewSecondPhone(),
    suspendedPhone: await prepareSuspendedPhone(),
  };
  await deployment.backUp();
  const results = {
    lostDocuments: await steps.lostDocuments(),
    lostRecords: await steps.lostRecords(),
    twoPhones: await steps.twoPhones(),
    newSecondPhone: await steps.newSecondPhone(),
    suspendedPhone: await steps.suspendedPhone(),
  };
  await deployment.restore();
  return results;
}

let scenarios: Awaited<ReturnType<typeof runScenarios>>;

beforeAll(async () => {
  deployment = await Deployment.start();
  scenarios = await runScenarios();
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
  scenarios?.suspendedPhone.resume();
  await closeClients();
  await deployment.stop();
});

describe('a phone with lost documents and an outbox', () => {
  beforeAll(() => scenarios.lostDocuments.reconnect());

  it('reports the lost documents', () => {
    expect(getLostNumbers(scenarios.lostDocuments)).toEqual(['INV-00002', 'RCT-00001', 'CN-00001']);
  });

  it('numbers its queued documents after the lost ones', () => {
    const phone = scenarios.lostDocuments;

    expect(phone.getCommands()).toEqual([]);
    expect(getInvoiceNumbers(phone)).toEqual(['INV-00001', 'INV-00003']);
    expect(phone.views.getRecords('payments')).toMatchObject([{ receiptNumber: 'RCT-00002' }]);
    expect(phone.views.getRecords('creditNotes')).toMatchObject([{ number: 'CN-00002' }]);
  });
});

describe('a phone with lost records, a lost reversal and a lost void', () => {
  let newPhone: TestClient;

  beforeAll(async () => {
    await scenarios.lostRecords.phone.reconnect();
    newPhone = await createPhone(scenarios.lostRecords.email);
  });

  it('writes them again', async () => {
    const omitAssignedFields = (records: object) =>
      JSON.stringify(records, (key, value) =>
        ['changeSeq', 'createdAt', 'voidedAt'].includes(key) ? undefined : value,
      );

    expect(omitAssignedFields(await readAllRecords(newPhone))).toBe(
      omitAssignedFields(scenarios.lostRecords.recordsBefore),
    );
  });

  it('leaves the server with the images from before and after the backup', async () => {
    for (const path of scenarios.lostRecords.imagePaths) {
      expect(await newPhone.engine.media.readImageDataUri(path)).toMatch(/^data:image\/png;/);
    }
  });
});

describe('two phones that know different lost numbers', () => {
  beforeAll(async () => {
    const { firstPhone, secondPhone } = scenarios.twoPhones;
    await firstPhone.reconnect();
    await secondPhone.reconnect();
    await firstPhone.engine.sync();
  });

  it('reuse none when the one that knows fewer issues first', () => {
    const { firstPhone } = scenarios.twoPhones;

    expect(getInvoiceNumbers(firstPhone)).toEqual(['INV-00001', 'INV-01002', 'INV-01003']);
  });

  it('each report the documents that they knew', () => {
    const { firstPhone, secondPhone } = scenarios.twoPhones;

    expect(getLostNumbers(firstPhone)).toEqual(['INV-00002']);
    expect(getLostNumbers(secondPhone)).toEqual(['INV-00002', 'INV-00003']);
  });

  it('converge', async () => {
    const { firstPhone, secondPhone } = scenarios.twoPhones;

    expect(await readAllRecords(firstPhone)).toEqual(await readAllRecords(secondPhone));
  });
});

it('keeps the outbox and numbers of a phone whose session the restore lost', async () => {
  const { email, firstPhone, secondPhone } = scenarios.newSecondPhone;
  await firstPhone.reconnect();
  await secondPhone.reconnect();
  await waitUntil(() => secondPhone.getSessionStatus() === 'expired');

  await signIn(secondPhone, email);

  expect(getInvoiceNumbers(secondPhone)).toEqual(['INV-00001', 'INV-00004']);
});

it('reuses no number when a phone resumes in the middle of its outbox', async () => {
  const { phone, resume } = scenarios.suspendedPhone;

  resume();
  await phone.engine.sync();

  expect(getInvoiceNumbers(phone)).toEqual(['INV-00001', 'INV-00003']);
});
