import * as Sharing from 'expo-sharing';
import { files } from './files.js';

const UNIFORM_TYPE_IDENTIFIERS = { 'application/pdf': 'com.adobe.pdf' };

export const sharing = {
  /** The receiver sees the last segment of `path`. Resolves alike when sent and when cancelled. */
  async shareFile({ path, mimeType, title }) {
    await Sharing.shareAsync(await files.getUri(path), {
      mimeType,
      dialogTitle: title,
      UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] ?? 'public.data',
    });
  },
};
