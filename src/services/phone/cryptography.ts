import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

import type { Cipher, Cryptography } from '../types';

export const phoneCryptography: Cryptography = {
  createUuid: () => randomUUID(),
  async generateKey() {
    const key = await AESEncryptionKey.generate(AESKeySize.AES256);
    return key.encoded('base64');
  },
  createCipher: async (key) => createAesCipher(await AESEncryptionKey.import(key, 'base64')),
};

/** A ciphertext is the base64 of a random IV, the encrypted bytes and the GCM tag. */
function createAesCipher(key: AESEncryptionKey): Cipher {
  return {
    async encrypt(plaintext) {
      const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
      return sealedData.combined('base64');
    },
    async decrypt(ciphertext) {
      // fromCombined is typed to accept base64, but its Android implementation takes only bytes.
      const sealedData = AESSealedData.fromCombined(decodeBase64(ciphertext));
      return new TextDecoder().decode(await aesDecryptAsync(sealedData, key));
    },
  };
}

function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
