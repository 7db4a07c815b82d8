// Backup is free in every plan state, so that users can always take their data out.
import { format } from 'date-fns/format';
import { sumFileSizes, writeArchive } from '../backup/archive.js';
import { toBackupError } from '../backup/errors.js';
import { DATABASE_VERSION } from '../database/migrateDatabase.js';
import {
  countChangedRecords,
  exportTables,
  hasChangedRecords,
  listNamedFilePaths,
} from '../database/snapshot.js';
import { isBackupPromptDue, PROMPT_RECORD_COUNT } from '../domain/backupRules.js';
import { getTemporaryPath } from '../domain/storagePaths.js';
import { getPassphraseStatus } from './backupKeyService.js';
import { getTimestamp, getToday } from './recordStamps.js';
import { updateSettings } from './settingsService.js';
import { assertFreeSpace, discardPaths, listCaseFilePaths } from './storageService.js';

/** Leaves out a named file that is missing, so that one lost file cannot block every backup. */
async function listFileEntries(context, cases, namedPaths) {
  const pathsByCase = await Promise.all(cases.map(({ id }) => listCaseFilePaths(context, id)));
  const storedPaths = new Set(pathsByCase.flat());
  return Promise.all(
    namedPaths
      .filter((path) => storedPaths.has(path))
      .map(async (path) => ({ path, sizeBytes: await context.files.getSize(path) })),
  );
}

async function createManifest(context) {
  const { createdAt, tables, namedPaths } = await context.database.read(async (connection) => ({
    createdAt: getTimestamp(context),
    tables: await exportTables(connection),
    namedPaths: await listNamedFilePaths(connection),
  }));
  const files = await listFileEntries(context, tables.cases, namedPaths);
  return {
    manifest: { createdAt, databaseVersion: DATABASE_VERSION, tables, files },
    missingFileCount: namedPaths.length - files.length,
  };
}

/**
 * Writes a backup to temporary storage, and returns `{ path, fileName, sizeBytes, createdAt,
 * missingFileCount }`. `options` is `{ signal, onProgress(fraction) }`.
 */
export async function createBackup(context, backupKey, options) {
  const fileName = `Backup-${format(context.clock.now(), 'yyyy-MM-dd-HHmmss')}.tallykeep`;
  const path = `${getTemporaryPath(context.generateId())}/${fileName}`;
  try {
    const { manifest, missingFileCount } = await createManifest(context);
    await assertFreeSpace(context, sumFileSizes(manifest));
    await writeArchive(context, { path, manifest, backupKey }, options);
    const sizeBytes = await context.files.getSize(path);
    return { path, fileName, sizeBytes, createdAt: manifest.createdAt, missingFileCount };
  } catch (error) {
    await discardPaths(context, [path]);
    throw toBackupError(error, 'backupFailed');
  }
}

/** A backup counts only once it is known to be outside the app. */
export function markBackupSaved(context, backup) {
  return updateSettings(context, { lastBackupAt: backup.createdAt });
}

/** Resolves to false when the user cancels the picker. */
export async function saveBackupToDirectory(context, backup) {
  const isSaved = await context.directoryPicker.saveFile(backup.path).catch((error) => {
    throw toBackupError(error, 'backupNotSaved');
  });
  if (isSaved) {
    await markBackupSaved(context, backup);
  }
  return isSaved;
}

/** The share sheet does not report a cancellation, so the caller asks before `markBackupSaved`. */
export function shareBackup(context, { path }) {
  return context.sharing.shareFile({
    path,
    mimeType: 'application/octet-stream',
    title: 'Tallykeep backup',
  });
}

/** Returns `{ lastBackupAt, isOutOfDate, passphraseState }`. */
export async function getBackupStatus(context) {
  const { lastBackupAt } = context.store.getState().settings;
  const isOutOfDate = await context.database.read((connection) =>
    hasChangedRecords(connection, lastBackupAt),
  );
  const { state: passphraseState } = await getPassphraseStatus(context);
  return { lastBackupAt, isOutOfDate, passphraseState };
}

/** Reads a bounded number of rows, because Home calls it after every write. */
export async function shouldPromptForBackup(context, lastBackupAt, dismissedAt) {
  const changedRecordCount = await context.database.read((connection) =>
    countChangedRecords(connection, lastBackupAt, PROMPT_RECORD_COUNT),
  );
  const today = getToday(context);
  return isBackupPromptDue({ changedRecordCount, lastBackupAt, dismissedAt, today });
}

export function dismissBackupPrompt(context) {
  return updateSettings(context, { backupPromptDismissedAt: getTimestamp(context) });
}
