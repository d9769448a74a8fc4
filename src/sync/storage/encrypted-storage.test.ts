import { createTestStorage } from '@test/sync/storage';
import { closeClients, createStubbedClient } from '@test/sync/test-client';

import { UnreadableValueError } from './encrypted-storage';

it('stores no plaintext', async () => {
  const { services, storage } = await createTestStorage();

  await storage.writeValue('note', 'Palm Court Clinic');

  expect([...services.keyValueStorage.values.values()].join()).not.toContain('Palm Court');
});

it('splits a large value into parts under 1 MB', async () => {
  const { services, storage } = await createTestStorage();
  const text = 'ض'.repeat(1_000_000);

  await storage.writeValue('note', text);

  const lengths = [...services.keyValueStorage.values.values()].map((value) => value.length);
  expect(Math.max(...lengths)).toBeLessThan(1_000_000);
  expect(await storage.readValue('note')).toBe(text);
});

it('rejects a damaged value', async () => {
  const { services, storage } = await createTestStorage();
  services.keyValueStorage.values.set('dirhami/users/user-1/note', '1:AAAA');

  await expect(storage.readValue('note')).rejects.toBeInstanceOf(UnreadableValueError);
});

it('applies operations in call order', async () => {
  const { storage } = await createTestStorage();

  await Promise.all([storage.writeValue('note', 'first'), storage.removeValues(['note'])]);

  expect(await storage.readValue('note')).toBeNull();
});

it('rejects a write after close', async () => {
  const { storage } = await createTestStorage();

  await storage.close();

  await expect(storage.writeValue('note', 'late')).rejects.toThrow('closed');
});

describe('replacing a split value', () => {
  const [oldText, newText] = ['a'.repeat(1_500_000), 'b'.repeat(1_500_000)];

  afterEach(closeClients);

  it.each([0, 1, 2])('keeps the old value when storage stops after %i writes', async (count) => {
    const { client } = await createStubbedClient();
    const { storage } = client.engine.data;
    await storage.writeValue('note', oldText);
    client.remainingWriteCount = count;

    await expect(storage.writeValue('note', newText)).rejects.toThrow('interrupted');

    expect(await storage.readValue('note')).toBe(oldText);
  });

  it('keeps the parts of at most two versions', async () => {
    const { services, storage } = await createTestStorage();

    for (const text of [oldText, newText, oldText, newText]) await storage.writeValue('note', text);

    const partKeys = [...services.keyValueStorage.values.keys()].filter((key) => key.includes('#'));
    expect(partKeys).toHaveLength(4);
  });
});
