import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { createTextPdf } from '../../dev/demo/createTextPdf.js';
import { storePickedFile } from '../../dev/standIns/storePickedFile.js';
import { writeArchive } from '../../src/backup/archive.js';
import { deriveBackupKey } from '../../src/backup/passphrase.js';
import { DATABASE_VERSION } from '../../src/database/migrateDatabase.js';
import { exportTables, isPathColumn } from '../../src/database/snapshot.js';
import { createBackup } from '../../src/services/backupService.js';
import { createCall } from '../../src/services/callService.js';
import { importDocument } from '../../src/services/documentService.js';
import { restoreBackup, stageBackup } from '../../src/services/restoreService.js';
import { createContextWithCase, TEST_TODAY } from './testContext.js';

export const PASSPHRASE = 'plum kettle window';

export const DOCUMENT_FIELDS = {
  title: 'School letter',
  kind: 'evidence',
  documentDate: TEST_TODAY,
};

/** The header carries the iteration count, so a low one exercises the same code faster. */
export function createTestKey({ cipher }, passphrase = PASSPHRASE) {
  return deriveBackupKey(cipher, passphrase, { salt: new Uint8Array(16), iterationCount: 10 });
}

export function pickBytes({ files }, bytes, name = 'backup.tallykeep') {
  return storePickedFile(files, { name, bytes });
}

export async function addDocument(context, caseId, text) {
  const pickedFile = await pickBytes(context, await createTextPdf([text]), 'letter.pdf');
  return importDocument(context, caseId, DOCUMENT_FIELDS, [pickedFile]);
}

export function addCall(context, caseId, fields) {
  const at = context.clock.now().toISOString();
  return createCall(context, caseId, { at, summary: 'Asked about the review', ...fields });
}

/** Returns `{ context, caseId }` for a case named `nickname`, with a call and a document. */
export async function createContextWithRecords(nickname, options) {
  const fixture = await createContextWithCase({ caseFields: { nickname }, ...options });
  await addCall(fixture.context, fixture.caseId, { summary: `Call in ${nickname}` });
  await addDocument(fixture.context, fixture.caseId, `Letter in ${nickname}`);
  return fixture;
}

export async function createBackupBytes(context) {
  const backup = await createBackup(context, await createTestKey(context));
  const bytes = await context.files.readBytes(backup.path);
  await context.files.deletePath(backup.path);
  return bytes;
}

/** Returns a correctly encrypted backup of `context` whose manifest `editManifest` has changed. */
export async function createEditedBackupBytes(context, editManifest) {
  const manifest = {
    createdAt: context.clock.now().toISOString(),
    databaseVersion: DATABASE_VERSION,
    tables: await context.database.read(exportTables),
    files: [],
  };
  editManifest(manifest);
  const archivePath = 'temporary/edited';
  const backupKey = await createTestKey(context);
  const files = { ...context.files, openReader: () => context.files.openReader(archivePath) };
  await writeArchive({ cipher: context.cipher, files }, { path: archivePath, manifest, backupKey });
  return context.files.readBytes(archivePath);
}

export async function stageBytes(context, bytes, passphrase = PASSPHRASE, options = {}) {
  const pickedFile = await pickBytes(context, bytes);
  return stageBackup(context, pickedFile, { passphrase }, options).finally(() =>
    context.files.deletePath(pickedFile.path),
  );
}

export async function restoreBytes(context, bytes, passphrase) {
  await restoreBackup(context, await stageBytes(context, bytes, passphrase));
}

/** Returns the path of every file under `directory` in app storage. */
export function listStoredFiles({ files }, directory = '') {
  const root = path.join(files.rootDirectory, directory);
  const names = fs.existsSync(root) ? fs.readdirSync(root, { recursive: true }) : [];
  return names.filter((name) => fs.statSync(path.join(root, name)).isFile()).sort();
}

/** Returns all rows, with each file path replaced by a digest of that file, and the file count. */
export async function readAllData(context) {
  const tables = await context.database.read(exportTables);
  for (const row of Object.values(tables).flat()) {
    for (const name of Object.keys(row).filter((key) => isPathColumn(key) && row[key])) {
      const bytes = await context.files.readBytes(row[name]);
      row[name] = createHash('sha256').update(bytes).digest('hex');
    }
  }
  return { tables, fileCount: listStoredFiles(context, 'cases').length };
}
