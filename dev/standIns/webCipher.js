async function deriveKey(password, salt, iterations) {
  const baseKey = await crypto.subtle.importKey('raw', password, 'PBKDF2', false, ['deriveBits']);
  const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations };
  return new Uint8Array(await crypto.subtle.deriveBits(algorithm, baseKey, 256));
}

async function importKey(keyBytes) {
  const key = await crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  const createOperation = (name) => async (bytes, iv, additionalData) =>
    new Uint8Array(await crypto.subtle[name]({ name: 'AES-GCM', iv, additionalData }, key, bytes));
  return { encrypt: createOperation('encrypt'), decrypt: createOperation('decrypt') };
}

/** Stands in for src/platform/backup/cipher.js with the same algorithms from Web Crypto. */
export const webCipher = {
  getRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  deriveKey,
  importKey,
};
