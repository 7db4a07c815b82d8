import { gcm } from '@noble/ciphers/aes.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, createView, utf8ToBytes } from '@noble/hashes/utils.js';
import { AppError } from '../domain/errors.js';
import { getCiphertextLength } from './chunkStream.js';
import { createDamagedError } from './errors.js';
import {
  FORMAT_VERSION,
  MAX_CHUNK_LENGTH,
  MAX_HEADER_LENGTH,
  MAX_ITERATION_COUNT,
  MIN_CHUNK_LENGTH,
} from './format.js';

const MAGIC = utf8ToBytes('TALLYKEEP BACKUP');
const PBKDF2_SHA256_ID = 1;
const CHECKSUM_LENGTH = 32;
const HEADER_LENGTH = 148;

// Every format version has the fields before `kdfId`, and ends its header with the checksum.
const OFFSETS = {
  formatVersion: 16,
  headerLength: 18,
  kdfId: 20,
  iterationCount: 24,
  chunkLength: 28,
  payloadLength: 32,
  salt: 40,
  wrapNonce: 56,
  wrappedKey: 68,
  checksum: 116,
};

/** `backupKey` is `{ key, salt, iterationCount }`, derived from the passphrase. */
export function encodeHeader({ backupKey, fileKey, wrapNonce, chunkLength, payloadLength }) {
  const bytes = new Uint8Array(HEADER_LENGTH);
  const view = createView(bytes);
  bytes.set(MAGIC);
  view.setUint16(OFFSETS.formatVersion, FORMAT_VERSION);
  view.setUint16(OFFSETS.headerLength, HEADER_LENGTH);
  view.setUint32(OFFSETS.kdfId, PBKDF2_SHA256_ID);
  view.setUint32(OFFSETS.iterationCount, backupKey.iterationCount);
  view.setUint32(OFFSETS.chunkLength, chunkLength);
  view.setBigUint64(OFFSETS.payloadLength, BigInt(payloadLength));
  bytes.set(backupKey.salt, OFFSETS.salt);
  bytes.set(wrapNonce, OFFSETS.wrapNonce);
  bytes.set(gcm(backupKey.key, wrapNonce).encrypt(fileKey), OFFSETS.wrappedKey);
  bytes.set(sha256(bytes.subarray(0, OFFSETS.checksum)), OFFSETS.checksum);
  return bytes;
}

function assertInRange(name, value, minimum, maximum) {
  if (value < minimum || value > maximum) {
    throw createDamagedError(`${name} must be ${minimum} to ${maximum}, received ${value}`);
  }
}

function assertNotTruncated(fileSize, requiredSize) {
  if (fileSize < requiredSize) {
    throw new AppError('backupTruncated', `size must be >= ${requiredSize}, received ${fileSize}`);
  }
}

async function readVerifiedBytes(reader) {
  const prefix = await reader.read(OFFSETS.kdfId);
  const magic = prefix.subarray(0, MAGIC.length);
  if (!equalBytes(magic, MAGIC.subarray(0, magic.length))) {
    throw new AppError('backupForeign', 'The file does not start with the magic bytes');
  }
  assertNotTruncated(reader.size, OFFSETS.kdfId);
  const headerLength = createView(prefix).getUint16(OFFSETS.headerLength);
  assertInRange('headerLength', headerLength, prefix.length + CHECKSUM_LENGTH, MAX_HEADER_LENGTH);
  assertNotTruncated(reader.size, headerLength);
  const bytes = concatBytes(prefix, await reader.read(headerLength - prefix.length));
  if (!equalBytes(sha256(bytes.subarray(0, -CHECKSUM_LENGTH)), bytes.subarray(-CHECKSUM_LENGTH))) {
    throw createDamagedError('The header checksum does not match');
  }
  return bytes;
}

function decodeHeader(bytes) {
  const view = createView(bytes);
  const formatVersion = view.getUint16(OFFSETS.formatVersion);
  if (formatVersion > FORMAT_VERSION) {
    throw new AppError(
      'backupTooNew',
      `formatVersion must be <= ${FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
  assertInRange('formatVersion', formatVersion, 1, FORMAT_VERSION);
  assertInRange('headerLength', bytes.length, HEADER_LENGTH, HEADER_LENGTH);
  assertInRange('kdfId', view.getUint32(OFFSETS.kdfId), PBKDF2_SHA256_ID, PBKDF2_SHA256_ID);
  return {
    bytes,
    iterationCount: view.getUint32(OFFSETS.iterationCount),
    chunkLength: view.getUint32(OFFSETS.chunkLength),
    payloadLength: Number(view.getBigUint64(OFFSETS.payloadLength)),
    salt: bytes.slice(OFFSETS.salt, OFFSETS.wrapNonce),
    wrapNonce: bytes.slice(OFFSETS.wrapNonce, OFFSETS.wrappedKey),
    wrappedKey: bytes.slice(OFFSETS.wrappedKey, OFFSETS.checksum),
  };
}

/** Reads the header, and makes every check that needs no passphrase. */
export async function readHeader(reader) {
  const header = decodeHeader(await readVerifiedBytes(reader));
  assertInRange('iterationCount', header.iterationCount, 1, MAX_ITERATION_COUNT);
  assertInRange('chunkLength', header.chunkLength, MIN_CHUNK_LENGTH, MAX_CHUNK_LENGTH);
  const expectedSize =
    HEADER_LENGTH + getCiphertextLength(header.payloadLength, header.chunkLength);
  assertNotTruncated(reader.size, expectedSize);
  assertInRange('size', reader.size, expectedSize, expectedSize);
  return header;
}

/** The checksum has ruled out damage, so a failure here means a wrong passphrase. */
export function unwrapFileKey({ wrapNonce, wrappedKey }, key) {
  try {
    return gcm(key, wrapNonce).decrypt(wrappedKey);
  } catch (error) {
    throw new AppError('wrongPassphrase', 'wrappedKey failed authentication', { cause: error });
  }
}
