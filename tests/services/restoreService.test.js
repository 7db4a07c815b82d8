import { PLAN_STATES } from '../../dev/fakeBilling.js';
import { setPlanState } from '../../dev/node/createNodeContext.js';
import { getPassphraseStatus, rememberBackupKey } from '../../src/services/backupKeyService.js';
import { pickBackupFile, restoreBackup } from '../../src/services/restoreService.js';
import { updateSettings } from '../../src/services/settingsService.js';
import {
  addCall,
  createBackupBytes,
  createContextWithRecords,
  createEditedBackupBytes,
  createTestKey,
  listStoredFiles,
  PASSPHRASE,
  readAllData,
  restoreBytes,
  stageBytes,
} from '../support/backupFixtures.js';
import { addTestCase, createTestContext } from '../support/testContext.js';

const MINUTE_MS = 60_000;
const FOLLOW_UP = { followUp: true, followUpAt: '2027-02-01T10:00:00.000Z' };

let source;
let backupBytes;

beforeAll(async () => {
  source = await createContextWithRecords('Backed-up case');
  await addCall(source.context, source.caseId, FOLLOW_UP);
  backupBytes = await createBackupBytes(source.context);
});

function getSettings(context) {
  return context.store.getState().settings;
}

describe('a restore', () => {
  test('replaces every row and file', async () => {
    const { context } = await createContextWithRecords('Current case');

    await restoreBytes(context, backupBytes);

    expect(await readAllData(context)).toEqual(await readAllData(source.context));
  });

  test('leaves no staged file', async () => {
    const context = await createTestContext();

    await restoreBytes(context, backupBytes);

    expect(listStoredFiles(context, 'temporary')).toEqual([]);
  });

  test("keeps this phone's plan, lock and accepted notice", async () => {
    const { context } = await createContextWithRecords('Current case');
    await setPlanState(context, 'expired');
    await updateSettings(context, { lockEnabled: true });

    await restoreBytes(context, backupBytes);

    expect(getSettings(context)).toMatchObject({
      entitlement: { state: 'expired' },
      lockEnabled: true,
      disclaimerAccepted: true,
    });
  });

  test('clears an activeCaseId that the backup lacks', async () => {
    const { context } = await createContextWithRecords('Current case');

    await restoreBytes(context, backupBytes);

    expect(getSettings(context).activeCaseId).toBeNull();
  });

  test('keeps an activeCaseId that the backup has', async () => {
    const { context } = await createContextWithRecords('First case');
    const secondCase = await addTestCase(context, { nickname: 'Second case' });

    await restoreBytes(context, await createBackupBytes(context));

    expect(getSettings(context).activeCaseId).toBe(secondCase.id);
  });

  test("sets lastBackupAt to the backup's time", async () => {
    const context = await createTestContext({ now: new Date(2027, 5, 1) });

    await restoreBytes(context, backupBytes);

    expect(getSettings(context).lastBackupAt).toBe(source.context.clock.now().toISOString());
  });

  test('forgets the remembered key', async () => {
    const context = await createTestContext();
    await rememberBackupKey(context, await createTestKey(context, 'another passphrase'));

    await restoreBytes(context, backupBytes);

    expect((await getPassphraseStatus(context)).state).toBe('forgotten');
    expect(context.secureStore.items.has('backupKey')).toBe(false);
  });

  test("replaces the scheduled notifications with the backup's", async () => {
    const { context, caseId } = await createContextWithRecords('Current case');
    await addCall(context, caseId, FOLLOW_UP);
    const [expectedReminder] = (await readAllData(source.context)).tables.reminders;

    await restoreBytes(context, backupBytes);

    expect(await context.notifier.listPendingIds()).toEqual([expectedReminder.id]);
  });

  test.each([2001, 2060])('accepts the records when the year is %i', async (year) => {
    const context = await createTestContext({ now: new Date(year, 0, 1) });

    await restoreBytes(context, backupBytes);

    expect(await readAllData(context)).toEqual(await readAllData(source.context));
  });

  test('keeps quotes, emoji and line breaks in text', async () => {
    const { context, caseId } = await createContextWithRecords("O'Neill; DROP TABLE cases");
    await addCall(context, caseId, { summary: 'Tŷ "Łukasz" 👩‍👧\n\\ 100% ?1' });
    const expectedData = await readAllData(context);

    await restoreBytes(context, await createBackupBytes(context));

    expect(await readAllData(context)).toEqual(expectedData);
  });

  test('fills in an optional column that the backup lacks', async () => {
    const context = await createTestContext();
    const bytes = await createEditedBackupBytes(source.context, ({ tables }) => {
      delete tables.cases[0].serviceRef;
    });

    await restoreBytes(context, bytes);

    expect(context.store.getState().cases[0].serviceRef).toBeNull();
  });

  test.each(PLAN_STATES)('and a backup succeed in plan state %s', async (planState) => {
    const context = await createTestContext({ planState });

    await restoreBytes(context, backupBytes);

    expect((await createBackupBytes(context)).length).toBe(backupBytes.length);
  });

  test('that fills the disk says so and keeps the old data', async () => {
    const { context } = await createContextWithRecords('Current case');
    const expectedData = await readAllData(context);
    const stagedBackup = await stageBytes(context, backupBytes);
    jest
      .spyOn(context.databaseDriver, 'runAsync')
      .mockRejectedValueOnce(new Error('database or disk is full'));

    await expect(restoreBackup(context, stagedBackup)).rejects.toMatchObject({
      code: 'storageFull',
    });

    expect(await readAllData(context)).toEqual(expectedData);
  });
});

describe('staging a backup', () => {
  test('changes no data', async () => {
    const { context } = await createContextWithRecords('Current case');
    const expectedData = await readAllData(context);

    await stageBytes(context, backupBytes);

    expect(await readAllData(context)).toEqual(expectedData);
  });

  test('summarises what it holds', async () => {
    const { summary } = await stageBytes(await createTestContext(), backupBytes);

    expect(summary).toMatchObject({
      cases: [{ nickname: 'Backed-up case', children: [{ name: 'Ava' }] }],
      recordCounts: { calls: 2, reminders: 1, documents: 1, payments: 0 },
      fileCount: 1,
    });
  });

  test('reports records on this phone that are newer than it', async () => {
    const { context, caseId } = await createContextWithRecords('Current case');
    context.clock.advanceTime(MINUTE_MS);
    await addCall(context, caseId);

    expect((await stageBytes(context, backupBytes)).hasNewerRecords).toBe(true);
  });

  test('is refused without room for its files', async () => {
    const context = await createTestContext();
    context.deviceStorage.availableBytes = 1000;

    await expect(stageBytes(context, backupBytes)).rejects.toMatchObject({ code: 'storageFull' });
  });

  test('leaves no file when it is cancelled', async () => {
    const context = await createTestContext();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(stageBytes(context, backupBytes, PASSPHRASE, options)).rejects.toMatchObject({
      code: 'backupCancelled',
    });

    expect(listStoredFiles(context)).toEqual([]);
  });

  test('refuses a newer databaseVersion', async () => {
    const bytes = await createEditedBackupBytes(source.context, (manifest) => {
      manifest.databaseVersion += 1;
    });

    await expect(stageBytes(await createTestContext(), bytes)).rejects.toMatchObject({
      code: 'backupTooNew',
    });
  });

  const addEntry = (path) => (manifest) => manifest.files.push({ path, sizeBytes: 0 });
  const addDraft =
    (draft) =>
    ({ tables }) => {
      const { id, caseId, createdAt, updatedAt } = tables.calls[0];
      tables.packDrafts.push({ id, caseId, createdAt, updatedAt, draft });
    };
  const editRow = (tableName, fields) => (manifest) =>
    Object.assign(manifest.tables[tableName][0], fields);

  test.each([
    ['an entry in a parent directory', addEntry('cases/../outside.pdf')],
    ['an entry with an absolute path', addEntry('/cases/a/outside.pdf')],
    ['an entry with an encoded separator', addEntry('cases/a/%2e%2e%2foutside.pdf')],
    ['a row that names the database', editRow('documentFiles', { filePath: '../SQLite/a.db' })],
    [
      "a row that names another case's file",
      editRow('documentFiles', { filePath: 'cases/a/b.pdf' }),
    ],
    ['a case ID that is a dot segment', editRow('cases', { id: '..' })],
    ['a value of the wrong type', editRow('calls', { summary: 7 })],
    ['an impossible date', editRow('documents', { documentDate: '2027-02-30' })],
    ['a value that fails a CHECK', editRow('documents', { kind: 'unknown' })],
    ['a row of a missing case', editRow('calls', { caseId: 'missing' })],
    ['an unknown column', editRow('calls', { 'summary) --': '' })],
    ['a JSON column that does not parse', addDraft('{')],
    ['a duplicate row', ({ tables }) => tables.calls.push(tables.calls[0])],
    ['a case without a child', ({ tables }) => tables.children.pop()],
    ['settings', ({ tables }) => Object.assign(tables, { settings: [{ key: 'a', value: '1' }] })],
  ])('refuses a manifest with %s, and changes nothing', async (name, editManifest) => {
    const context = await createTestContext();
    await addTestCase(context);
    const expectedData = await readAllData(context);
    const bytes = await createEditedBackupBytes(source.context, editManifest);

    await expect(stageBytes(context, bytes)).rejects.toMatchObject({ code: 'backupDamaged' });

    expect(await readAllData(context)).toEqual(expectedData);
  });
});

test('picking a file that is not a backup deletes its copy', async () => {
  const context = await createTestContext();
  context.filePicker.queueSelection([{ name: 'a.pdf', bytes: Buffer.from('%PDF-1.7') }]);

  await expect(pickBackupFile(context)).rejects.toMatchObject({ code: 'backupForeign' });

  expect(listStoredFiles(context)).toEqual([]);
});
