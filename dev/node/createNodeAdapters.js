import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createCommonStandIns } from '../standIns/createCommonStandIns.js';
import { createFakeClock } from '../standIns/fakeClock.js';
import { storePickedFile } from '../standIns/storePickedFile.js';
import { createNodeDocumentStandIns } from './documentStandIns.js';
import { createNodeFiles } from './nodeFiles.js';
import { createSqlJsDriver } from './sqlJsDriver.js';
import { createTextPrinter } from './textPrinter.js';

function createQueuedFilePicker(files) {
  const selections = [];
  return {
    /** Sets the `[{ name, bytes }]` that the next pick returns. Without one, it is cancelled. */
    queueSelection: (selection) => selections.push(selection),
    pickFiles: () =>
      Promise.all((selections.shift() ?? []).map((file) => storePickedFile(files, file))),
  };
}

function createRecordingSharing(files) {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile(request) {
      sharedFiles.push({ ...request, sizeBytes: await files.getSize(request.path) });
    },
  };
}

/** Adapters for tests, scripts and benchmarks. Call `dispose` to delete their storage directory. */
export async function createNodeAdapters({ now = new Date(), databaseBytes } = {}) {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tallykeep-'));
  const files = createNodeFiles(rootDirectory);
  const databaseDriver = await createSqlJsDriver(databaseBytes);
  const clock = createFakeClock(now);
  return {
    ...createCommonStandIns({ clock, files }),
    ...createNodeDocumentStandIns({ files }),
    clock,
    files,
    databaseDriver,
    generateId: randomUUID,
    openDatabaseDriver: async () => databaseDriver,
    filePicker: createQueuedFilePicker(files),
    printer: createTextPrinter(),
    sharing: createRecordingSharing(files),
    dispose: () => fs.rmSync(rootDirectory, { recursive: true, force: true }),
  };
}
