import { createTestStorage } from '@test/sync/storage';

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
