import { createTestStorage } from '@test/sync/storage';

import { QueryCache } from './query-cache';

async function reloadAfterSaving(values: string[]) {
  const { storage } = await createTestStorage();
  const cache = await QueryCache.load(storage);
  for (const [index, data] of values.entries()) {
    await cache.saveResult({ queryHash: `query-${index}`, data, updatedAt: 1000 });
  }
  return QueryCache.load(storage);
}

it('keeps a result with its time', async () => {
  const cache = await reloadAfterSaving(['report']);

  expect(cache.getResult('query-0')).toMatchObject({ data: 'report', updatedAt: 1000 });
});

it('evicts the oldest of 25 results', async () => {
  const cache = await reloadAfterSaving(Array(25).fill('report'));

  expect(cache.getResult('query-0')).toBeUndefined();
  expect(cache.getResult('query-1')?.data).toBe('report');
});

it('skips an oversized result and keeps the others', async () => {
  const cache = await reloadAfterSaving(['report', 'x'.repeat(300_000)]);

  expect(cache.getResult('query-1')).toBeUndefined();
  expect(cache.getResult('query-0')?.data).toBe('report');
});
