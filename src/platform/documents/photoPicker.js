import { launchImageLibraryAsync } from 'expo-image-picker';
import { MAX_DOCUMENT_FILE_COUNT } from '../../domain/documents/documentLimits.js';
import { adoptPhoto } from './adoptPhoto.js';

export const photoPicker = {
  /** Resolves as `filePicker.pickFiles` does. The system's photo picker needs no permission. */
  async pickPhotos() {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: MAX_DOCUMENT_FILE_COUNT,
      shouldDownloadFromNetwork: true,
    });
    return result.canceled ? [] : Promise.all(result.assets.map(adoptPhoto));
  },
};
