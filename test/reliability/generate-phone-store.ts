// Writes a phone's storage in the current format to a new file. Run it once per format:
// npx tsx test/reliability/generate-phone-store.ts test/reliability/phone-store-format-2.json
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import type { Fetch } from '@/api';
import { startDevServer } from '@test/dev-server';
import { buildPaymentCommand } from '@test/sync/factories';
import { createRealClient } from '@test/sync/real-client';
import { failConnection } from '@test/sync/stub-server';
import { closeClients } from '@test/sync/test-client';

import { fillPhone } from './fill-phone';
import { readAllRecords } from './read-records';

const UNANSWERED_REFERENCE = 'حوالة "7" 🧾';

async function createPhoneStore(apiUrl: string) {
  let unansweredRequest: { idempotencyKey: string | null; body: string } | undefined;
  const loseOneResponse: Fetch = async (request, init) => {
    const body = await request.clone().text();
    const response = await fetch(request, init);
    if (!body.includes('🧾')) return response;
    unansweredRequest = { idempotencyKey: request.headers.get('Idempotency-Key'), body };
    client.setOnline(false);
    return failConnection();
  };
  const client = await createRealClient({ apiUrl, email: 'owner@example.com' }, loseOneResponse);
  await fillPhone(client, (invoiceId) =>
    client.send(
      buildPaymentCommand({ id: randomUUID(), invoiceId, reference: UNANSWERED_REFERENCE }),
    ),
  );
  // Replaces the dev server's token with a placeholder.
  const { userId: id, email } = client.manager.getState().session!;
  await client.signIn('token-1', { id, email });

  const { secureStorage, keyValueStorage, files } = client.services;
  return {
    secureStorage: Object.fromEntries(secureStorage.values),
    keyValueStorage: Object.fromEntries(keyValueStorage.values),
    files: Object.fromEntries(
      [...files.contents].map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]),
    ),
    checkpoint: client.engine.data.store.getCheckpoint(),
    records: await readAllRecords(client),
    commands: client.getCommands(),
    unansweredRequest,
  };
}

async function writePhoneStore(outputPath: string) {
  const server = await startDevServer();
  try {
    const json = JSON.stringify(await createPhoneStore(server.apiUrl), null, 2);
    await writeFile(outputPath, `${json}\n`, { flag: 'wx' });
  } finally {
    await closeClients();
    await server.stop();
  }
}

void writePhoneStore(process.argv[2]!);
