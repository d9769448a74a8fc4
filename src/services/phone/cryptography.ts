import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

import type { Cipher, Cryptography } from '../types';
import { decodeBase64Text } from './base64';

/** The 12 bytes of an IV are exactly 16 base64 characters, so the rest decodes separately. */
const IV_BASE64_LENGTH = 16;
const TAG_BYTE_COUNT = 16;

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
      const sealedData = AESSealedData.fromParts(
        ciphertext.slice(0, IV_BASE64_LENGTH),
        ciphertext.slice(IV_BASE64_LENGTH),
        TAG_BYTE_COUNT,
      );
      return decodeBase64Text(await aesDecryptAsync(sealedData, key, { output: 'base64' }));
    },
  };
}
