import { createServiceContext } from '../../src/services/createServiceContext.js';
import { prepareStorage } from '../../src/services/storageService.js';
import {
  addDocument,
  createBackupBytes,
  createContextWithRecords,
  listStoredFiles,
  restoreBytes,
} from '../support/backupFixtures.js';
import { addTestCase, createTestContext } from '../support/testContext.js';

const BYTES = new Uint8Array([1]);

async function createLaunchedContext() {
  const fixture = await createContextWithRecords('Main case');
  await prepareStorage(fixture.context);
  return fixture;
}

/** Launches on the files of `context` with another database, which is empty by default. */
async function launchWithDatabase({ files }, databaseBytes) {
  const context = await createTestContext({ databaseBytes, adapters: { files } });
  await prepareStorage(context);
  return context;
}

test.each([
  ['a temporary export', () => 'temporary/export/Pack.pdf'],
  ['a case file that no row names', (caseId) => `cases/${caseId}/unnamed.pdf`],
  ['the file of a deleted case', () => 'cases/deleted/file.pdf'],
])('a launch deletes %s and keeps the named files', async (name, getPath) => {
  const { context, caseId } = await createLaunchedContext();
  const expectedFiles = listStoredFiles(context);
  await context.files.writeBytes(getPath(caseId), BYTES);

  await prepareStorage(context);

  expect(listStoredFiles(context)).toEqual(expectedFiles);
});

test("a launch clears the libraries' caches", async () => {
  const context = await createTestContext();

  await prepareStorage(context);

  expect(context.deviceStorage.areLibraryCachesCleared).toBe(true);
});

test('a launch excludes the data from the system backup', async () => {
  const context = await createTestContext();

  await prepareStorage(context);

  expect(context.deviceStorage.isExcludedFromSystemBackup).toBe(true);
});

test('a failed deletion does not stop the launch', async () => {
  const context = await createTestContext();
  jest.spyOn(context.files, 'deletePath').mockRejectedValue(new Error('EACCES'));

  await expect(prepareStorage(context)).resolves.toBeUndefined();
});

describe('no case file is deleted', () => {
  test('when the rows cannot be read', async () => {
    const { context } = await createLaunchedContext();
    jest.spyOn(context.databaseDriver, 'getAllAsync').mockRejectedValue(new Error('I/O error'));

    await prepareStorage(context);

    expect(listStoredFiles(context, 'cases')).toHaveLength(1);
  });

  test('when the database is unexpectedly empty', async () => {
    const { context } = await createLaunchedContext();

    await launchWithDatabase(context);

    expect(listStoredFiles(context, 'cases')).toHaveLength(1);
  });

  test('when the database is replaced by its copy from an earlier launch', async () => {
    const { context, caseId } = await createLaunchedContext();
    const earlierBytes = context.databaseDriver.exportBytes();
    await prepareStorage(context);
    await addDocument(context, caseId, 'Newer than the copy');

    await launchWithDatabase(context, earlierBytes);

    expect(listStoredFiles(context, 'cases')).toHaveLength(2);
  });

  test('at a later launch, after the user has started again on an empty database', async () => {
    const context = await launchWithDatabase((await createLaunchedContext()).context);
    await addTestCase(context);

    await prepareStorage(await createServiceContext(context));

    expect(listStoredFiles(context, 'cases')).toHaveLength(1);
  });

  test('by a restore onto an unexpectedly empty database', async () => {
    const { context: oldContext, caseId } = await createLaunchedContext();
    const backupBytes = await createBackupBytes(oldContext);
    await addDocument(oldContext, caseId, 'Newer than the backup');
    const expectedFiles = listStoredFiles(oldContext, 'cases');
    const context = await launchWithDatabase(oldContext);

    await restoreBytes(context, backupBytes);

    expect(listStoredFiles(context, 'cases')).toEqual(expect.arrayContaining(expectedFiles));
  });
});
