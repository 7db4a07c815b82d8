import { createTextPdf } from '../../dev/demo/createTextPdf.js';
import { deleteCase } from '../../src/services/caseService.js';
import { createServiceContext } from '../../src/services/createServiceContext.js';
import { importDocument } from '../../src/services/documentService.js';
import { prepareStorage } from '../../src/services/storageService.js';
import {
  addDocument,
  createBackupBytes,
  createContextWithRecords,
  DOCUMENT_FIELDS,
  listStoredFiles,
  pickBytes,
  readAllData,
  restoreBytes,
} from '../support/backupFixtures.js';
import { createFaultyAdapters } from '../support/createFaultyAdapters.js';
import { addTestCase, createTestContext } from '../support/testContext.js';

let source;
let backupBytes;
let pdfBytes;

beforeAll(async () => {
  source = await createContextWithRecords('Old case');
  const otherCase = await addTestCase(source.context, { nickname: 'Other case' });
  await addDocument(source.context, otherCase.id, 'In the backup and on the phone');
  backupBytes = await createBackupBytes(source.context);
  await addDocument(source.context, source.caseId, 'Only on the phone');
  await prepareStorage(source.context);
  pdfBytes = await createTextPdf(['Imported']);
});

/** Returns an independent copy of the source's database and files. */
async function copySource() {
  const { databaseDriver, files } = source.context;
  const context = await createTestContext({ databaseBytes: databaseDriver.exportBytes() });
  for (const path of listStoredFiles(source.context)) {
    await context.files.writeBytes(path, await files.readBytes(path));
  }
  return context;
}

/** Runs `operation` with `fault`, then launches the app again and reads what it finds. */
async function runAndRestart(operation, fault) {
  const context = await copySource();
  const { adapters, state } = createFaultyAdapters(context, fault);
  const faultyContext = await createServiceContext(adapters);
  state.isArmed = true;
  await Promise.allSettled([operation(faultyContext)]);

  if (fault?.isKill) {
    // SQLite's journal does this when the next process opens the file.
    await Promise.allSettled([context.databaseDriver.execAsync('ROLLBACK')]);
  }
  const restartedContext = await createServiceContext(context);
  await prepareStorage(restartedContext);
  return {
    writeCount: state.writeCount,
    data: await readAllData(restartedContext),
    temporaryFiles: listStoredFiles(context, 'temporary'),
  };
}

async function importTwoFiles(context) {
  const pickedFiles = [await pickBytes(context, pdfBytes), await pickBytes(context, pdfBytes)];
  await importDocument(context, source.caseId, DOCUMENT_FIELDS, pickedFiles);
}

// An imported PDF is saved again with the current time, so its digest differs between runs.
function omitImportedDigests(data) {
  const documentFiles = data.tables.documentFiles.map((row) =>
    row.id.startsWith('generated') ? { ...row, filePath: 'readable', sizeBytes: 0 } : row,
  );
  return { ...data, tables: { ...data.tables, documentFiles } };
}

describe.each([
  ['a restore', (context) => restoreBytes(context, backupBytes)],
  ['a document import', importTwoFiles],
  [
    'a case deletion',
    (context) => deleteCase(context, source.caseId, { confirmation: 'Old case' }),
  ],
])('%s', (name, operation) => {
  test.each([
    ['a failure', false],
    ['a kill', true],
  ])('leaves the old data or the new after %s at each write', async (faultName, isKill) => {
    const oldData = await readAllData(source.context);
    const completedRun = await runAndRestart(operation);
    const newData = omitImportedDigests(completedRun.data);
    expect(newData).not.toEqual(oldData);

    for (let writeIndex = 0; writeIndex < completedRun.writeCount; writeIndex += 1) {
      const { data, temporaryFiles } = await runAndRestart(operation, { writeIndex, isKill });

      expect([oldData, newData]).toContainEqual(omitImportedDigests(data));
      expect(temporaryFiles).toEqual([]);
    }
  });
});
