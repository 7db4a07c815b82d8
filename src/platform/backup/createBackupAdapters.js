import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { cipher } from './cipher.js';
import { deviceStorage } from './deviceStorage.js';
import { directoryPicker } from './directoryPicker.js';

// Android rejects without a foreground activity. The task itself must not fail for that.
const keepAwake = {
  activate: () => Promise.allSettled([activateKeepAwakeAsync()]),
  deactivate: () => Promise.allSettled([deactivateKeepAwake()]),
};

const secureStore = {
  /** Resolves to null when `name` has no value. */
  getItem: (name) => SecureStore.getItemAsync(name),
  setItem: (name, text) =>
    SecureStore.setItemAsync(name, text, {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  deleteItem: (name) => SecureStore.deleteItemAsync(name),
};

export function createBackupAdapters() {
  return { cipher, deviceStorage, directoryPicker, keepAwake, secureStore };
}
