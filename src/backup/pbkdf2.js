import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { KEY_LENGTH } from './format.js';

// Each yield to the event loop waits for a frame, which dominates at the default of 10 ms.
const YIELD_INTERVAL_MS = 100;

/** expo-crypto has no PBKDF2, so the phone runs it in JavaScript. */
export function derivePbkdf2Key(password, salt, iterationCount) {
  return pbkdf2Async(sha256, password, salt, {
    c: iterationCount,
    dkLen: KEY_LENGTH,
    asyncTick: YIELD_INTERVAL_MS,
  });
}
