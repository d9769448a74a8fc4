import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import type { Cipher, Cryptography } from '@/services/types';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Real AES-GCM in the phone's format: base64 of IV, ciphertext and tag. */
export function createFakeCryptography(): Cryptography {
  return {
    createUuid: () => randomUUID(),
    generateKey: async () => randomBytes(KEY_BYTE_COUNT).toString('base64'),
    createCipher: async (key) => createNodeCipher(Buffer.from(key, 'base64')),
  };
}

function createNodeCipher(key: Buffer): Cipher {
  return {
    async encrypt(plaintext) {
      const iv = randomBytes(IV_BYTE_COUNT);
      const cipher = createCipheriv(ALGORITHM, key, iv);
      const body = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
      return Buffer.concat([iv, body, cipher.getAuthTag()]).toString('base64');
    },
    async decrypt(ciphertext) {
      const bytes = Buffer.from(ciphertext, 'base64');
      const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_BYTE_COUNT));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
      const body = bytes.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT);
      return Buffer.concat([decipher.update(body), decipher.final()]).toString('utf8');
    },
  };
}
