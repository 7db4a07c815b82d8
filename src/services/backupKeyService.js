// The secure store holds two items: the backup key, for 30 days, and a fingerprint of it, which
// stays so that a retyped passphrase can be compared with the last one.
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { ITERATION_COUNT, SALT_LENGTH } from '../backup/format.js';
import { deriveBackupKey } from '../backup/passphrase.js';
import { isKeyRetained, newPassphraseSchema } from '../domain/backupRules.js';
import { parseInput } from '../domain/errors.js';
import { getTimestamp, getToday } from './recordStamps.js';
import { updateSettings } from './settingsService.js';

const KEY_ITEM_NAME = 'backupKey';
const FINGERPRINT_ITEM_NAME = 'backupKeyFingerprint';

/** Android rejects after its keystore is reset. The user then types the passphrase again. */
async function readItem({ secureStore }, name) {
  const text = await secureStore.getItem(name).catch(() => null);
  if (text === null) {
    return null;
  }
  const item = JSON.parse(text);
  return { ...item, salt: hexToBytes(item.salt) };
}

function writeItem({ secureStore }, name, { salt, iterationCount }, fields) {
  const item = { salt: bytesToHex(salt), iterationCount, ...fields };
  return secureStore.setItem(name, JSON.stringify(item));
}

function getFingerprint({ key }) {
  return bytesToHex(hmac(sha256, key, utf8ToBytes(FINGERPRINT_ITEM_NAME)));
}

// The date is in the database because the iOS keychain outlives an uninstall, and the key must not.
function isKeyCurrent(context) {
  return isKeyRetained(context.store.getState().settings.backupKeySavedAt, getToday(context));
}

export async function deleteExpiredBackupKey(context) {
  if (!isKeyCurrent(context)) {
    await context.secureStore.deleteItem(KEY_ITEM_NAME);
  }
}

/** Resolves to `{ state, rememberedKey }`. `state` is `remembered`, `forgotten` or `unset`. */
export async function getPassphraseStatus(context) {
  const item = isKeyCurrent(context) ? await readItem(context, KEY_ITEM_NAME) : null;
  if (item) {
    return { state: 'remembered', rememberedKey: { ...item, key: hexToBytes(item.key) } };
  }
  const state = (await readItem(context, FINGERPRINT_ITEM_NAME)) ? 'forgotten' : 'unset';
  return { state, rememberedKey: null };
}

/**
 * Derives a key from `{ passphrase, confirmation }`, and returns `{ backupKey, differsFromLast }`.
 * Unless `isChange`, it reuses the last salt, so that one derivation also makes the comparison.
 */
export async function createBackupKey(context, input, { isChange = false, signal } = {}) {
  const { passphrase } = parseInput(newPassphraseSchema, input);
  const lastItem = isChange ? null : await readItem(context, FINGERPRINT_ITEM_NAME);
  const parameters = lastItem ?? {
    salt: context.cipher.getRandomBytes(SALT_LENGTH),
    iterationCount: ITERATION_COUNT,
  };
  const backupKey = await deriveBackupKey(context.cipher, passphrase, parameters, signal);
  const differsFromLast = lastItem !== null && lastItem.fingerprint !== getFingerprint(backupKey);
  return { backupKey, differsFromLast };
}

async function storeBackupKey(context, backupKey) {
  const fingerprint = getFingerprint(backupKey);
  await writeItem(context, FINGERPRINT_ITEM_NAME, backupKey, { fingerprint });
  await writeItem(context, KEY_ITEM_NAME, backupKey, { key: bytesToHex(backupKey.key) });
  await updateSettings(context, { backupKeySavedAt: getTimestamp(context) });
}

/**
 * Invalidates the previous key first, so that no backup uses a replaced passphrase. A secure store
 * failure does not stop this backup: the next one asks for the passphrase.
 */
export async function rememberBackupKey(context, backupKey) {
  await updateSettings(context, { backupKeySavedAt: null });
  await Promise.allSettled([storeBackupKey(context, backupKey)]);
}
