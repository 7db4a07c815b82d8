import { Directory, File } from 'expo-file-system';
import { files } from '../files.js';

// The codes of Android's PickerCancelledException and iOS's FilePickingCancelledException.
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

export const directoryPicker = {
  /** Copies `path` into a directory that the user picks. Resolves to false when cancelled. */
  async saveFile(path) {
    const directory = await pickDirectory();
    if (!directory) {
      return false;
    }
    await new File(await files.getUri(path)).copy(directory, { overwrite: true });
    return true;
  },
};
