import { webCipher } from './webCipher.js';

function createFakeKeepAwake() {
  const keepAwake = {
    isActive: false,
    async activate() {
      keepAwake.isActive = true;
    },
    async deactivate() {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}

function createFakeSecureStore() {
  const items = new Map();
  return {
    items,
    getItem: async (name) => items.get(name) ?? null,
    async setItem(name, text) {
      if (!/^[\w.-]+$/.test(name) || typeof text !== 'string') {
        throw new TypeError(`name ${name} must match [\\w.-]+ and text must be a string`);
      }
      items.set(name, text);
    },
    async deleteItem(name) {
      items.delete(name);
    },
  };
}

function createFakeDeviceStorage() {
  const deviceStorage = {
    availableBytes: Number.MAX_SAFE_INTEGER,
    areLibraryCachesCleared: false,
    isExcludedFromSystemBackup: false,
    getAvailableBytes: async () => deviceStorage.availableBytes,
    async clearLibraryCaches() {
      deviceStorage.areLibraryCachesCleared = true;
    },
    async excludeFromSystemBackup() {
      deviceStorage.isExcludedFromSystemBackup = true;
    },
  };
  return deviceStorage;
}

function createFakeDirectoryPicker(files) {
  const directoryPicker = {
    isCancelled: false,
    /** The `{ name, bytes }` of each saved file. */
    savedFiles: [],
    async saveFile(path) {
      if (directoryPicker.isCancelled) {
        return false;
      }
      const bytes = await files.readBytes(path);
      directoryPicker.savedFiles.push({ name: path.split('/').at(-1), bytes });
      return true;
    },
  };
  return directoryPicker;
}

/** Stands in for src/platform/backup/createBackupAdapters.js. */
export function createBackupStandIns({ files }) {
  return {
    cipher: { ...webCipher },
    deviceStorage: createFakeDeviceStorage(),
    directoryPicker: createFakeDirectoryPicker(files),
    keepAwake: createFakeKeepAwake(),
    secureStore: createFakeSecureStore(),
  };
}
