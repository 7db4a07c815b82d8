import { randomUUID } from 'expo-crypto';
import { getTemporaryPath } from '../../domain/storagePaths.js';
import { files } from '../files.js';

/** Moves a photo out of the system cache, and describes it as `filePicker` describes a file. */
export async function adoptPhoto({ uri, fileName }) {
  const path = getTemporaryPath(randomUUID());
  await files.adoptFile(uri, path);
  return { path, name: fileName ?? 'Photo', sizeBytes: await files.getSize(path) };
}
