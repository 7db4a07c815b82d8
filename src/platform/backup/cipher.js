import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';
import { TAG_LENGTH } from '../../backup/format.js';
import { derivePbkdf2Key } from '../../backup/pbkdf2.js';

/** Every value is a Uint8Array. A `ciphertext` ends with its AES-GCM tag. */
export const cipher = {
  getRandomBytes: (length) => getRandomValues(new Uint8Array(length)),

  deriveKey: (password, salt, iterationCount) => derivePbkdf2Key(password, salt, iterationCount),

  async importKey(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    // Each AESSealedData holds a native copy of a chunk, which is released without waiting for GC.
    return {
      async encrypt(plaintext, nonce, additionalData) {
        const sealedData = await aesEncryptAsync(plaintext, key, {
          nonce: { bytes: nonce },
          additionalData,
        });
        return sealedData.ciphertext({ includeTag: true }).finally(() => sealedData.release());
      },
      /** Rejects when authentication fails. */
      async decrypt(ciphertext, nonce, additionalData) {
        const sealedData = AESSealedData.fromParts(nonce, ciphertext, TAG_LENGTH);
        const plaintext = await aesDecryptAsync(sealedData, key, { additionalData }).finally(() =>
          sealedData.release(),
        );
        // On Android its length is Cipher.getOutputSize, which a provider may overestimate.
        return plaintext.subarray(0, ciphertext.length - TAG_LENGTH);
      },
    };
  },
};
