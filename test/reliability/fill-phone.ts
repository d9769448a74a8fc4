import { randomUUID } from 'node:crypto';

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
import type { TestClient } from '@test/sync/test-client';

const CUSTOMER = { name: 'Palm Court Clinic', email: 'clinic@example.com', trn: '100234567800003' };

/** A part of each name, email address, TRN and note that `fillPhone` enters. */
export const ENTERED_TEXTS = [
  ...Object.values(CUSTOMER),
  BUSINESS_INPUT.tradeName,
  BUSINESS_INPUT.trn,
  'مؤسسة النور',
  'Gulf Paper',
  'Hair colouring',
  'Design session',
  'Thank you',
  'Cheque 4471',
  'Order cancelled',
  'Printer ink',
  'Rejected note',
  'Marina Bakery',
  'Queued note',
  'Unsaved note',
  'Cached report',
];

async function saveConfirmedRecords(client: TestClient): Promise<string> {
  const [customerId, supplierId] = [randomUUID(), randomUUID()];
  const [invoiceId, creditedId] = [randomUUID(), randomUUID()];
  const creditNote = { id: randomUUID(), invoiceId: creditedId, date: ISSUE_INPUT.issueDate };
  await client.send(
    { operation: 'business.save', body: { ...BUSINESS_INPUT, tradeNameArabic: 'مؤسسة النور' } },
    { operation: 'customer.save', id: customerId, body: CUSTOMER },
    { operation: 'supplier.save', id: supplierId, body: { name: 'Gulf Paper' } },
    {
      operation: 'item.save',
      id: randomUUID(),
      body: { name: 'Hair colouring', unitPriceFils: 9000 },
    },
    buildExpenseSave({ supplierId, note: 'Printer ink' }, randomUUID()),
    ...createIssueCommands(invoiceId, { ...ISSUE_INPUT, customerId, notes: 'Thank you' }),
    buildPaymentCommand({ id: randomUUID(), invoiceId, reference: 'Cheque 4471' }),
    ...createIssueCommands(creditedId, ISSUE_INPUT),
    {
      operation: 'creditNote.issue',
      body: { ...creditNote, reason: 'cancelled', note: 'Order cancelled' },
    },
  );
  return invoiceId;
}

/**
 * Stores confirmed records, a rejected draft, three pending commands, a photo, unsaved work and a
 * query result, and leaves the phone offline. `beforeOffline` receives the id of INV-00001.
 */
export async function fillPhone(
  client: TestClient,
  beforeOffline?: (invoiceId: string) => Promise<unknown>,
): Promise<void> {
  const invoiceId = await saveConfirmedRecords(client);
  const missingCustomerId = randomUUID();
  await client.send(
    buildDraftSave({ customerId: missingCustomerId, notes: 'Rejected note' }, randomUUID()),
  );
  await beforeOffline?.(invoiceId);
  client.setOnline(false);
  const { path, uploadCommand } = await client.saveImage(ONE_PIXEL_PNG);
  await client.send(
    buildCustomerSave(randomUUID(), 'Marina Bakery'),
    uploadCommand,
    buildExpenseSave({ receiptImagePath: path, note: 'Queued note' }, randomUUID()),
  );
  const { storage, queryCache } = client.engine.data;
  await storage.writeValue('values/editor', { notes: 'Unsaved note' });
  await queryCache.saveResult({ queryHash: 'report', data: 'Cached report', updatedAt: 1 });
}
