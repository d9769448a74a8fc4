import type { Services } from '@/services/types';

import { EncryptedStorage, getUserKeyPrefix } from './encrypted-storage';

const FORMAT_KEY = 'format';
const FORMAT_VERSION = 1;

export type StorageServices = Pick<
  Services,
  'secureStorage' | 'keyValueStorage' | 'cryptography' | 'files'
>;

function getEncryptionKeyName(userId: string): string {
  return `dirhami.key.${userId}`;
}

/**
 * Returns null unless both the encryption key and the data exist. A keychain survives an iOS
 * uninstall without the data, and a device backup restores the data without the key.
 */
export async function openUserStorage(
  services: StorageServices,
  userId: string,
): Promise<EncryptedStorage | null> {
  const encryptionKey = await services.secureStorage.getItem(getEncryptionKeyName(userId));
  if (!encryptionKey) return null;
  const cipher = await services.cryptography.createCipher(encryptionKey);
  const storage = new EncryptedStorage(services.keyValueStorage, cipher, userId);
  const format = await storage.readValue<{ version: number }>(FORMAT_KEY);
  if (!format) return null;
  if (format.version !== FORMAT_VERSION) {
    throw new Error(`Stored format version=${format.version} is not ${FORMAT_VERSION}`);
  }
  return storage;
}

/** Replaces whatever the phone holds for `userId` with empty storage under a new key. */
export async function createUserStorage(
  services: StorageServices,
  userId: string,
): Promise<EncryptedStorage> {
  await removeUserStorage(services, userId);
  const encryptionKey = await services.cryptography.generateKey();
  await services.secureStorage.setItem(getEncryptionKeyName(userId), encryptionKey);
  const cipher = await services.cryptography.createCipher(encryptionKey);
  const storage = new EncryptedStorage(services.keyValueStorage, cipher, userId);
  await storage.writeValue(FORMAT_KEY, { version: FORMAT_VERSION });
  return storage;
}

/** Removes the encryption key first, so an interrupted removal leaves no readable record. */
export async function removeUserStorage(services: StorageServices, userId: string): Promise<void> {
  await services.secureStorage.removeItem(getEncryptionKeyName(userId));
  await services.files.removeDirectory(userId);
  const prefix = getUserKeyPrefix(userId);
  const allKeys = await services.keyValueStorage.getAllKeys();
  const userKeys = allKeys.filter((key) => key.startsWith(prefix));
  if (userKeys.length > 0) await services.keyValueStorage.multiRemove(userKeys);
}
