import { prepareStorage } from '../../src/services/storageService.js';
import { createContextWithRecords, listStoredFiles } from '../support/backupFixtures.js';
import { createTestContext } from '../support/testContext.js';

const BYTES = new Uint8Array([1]);

test.each([
  ['a temporary export', () => 'temporary/export/Pack.pdf'],
  ['a case file that no row names', (caseId) => `cases/${caseId}/unnamed.pdf`],
  ['the file of a deleted case', () => 'cases/deleted/file.pdf'],
])('a launch deletes %s and keeps the named files', async (name, getPath) => {
  const { context, caseId } = await createContextWithRecords('Main case');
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

test('no case file is deleted when the rows cannot be read', async () => {
  const { context } = await createContextWithRecords('Main case');
  jest.spyOn(context.databaseDriver, 'getAllAsync').mockRejectedValue(new Error('disk I/O error'));

  await prepareStorage(context);

  expect(listStoredFiles(context, 'cases')).toHaveLength(1);
});
