import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { createBackupAdapters } from './backup/createBackupAdapters.js';
import { createBillingAdapters } from './billing/createBillingAdapters.js';
import { DatePicker } from './DatePicker.js';
import {
  appInfo,
  appState,
  backButton,
  haptics,
  linking,
  splashScreen,
  textSize,
} from './device.js';
import { createDocumentAdapters } from './documents/createDocumentAdapters.js';
import { filePicker } from './filePicker.js';
import { files } from './files.js';
import { createLockAdapters } from './lock/createLockAdapters.js';
import { createNotifierAdapters } from './notifications/createNotifierAdapters.js';
import { createPrinter } from './printer.js';
import { sharing } from './sharing.js';

export function createPhoneAdapters() {
  return {
    clock: { now: () => new Date() },
    generateId: randomUUID,
    openDatabaseDriver: () => openDatabaseAsync('tallykeep.db'),
    appInfo,
    appState,
    backButton,
    DatePicker,
    filePicker,
    files,
    haptics,
    linking,
    printer: createPrinter(),
    sharing,
    splashScreen,
    textSize,
    ...createBackupAdapters(),
    ...createBillingAdapters(),
    ...createDocumentAdapters(),
    ...createLockAdapters(),
    ...createNotifierAdapters(),
  };
}
