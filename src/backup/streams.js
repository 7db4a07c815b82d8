import { CHUNK_LENGTH } from './format.js';

/** Calls `task(stream)` and closes the stream that `streamPromise` resolves to. */
export async function withStream(streamPromise, task) {
  const stream = await streamPromise;
  try {
    return await task(stream);
  } finally {
    await stream.close();
  }
}

/** Copies exactly `length` bytes, and holds at most one chunk of them. */
export async function copyBytes(reader, writer, length) {
  for (let remainingLength = length; remainingLength > 0;) {
    const bytes = await reader.read(Math.min(remainingLength, CHUNK_LENGTH));
    if (bytes.length === 0) {
      throw new RangeError(`reader ended ${remainingLength} bytes before length ${length}`);
    }
    await writer.write(bytes);
    remainingLength -= bytes.length;
  }
}

export async function readExactBytes(reader, length) {
  const result = new Uint8Array(length);
  let offset = 0;
  function write(bytes) {
    result.set(bytes, offset);
    offset += bytes.length;
  }
  await copyBytes(reader, { write }, length);
  return result;
}
