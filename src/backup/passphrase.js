import { raceWithAbort } from './errors.js';

/**
 * Returns the backup key, `{ key, salt, iterationCount }`. NFKC makes a passphrase the same bytes
 * on keyboards that compose accents differently.
 */
export async function deriveBackupKey(cipher, passphrase, { salt, iterationCount }, signal) {
  const password = new TextEncoder().encode(passphrase.normalize('NFKC'));
  const key = await raceWithAbort(cipher.deriveKey(password, salt, iterationCount), signal);
  return { key, salt, iterationCount };
}
