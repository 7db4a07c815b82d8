// The payload is the manifest's length, the manifest as JSON, then each file's bytes in its order.
import { AppError } from '../domain/errors.js';
import { createChunkReader, createChunkWriter } from './chunkStream.js';
import { createDamagedError } from './errors.js';
import { CHUNK_LENGTH, KEY_LENGTH, MAX_MANIFEST_LENGTH, NONCE_LENGTH } from './format.js';
import { encodeHeader, readHeader, unwrapFileKey } from './header.js';
import { parseManifest } from './manifest.js';
import { deriveBackupKey } from './passphrase.js';
import { copyBytes, readExactBytes, withStream } from './streams.js';

const LENGTH_FIELD_SIZE = 4;

export function sumFileSizes(manifest) {
  return manifest.files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

function encodeManifest(manifest) {
  const bytes = new TextEncoder().encode(JSON.stringify(manifest));
  if (bytes.length > MAX_MANIFEST_LENGTH) {
    throw new AppError(
      'backupTooManyRecords',
      `manifestLength must be <= ${MAX_MANIFEST_LENGTH}, received ${bytes.length}`,
    );
  }
  const lengthField = new Uint8Array(LENGTH_FIELD_SIZE);
  new DataView(lengthField.buffer).setUint32(0, bytes.length);
  return { lengthField, bytes };
}

/** Writes `manifest` and the files that it lists to `path`. `options` is `{ signal, onProgress }`. */
export async function writeArchive(
  { cipher, files },
  { path, manifest, backupKey, chunkLength = CHUNK_LENGTH },
  options,
) {
  const encodedManifest = encodeManifest(manifest);
  const payloadLength = LENGTH_FIELD_SIZE + encodedManifest.bytes.length + sumFileSizes(manifest);
  const fileKey = cipher.getRandomBytes(KEY_LENGTH);
  const wrapNonce = cipher.getRandomBytes(NONCE_LENGTH);
  const bytes = encodeHeader({ backupKey, fileKey, wrapNonce, chunkLength, payloadLength });
  const header = { bytes, chunkLength, payloadLength };
  const cipherKey = await cipher.importKey(fileKey);

  await withStream(files.openWriter(path), async (writer) => {
    await writer.write(header.bytes);
    const payload = createChunkWriter(writer, cipherKey, header, options);
    await payload.write(encodedManifest.lengthField);
    await payload.write(encodedManifest.bytes);
    for (const entry of manifest.files) {
      await withStream(files.openReader(entry.path), (reader) =>
        copyBytes(reader, payload, entry.sizeBytes),
      );
    }
  });
}

/** Rejects a foreign, truncated or newer file, or one whose header is damaged. */
export async function verifyArchiveHeader(files, path) {
  await withStream(files.openReader(path), readHeader);
}

async function readManifest(payload, payloadLength) {
  const contentLength = payloadLength - LENGTH_FIELD_SIZE;
  if (contentLength < 0) {
    throw createDamagedError(`payloadLength must be >= 4, received ${payloadLength}`);
  }
  const lengthField = await readExactBytes(payload, LENGTH_FIELD_SIZE);
  const manifestLength = new DataView(lengthField.buffer).getUint32(0);
  const maxLength = Math.min(MAX_MANIFEST_LENGTH, contentLength);
  if (manifestLength > maxLength) {
    throw createDamagedError(`manifestLength must be <= ${maxLength}, received ${manifestLength}`);
  }
  const manifest = parseManifest(await readExactBytes(payload, manifestLength));
  // This also guarantees that extracting the files authenticates the final chunk.
  if (manifestLength + sumFileSizes(manifest) !== contentLength) {
    throw createDamagedError(`The manifest's sizes do not sum to payloadLength ${payloadLength}`);
  }
  return manifest;
}

/**
 * Decrypts the archive at `path` and returns its manifest. Each of `manifest.files` is written to
 * `getOutputPath(entry, index)`; after a failure the caller deletes what was written.
 */
export function extractArchive(
  { cipher, files },
  { path, passphrase, getOutputPath },
  options = {},
) {
  return withStream(files.openReader(path), async (reader) => {
    const header = await readHeader(reader);
    const { key } = await deriveBackupKey(cipher, passphrase, header, options.signal);
    const cipherKey = await cipher.importKey(unwrapFileKey(header, key));
    const payload = createChunkReader(reader, cipherKey, header, options);
    const manifest = await readManifest(payload, header.payloadLength);
    for (const [index, entry] of manifest.files.entries()) {
      await withStream(files.openWriter(getOutputPath(entry, index)), (writer) =>
        copyBytes(payload, writer, entry.sizeBytes),
      );
    }
    return manifest;
  });
}
