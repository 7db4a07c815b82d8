import { listNamedFilePaths } from '../database/snapshot.js';
import { AppError } from '../domain/errors.js';
import { CASES_DIRECTORY, getCaseDirectory, TEMPORARY_DIRECTORY } from '../domain/storagePaths.js';
import { deleteExpiredBackupKey } from './backupKeyService.js';

// Room for the record data and SQLite's journal, on top of the files.
const FREE_SPACE_MARGIN_BYTES = 20 * 1024 * 1024;

/** Returns the path of each entry in the directory of `caseId`. */
export async function listCaseFilePaths({ files }, caseId) {
  const directory = getCaseDirectory(caseId);
  return (await files.listNames(directory)).map((name) => `${directory}/${name}`);
}

/** Never rejects: the next launch deletes whatever is left. */
export async function discardPaths({ files }, paths) {
  await Promise.allSettled(paths.map((path) => files.deletePath(path)));
}

/**
 * Deletes the case files that no row names, which an interrupted import, deletion or restore
 * leaves. No import may be running, because it writes its files before its rows.
 */
export async function deleteUnnamedFiles(context) {
  const namedPaths = new Set(await context.database.read(listNamedFilePaths));
  for (const caseId of await context.files.listNames(CASES_DIRECTORY)) {
    const paths = await listCaseFilePaths(context, caseId);
    const unnamedPaths = paths.filter((path) => !namedPaths.has(path));
    const isWholeDirectory = unnamedPaths.length === paths.length;
    await discardPaths(context, isWholeDirectory ? [getCaseDirectory(caseId)] : unnamedPaths);
  }
}

export async function assertFreeSpace({ deviceStorage }, byteCount) {
  const availableBytes = await deviceStorage.getAvailableBytes();
  const requiredBytes = byteCount + FREE_SPACE_MARGIN_BYTES;
  if (availableBytes !== null && availableBytes < requiredBytes) {
    throw new AppError(
      'storageFull',
      `availableBytes must be >= ${requiredBytes}, received ${availableBytes}`,
      { details: { missingBytes: requiredBytes - availableBytes } },
    );
  }
}

/** Runs at launch, before the first screen. A failed step is retried at the next launch. */
export async function prepareStorage(context) {
  await Promise.allSettled([
    context.deviceStorage.excludeFromSystemBackup(),
    context.deviceStorage.clearLibraryCaches(),
    context.files.deletePath(TEMPORARY_DIRECTORY),
    deleteUnnamedFiles(context),
    deleteExpiredBackupKey(context),
  ]);
}
