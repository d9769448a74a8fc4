import { startDevServer, type DevServer } from '@test/dev-server';
import { closeClients } from '@test/sync/test-client';

import { readAllRecords } from '../read-records';
import { getAccountContent } from './account-content';
import { formatNumber } from './model';
import { NETWORK_FAULT_WEIGHTS } from './network';
import { DEVICE_FAULT_WEIGHTS } from './phone';
import { runSimulation, type SimulationResult } from './run-simulation';

const SEED = process.env.SIMULATION_SEED ?? '1';
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 600);
const TIMEOUT_MS = 120_000 + OPERATION_COUNT * 1_000;

let server: DevServer;
let result: SimulationResult;

function printSummary({ log, operationCount, eventCounts }: SimulationResult) {
  const writes = [...log.writes.values()];
  const { invoices, payments, creditNotes } = log.model.content;
  console.info({
    seed: SEED,
    operationCount,
    writeCount: writes.length,
    appliedCount: writes.filter(({ isApplied }) => isApplied).length,
    rejectedCount: writes.filter(({ wasRejectedByServer }) => wasRejectedByServer).length,
    issuedInvoiceCount: [...invoices.values()].filter(({ number }) => number).length,
    paymentCount: payments.size,
    creditNoteCount: creditNotes.size,
    ...eventCounts,
  });
}

beforeAll(async () => {
  server = await startDevServer();
  result = await runSimulation(server.apiUrl, SEED, OPERATION_COUNT);
  printSummary(result);
}, TIMEOUT_MS);

afterAll(async () => {
  await closeClients();
  await server.stop();
});

it('injects every kind of fault', () => {
  const faults = Object.keys({ ...NETWORK_FAULT_WEIGHTS, ...DEVICE_FAULT_WEIGHTS });

  expect(faults.filter((fault) => !result.eventCounts[fault])).toEqual(['none']);
});

it.each([
  ['invoices', 'INV'],
  ['payments', 'RCT'],
  ['creditNotes', 'CN'],
] as const)('numbers %s without a gap or a repetition', (type, prefix) => {
  const documents = [...getAccountContent(result.freshClient)[type].values()];

  const numbers = documents.flatMap(({ number }) => number ?? []).sort();

  expect(numbers.length).toBeGreaterThan(0);
  expect(numbers).toEqual(numbers.map((_, index) => formatNumber(prefix, index + 1)));
});

it('records each accepted payment once', () => {
  expect(getAccountContent(result.freshClient).payments).toEqual(result.log.model.content.payments);
});

it('answers every request as the model does', () => {
  expect(result.log.violations).toEqual([]);
});

it('applies or visibly rejects every accepted write', () => {
  const blockedCommands = result.remainingCommands.filter(({ error }) => error !== null);
  const blockedIds = new Set(blockedCommands.map(({ commandId }) => commandId));

  expect(result.log.listLostWrites(blockedIds)).toEqual([]);
});

it('leaves the records of the model on the server and on both phones', () => {
  for (const client of [result.freshClient, ...result.clients]) {
    expect(getAccountContent(client)).toEqual(result.log.model.content);
  }
});

it('stores identical records on both phones and on a new one', async () => {
  const expectedRecords = await readAllRecords(result.freshClient);

  for (const client of result.clients)
    expect(await readAllRecords(client)).toEqual(expectedRecords);
});

it('uploads the photo of every expense', async () => {
  const expenses = [...result.log.model.content.expenses.values()];
  const paths = expenses.flatMap(({ receiptImagePath }) => receiptImagePath ?? []);

  expect(paths.length).toBeGreaterThan(0);
  for (const path of paths) {
    expect(await result.freshClient.engine.media.getImageUri(path)).not.toBeNull();
  }
});
