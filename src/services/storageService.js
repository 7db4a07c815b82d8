import { listNamedFilePaths } from '../database/snapshot.js';
import { AppError } from '../domain/errors.js';
import { CASES_DIRECTORY, getCaseDirectory, TEMPORARY_DIRECTORY } from '../domain/storagePaths.js';
import { deleteExpiredBackupKey } from './backupKeyService.js';
import { updateSettings } from './settingsService.js';

const TOKEN_PATH = 'storageToken';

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

/** Returns `[{ caseId, paths, unnamedPaths }]` for each case directory. */
async function listCaseDirectories(context) {
  const namedPaths = new Set(await context.database.read(listNamedFilePaths));
  const caseIds = await context.files.listNames(CASES_DIRECTORY);
  return Promise.all(
    caseIds.map(async (caseId) => {
      const paths = await listCaseFilePaths(context, caseId);
      return { caseId, paths, unnamedPaths: paths.filter((path) => !namedPaths.has(path)) };
    }),
  );
}

/**
 * Deletes the case files that no row names, which an interrupted import, deletion or restore
 * leaves. No import may be running, because it writes its files before its rows.
 */
export async function deleteUnnamedFiles(context) {
  const retainedPaths = new Set(context.store.getState().settings.retainedFilePaths);
  for (const { caseId, paths, unnamedPaths } of await listCaseDirectories(context)) {
    const unusedPaths = unnamedPaths.filter((path) => !retainedPaths.has(path));
    const isWholeDirectory = unusedPaths.length === paths.length;
    await discardPaths(context, isWholeDirectory ? [getCaseDirectory(caseId)] : unusedPaths);
  }
}

/** Exempts the files from every later cleanup, so that they are in place if their rows return. */
async function retainUnnamedFiles(context) {
  const directories = await listCaseDirectories(context);
  const retainedFilePaths = directories.flatMap(({ unnamedPaths }) => unnamedPaths);
  await updateSettings(context, { retainedFilePaths });
}

async function hasMatchingToken({ files, store }) {
  const tokenBytes = await files.readBytes(TOKEN_PATH).catch(() => null);
  const { storageToken } = store.getState().settings;
  return tokenBytes !== null && new TextDecoder().decode(tokenBytes) === storageToken;
}

async function rotateToken(context) {
  const storageToken = context.generateId();
  await updateSettings(context, { storageToken });
  await context.files.writeBytes(TOKEN_PATH, new TextEncoder().encode(storageToken));
}

/**
 * An empty or replaced database would make evidence look unused. Each launch therefore writes a new
 * token to both the database and app storage, and deletes files only when the two match.
 */
async function cleanUpCaseFiles(context) {
  if (await hasMatchingToken(context)) {
    await deleteUnnamedFiles(context);
  } else {
    await retainUnnamedFiles(context);
  }
  await rotateToken(context);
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
    cleanUpCaseFiles(context),
    deleteExpiredBackupKey(context),
  ]);
}
