// The STREAM construction: the nonce binds each chunk to its index and marks the last one.
import { createDamagedError, throwIfAborted } from './errors.js';
import { NONCE_LENGTH, TAG_LENGTH } from './format.js';

const INDEX_OFFSET = 7;
const FINAL_FLAG_OFFSET = 11;

function countChunks(payloadLength, chunkLength) {
  return Math.ceil(payloadLength / chunkLength);
}

export function getCiphertextLength(payloadLength, chunkLength) {
  return payloadLength + countChunks(payloadLength, chunkLength) * TAG_LENGTH;
}

/** Returns a function that gives the plaintext `length` and the `nonce` of each chunk in turn. */
function createChunkSequence({ payloadLength, chunkLength }, { signal, onProgress }) {
  const chunkCount = countChunks(payloadLength, chunkLength);
  let index = -1;
  return function startNextChunk() {
    index += 1;
    throwIfAborted(signal);
    onProgress?.(index / chunkCount);
    const nonce = new Uint8Array(NONCE_LENGTH);
    new DataView(nonce.buffer).setUint32(INDEX_OFFSET, index);
    nonce[FINAL_FLAG_OFFSET] = Number(index === chunkCount - 1);
    return { nonce, length: Math.min(chunkLength, payloadLength - index * chunkLength) };
  };
}

/**
 * Encrypts the `header.payloadLength` bytes that `write` receives, and passes each full chunk to
 * `writer`. `options` is `{ signal, onProgress(fraction) }`.
 */
export function createChunkWriter(writer, cipherKey, header, options = {}) {
  const startNextChunk = createChunkSequence(header, options);
  const buffer = new Uint8Array(header.chunkLength);
  let chunk = null;
  let bufferedLength = 0;
  let remainingLength = header.payloadLength;

  async function flushChunk() {
    const plaintext = buffer.subarray(0, chunk.length);
    await writer.write(await cipherKey.encrypt(plaintext, chunk.nonce, header.bytes));
    chunk = null;
    bufferedLength = 0;
  }

  async function write(bytes) {
    if (bytes.length > remainingLength) {
      throw new RangeError(`bytes.length must be <= ${remainingLength}, received ${bytes.length}`);
    }
    remainingLength -= bytes.length;
    for (let offset = 0; offset < bytes.length;) {
      chunk ??= startNextChunk();
      const part = bytes.subarray(offset, offset + chunk.length - bufferedLength);
      buffer.set(part, bufferedLength);
      bufferedLength += part.length;
      offset += part.length;
      if (bufferedLength === chunk.length) {
        await flushChunk();
      }
    }
  }

  return { write };
}

/** `read(maxLength)` returns 1 to `maxLength` authenticated bytes, or none at the payload's end. */
export function createChunkReader(reader, cipherKey, header, options = {}) {
  const startNextChunk = createChunkSequence(header, options);
  let plaintext = new Uint8Array(0);
  let remainingLength = header.payloadLength;

  async function decryptNextChunk() {
    const { nonce, length } = startNextChunk();
    const ciphertext = await reader.read(length + TAG_LENGTH);
    return cipherKey.decrypt(ciphertext, nonce, header.bytes).catch((error) => {
      throw createDamagedError('A chunk failed authentication', error);
    });
  }

  async function read(maxLength) {
    if (plaintext.length === 0 && remainingLength > 0) {
      plaintext = await decryptNextChunk();
    }
    const part = plaintext.subarray(0, maxLength);
    plaintext = plaintext.subarray(part.length);
    remainingLength -= part.length;
    return part;
  }

  return { read };
}
