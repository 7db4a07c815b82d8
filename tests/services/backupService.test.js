import { extractArchive } from '../../src/backup/archive.js';
import {
  createBackup,
  dismissBackupPrompt,
  markBackupSaved,
  saveBackupToDirectory,
  shareBackup,
  shouldPromptForBackup,
} from '../../src/services/backupService.js';
import { updateCall } from '../../src/services/callService.js';
import {
  addCall,
  createBackupBytes,
  createContextWithRecords,
  createTestKey,
  listStoredFiles,
  PASSPHRASE,
  restoreBytes,
} from '../support/backupFixtures.js';
import { createContextWithCase, createTestContext } from '../support/testContext.js';

const DAY_MS = 24 * 60 * 60 * 1000;

async function makeBackup(context, options) {
  return createBackup(context, await createTestKey(context), options);
}

function getLastBackupAt(context) {
  return context.store.getState().settings.lastBackupAt;
}

describe('a backup', () => {
  test('holds no readable record text', async () => {
    const { context } = await createContextWithRecords('Secret case');

    const bytes = await createBackupBytes(context);

    expect(Buffer.from(bytes).includes('Secret case')).toBe(false);
  });

  test('omits settings and notification IDs', async () => {
    const { context, caseId } = await createContextWithCase();
    await addCall(context, caseId, { followUp: true, followUpAt: '2027-02-01T10:00:00.000Z' });
    const { path } = await makeBackup(context);

    const { tables } = await extractArchive(context, { path, passphrase: PASSPHRASE });

    expect(tables).not.toHaveProperty('settings');
    expect(Object.keys(tables.reminders[0])).not.toContain('notificationId');
  });

  test('counts a missing file, and still restores the records', async () => {
    const { context, caseId } = await createContextWithRecords('Main case');
    await context.files.deletePath(`cases/${caseId}`);
    const newContext = await createTestContext();

    const backup = await makeBackup(context);
    await restoreBytes(newContext, await context.files.readBytes(backup.path));

    expect(backup.missingFileCount).toBe(1);
    expect(newContext.store.getState().cases).toHaveLength(1);
  });

  test('leaves no partial file when it is cancelled', async () => {
    const { context } = await createContextWithRecords('Main case');

    await expect(makeBackup(context, { signal: AbortSignal.abort() })).rejects.toMatchObject({
      code: 'backupCancelled',
    });

    expect(listStoredFiles(context, 'temporary')).toEqual([]);
  });

  test('is refused with the missing byte count when space is short', async () => {
    const { context } = await createContextWithCase();
    context.deviceStorage.availableBytes = 15 * 1024 * 1024;

    await expect(makeBackup(context)).rejects.toMatchObject({
      code: 'storageFull',
      details: { missingBytes: 5 * 1024 * 1024 },
    });
  });

  test('reports a disk that fills while it is written', async () => {
    const { context } = await createContextWithCase();
    const error = new Error('write failed: ENOSPC (No space left on device)');
    jest.spyOn(context.files, 'openWriter').mockRejectedValue(error);

    await expect(makeBackup(context)).rejects.toMatchObject({ code: 'storageFull' });
  });
});

describe('lastBackupAt', () => {
  test('is set by saving to a directory', async () => {
    const { context } = await createContextWithCase();

    await saveBackupToDirectory(context, await makeBackup(context));

    expect(getLastBackupAt(context)).toBe(context.clock.now().toISOString());
  });

  test('is not set when the directory picker is cancelled', async () => {
    const { context } = await createContextWithCase();
    context.directoryPicker.isCancelled = true;

    await saveBackupToDirectory(context, await makeBackup(context));

    expect(getLastBackupAt(context)).toBeNull();
  });

  test('is not set by the share sheet alone', async () => {
    const { context } = await createContextWithCase();

    await shareBackup(context, await makeBackup(context));

    expect(getLastBackupAt(context)).toBeNull();
  });
});

describe('the Home prompt', () => {
  async function createContextWithCalls(callCount) {
    const fixture = await createContextWithCase();
    for (let index = 0; index < callCount; index += 1) {
      await addCall(fixture.context, fixture.caseId);
    }
    return fixture;
  }

  function isPromptDue(context) {
    const { lastBackupAt, backupPromptDismissedAt } = context.store.getState().settings;
    return shouldPromptForBackup(context, lastBackupAt, backupPromptDismissedAt);
  }

  test.each([
    [19, false],
    [20, true],
  ])('with %i records and no backup is %s', async (callCount, expected) => {
    const { context } = await createContextWithCalls(callCount);

    expect(await isPromptDue(context)).toBe(expected);
  });

  test('ignores records that an old backup holds', async () => {
    const { context } = await createContextWithCalls(20);
    await markBackupSaved(context, await makeBackup(context));
    context.clock.advanceTime(100 * DAY_MS);

    expect(await isPromptDue(context)).toBe(false);
  });

  test('counts an edit to the oldest of many records', async () => {
    const { context, caseId } = await createContextWithCase();
    const callId = await addCall(context, caseId);
    for (let index = 0; index < 25; index += 1) {
      await addCall(context, caseId);
    }
    await markBackupSaved(context, await makeBackup(context));
    context.clock.advanceTime(DAY_MS);

    const at = context.clock.now().toISOString();
    await updateCall(context, caseId, callId, { at, summary: 'Corrected summary' });
    context.clock.advanceTime(29 * DAY_MS);

    expect(await isPromptDue(context)).toBe(true);
  });

  test('shows for one new record once the backup is 30 days old', async () => {
    const { context, caseId } = await createContextWithCase();
    await markBackupSaved(context, await makeBackup(context));
    context.clock.advanceTime(DAY_MS);
    await addCall(context, caseId);
    context.clock.advanceTime(29 * DAY_MS);

    expect(await isPromptDue(context)).toBe(true);
  });

  test.each([
    [6, false],
    [7, true],
  ])('%i days after it was dismissed is %s', async (dayCount, expected) => {
    const { context } = await createContextWithCalls(20);
    await dismissBackupPrompt(context);
    context.clock.advanceTime(dayCount * DAY_MS);

    expect(await isPromptDue(context)).toBe(expected);
  });
});
