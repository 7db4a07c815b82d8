// A restore is atomic because its files take new names beside the old ones, and one transaction
// then switches every row. Whichever set of files no row names is deleted afterwards.
import { extractArchive, verifyArchiveHeader } from '../backup/archive.js';
import { createDamagedError, throwIfAborted, toBackupError } from '../backup/errors.js';
import { parseTables } from '../backup/manifest.js';
import { summarizeBackup } from '../backup/summary.js';
import { settingsRepository } from '../database/repositories/settingsRepository.js';
import {
  describeTables,
  dryRunReplaceTables,
  hasChangedRecords,
  replaceTables,
} from '../database/snapshot.js';
import { existingPassphraseSchema } from '../domain/backupRules.js';
import { parseInput } from '../domain/errors.js';
import { getCaseFilePath, getTemporaryPath } from '../domain/storagePaths.js';
import { deleteExpiredBackupKey } from './backupKeyService.js';
import { reconcileNotifications } from './notificationService.js';
import { getTimestamp } from './recordStamps.js';
import { loadAppState } from './settingsService.js';
import { assertFreeSpace, deleteUnnamedFiles, discardPaths } from './storageService.js';

/** Resolves to the picked `{ path, name, sizeBytes }` once its header is valid, or null. */
export async function pickBackupFile(context) {
  let pickedFiles = [];
  try {
    pickedFiles = await context.filePicker.pickFiles();
    for (const { path } of pickedFiles) {
      await verifyArchiveHeader(context.files, path);
    }
    return pickedFiles[0] ?? null;
  } catch (error) {
    await discardPaths(
      context,
      pickedFiles.map(({ path }) => path),
    );
    throw toBackupError(error, 'backupUnreadable');
  }
}

function getStagedPath(directory, index) {
  return `${directory}/${index}`;
}

function createRestoredPath(context, archivedPath) {
  const [, caseId, fileName] = archivedPath.split('/');
  return getCaseFilePath(caseId, context.generateId(), fileName.split('.').at(-1));
}

/** Points the rows of `tables` at new file names, and returns the moves that create those files. */
function assignRestoredPaths(context, { manifest, tables, descriptions, directory }) {
  const restoredPaths = new Map(
    manifest.files.map(({ path }) => [path, createRestoredPath(context, path)]),
  );
  for (const { name, pathColumnNames } of descriptions) {
    for (const columnName of pathColumnNames) {
      for (const row of tables[name]) {
        row[columnName] = restoredPaths.get(row[columnName]) ?? row[columnName];
      }
    }
  }
  return manifest.files.map(({ path }, index) => ({
    fromPath: getStagedPath(directory, index),
    toPath: restoredPaths.get(path),
  }));
}

async function verifyConstraints({ database }, tables) {
  try {
    await database.write((connection) => dryRunReplaceTables(connection, tables));
  } catch (error) {
    throw /constraint failed/i.test(error.message)
      ? createDamagedError(error.message, error)
      : error;
  }
}

/**
 * Decrypts `pickedFile` into a staging directory and validates it, changing no data. Returns the
 * staged backup: `{ directory, summary, hasNewerRecords }` and what `restoreBackup` needs. The
 * caller discards `directory`. `options` is `{ signal, onProgress(fraction) }`.
 */
export async function stageBackup(context, pickedFile, input, options = {}) {
  const { passphrase } = parseInput(existingPassphraseSchema, input);
  const directory = getTemporaryPath(context.generateId());
  try {
    await assertFreeSpace(context, pickedFile.sizeBytes);
    const getOutputPath = (entry, index) => getStagedPath(directory, index);
    const source = { path: pickedFile.path, passphrase, getOutputPath };
    const manifest = await extractArchive(context, source, options);
    const descriptions = await context.database.read(describeTables);
    const tables = parseTables(manifest, descriptions);
    const fileMoves = assignRestoredPaths(context, { manifest, tables, descriptions, directory });
    await verifyConstraints(context, tables);
    const hasNewerRecords = await context.database.read((connection) =>
      hasChangedRecords(connection, manifest.createdAt),
    );
    throwIfAborted(options.signal);
    const summary = summarizeBackup(manifest, tables);
    return { directory, tables, fileMoves, summary, hasNewerRecords };
  } catch (error) {
    await discardPaths(context, [directory]);
    throw toBackupError(error, 'backupUnreadable');
  }
}

async function replaceData(context, { tables, fileMoves, summary }) {
  for (const { fromPath, toPath } of fileMoves) {
    await context.files.moveFile(fromPath, toPath);
  }
  const { activeCaseId } = context.store.getState().settings;
  await context.database.write(async (connection) => {
    await replaceTables(connection, tables);
    await settingsRepository.saveSettings(connection, {
      activeCaseId: tables.cases.some(({ id }) => id === activeCaseId) ? activeCaseId : null,
      lastBackupAt: summary.createdAt,
      // The user has just typed this backup's passphrase. A remembered key might be for another
      // one, so the next backup asks instead of using it unannounced.
      backupKeySavedAt: null,
    });
  });
}

function hasUpcomingReminders(context, { reminders }) {
  const now = getTimestamp(context);
  return reminders.some(({ done, at }) => !done && at > now);
}

/** Replaces all data with `stagedBackup`, which cannot be used again even after a failure. */
export async function restoreBackup(context, stagedBackup) {
  try {
    await replaceData(context, stagedBackup);
  } catch (error) {
    throw toBackupError(error, 'restoreFailed');
  } finally {
    await Promise.allSettled([deleteUnnamedFiles(context)]);
    await discardPaths(context, [stagedBackup.directory]);
  }
  await loadAppState(context);
  await Promise.allSettled([deleteExpiredBackupKey(context)]);
  // A new phone has not yet been asked for the notification permission.
  await reconcileNotifications(context, {
    requestPermission: hasUpcomingReminders(context, stagedBackup.tables),
  });
}
