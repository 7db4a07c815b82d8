import { requireOptionalNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';

// Where expo-camera, the pickers, expo-image-manipulator and expo-print write their output.
const CACHE_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

/** On iOS, the system's document picker also leaves a copy in tmp/<bundle identifier>-Inbox. */
function listInboxDirectories() {
  const systemDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  return systemDirectory.exists
    ? systemDirectory.list().filter(({ name }) => name.endsWith('-Inbox'))
    : [];
}

function deleteDirectories(directories) {
  directories.filter(({ exists }) => exists).forEach((directory) => directory.delete());
}

export const deviceStorage = {
  /** Resolves to null when the system does not report it. */
  getAvailableBytes: async () => Paths.availableDiskSpace,

  async clearLibraryCaches() {
    deleteDirectories(CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)));
    deleteDirectories(listInboxDirectories());
  },

  /** The module exists only on iOS. Android opts out in its manifest. */
  async excludeFromSystemBackup() {
    const backupExclusion = requireOptionalNativeModule('BackupExclusion');
    if (!backupExclusion) {
      return;
    }
    // The directories of src/platform/files.js and of expo-sqlite.
    for (const name of ['storage', 'SQLite']) {
      const directory = new Directory(Paths.document, name);
      directory.create({ idempotent: true });
      await backupExclusion.excludeDirectory(directory.uri);
    }
  },
};
