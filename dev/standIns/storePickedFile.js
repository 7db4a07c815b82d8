import { getTemporaryPath } from '../../src/domain/storagePaths.js';

/** Writes a picked file to temporary storage, and describes it as the phone's pickers do. */
export async function storePickedFile(files, { name, bytes }) {
  const path = getTemporaryPath(crypto.randomUUID());
  await files.writeBytes(path, bytes);
  return { path, name, sizeBytes: bytes.length };
}
