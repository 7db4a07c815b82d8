import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { getTemporaryPath } from '../domain/storagePaths.js';
import { files } from './files.js';

async function adoptAsset({ uri, name }) {
  const path = getTemporaryPath(randomUUID());
  await files.adoptFile(uri, path);
  return { path, name, sizeBytes: await files.getSize(path) };
}

export const filePicker = {
  /**
   * Resolves to `[{ path, name, sizeBytes }]`, empty when cancelled. Each `path` is a temporary
   * copy, which the caller deletes.
   */
  async pickFiles({ mimeTypes = ['*/*'], allowsMultiple = false } = {}) {
    const result = await getDocumentAsync({
      type: mimeTypes,
      multiple: allowsMultiple,
      copyToCacheDirectory: true,
    });
    return result.canceled ? [] : Promise.all(result.assets.map(adoptAsset));
  },
};
