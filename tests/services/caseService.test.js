import { loadDemoCase } from '../../dev/demo/loadDemoCase.js';
import { setPlanState } from '../../dev/node/createNodeContext.js';
import { nightRepository } from '../../src/database/repositories/nightRepository.js';
import { createBackup } from '../../src/services/backupService.js';
import {
  archiveCase,
  deleteCase,
  getCaseOverview,
  listNightDeletions,
  reopenCase,
  updateCase,
} from '../../src/services/caseService.js';
import { reconcileNotifications } from '../../src/services/notificationService.js';
import { selectActiveCase } from '../../src/store/createAppStore.js';
import { createTestKey } from '../support/backupFixtures.js';
import { insertNights, insertPayment, insertReminder } from '../support/caseRecords.js';
import { addTestCase, createContextWithCase, createTestContext } from '../support/testContext.js';

const CONFIRMATION = { confirmation: 'Main case' };

function getActiveCase(context) {
  return selectActiveCase(context.store.getState());
}

function listNights(context, caseId) {
  return context.database.read((connection) => nightRepository.listRecords(connection, caseId));
}

/** Ava has one night and Leo has two. */
async function createSiblingFixture() {
  const fixture = await createContextWithCase({
    caseFields: { children: [{ name: 'Ava' }, { name: 'Leo' }] },
  });
  const [ava, leo] = fixture.caseRecord.children;
  await insertNights(fixture.context, ava, ['2027-01-01']);
  await insertNights(fixture.context, leo, ['2027-01-01', '2027-01-02']);
  return { ...fixture, ava, leo };
}

async function createFixtureWithAlert() {
  const fixture = await createContextWithCase();
  await addTestCase(fixture.context, { nickname: 'Second' });
  await insertReminder(fixture.context, fixture.caseId);
  await reconcileNotifications(fixture.context, { requestPermission: true });
  expect(fixture.context.notifier.getScheduledItems()).toHaveLength(1);
  return fixture;
}

describe('updateCase', () => {
  test('renames a case without a plan', async () => {
    const { context, caseId, caseRecord } = await createContextWithCase({ planState: 'none' });

    await updateCase(context, caseId, { ...caseRecord, nickname: 'Appeal' });

    expect(getActiveCase(context).nickname).toBe('Appeal');
  });

  test('renaming, reordering and adding children keeps every night', async () => {
    const { context, caseId, caseRecord, ava, leo } = await createSiblingFixture();
    const expectedNights = await listNights(context, caseId);
    const children = [{ ...leo, name: 'Leon' }, { name: 'Zac' }, ava];

    await updateCase(context, caseId, { ...caseRecord, children });

    expect(getActiveCase(context).children.map(({ name }) => name)).toEqual(['Leon', 'Zac', 'Ava']);
    expect(await listNights(context, caseId)).toEqual(expectedNights);
  });

  test('listNightDeletions counts the nights of a removed child', async () => {
    const { context, caseId, caseRecord, ava, leo } = await createSiblingFixture();

    expect(await listNightDeletions(context, caseId, { ...caseRecord, children: [ava] })).toEqual([
      { id: leo.id, name: 'Leo', nightCount: 2 },
    ]);
  });

  test('refuses to remove a child with nights unless confirmed', async () => {
    const { context, caseId, caseRecord, ava } = await createSiblingFixture();

    await expect(
      updateCase(context, caseId, { ...caseRecord, children: [ava] }),
    ).rejects.toMatchObject({ code: 'childHasNights' });

    expect(await listNights(context, caseId)).toHaveLength(3);
  });

  test("a confirmed removal deletes only that child's nights", async () => {
    const { context, caseId, caseRecord, ava, leo } = await createSiblingFixture();
    const options = { confirmedChildIds: [leo.id] };

    await updateCase(context, caseId, { ...caseRecord, children: [ava] }, options);

    expect(await listNights(context, caseId)).toMatchObject([{ childId: ava.id }]);
  });

  test('a role change leaves nights as they were recorded', async () => {
    const { context, caseId, caseRecord } = await createSiblingFixture();
    const expectedNights = await listNights(context, caseId);

    await updateCase(context, caseId, { ...caseRecord, role: 'receiver' });

    expect(getActiveCase(context).role).toBe('receiver');
    expect(await listNights(context, caseId)).toEqual(expectedNights);
  });

  test('refuses a role change once the case has a payment', async () => {
    const { context, caseId, caseRecord } = await createContextWithCase();
    await insertPayment(context, caseId);

    await expect(
      updateCase(context, caseId, { ...caseRecord, role: 'receiver' }),
    ).rejects.toMatchObject({
      details: { fieldErrors: { role: expect.stringContaining('add a new case') } },
    });
  });

  test("refuses another case's child", async () => {
    const { context, caseId, caseRecord } = await createContextWithCase();
    const { children } = await addTestCase(context, { children: [{ name: 'Mia' }] });

    await expect(updateCase(context, caseId, { ...caseRecord, children })).rejects.toMatchObject({
      code: 'recordNotFound',
    });
  });

  test.each([
    ['children', []],
    ['children.1.name', [{ name: 'Ava' }, { name: 'ava' }]],
    ['children.0.dateOfBirth', [{ name: 'Ava', dateOfBirth: '2027-01-12' }]],
  ])('reports an invalid %s', async (fieldPath, children) => {
    const { context, caseId, caseRecord } = await createContextWithCase();

    await expect(updateCase(context, caseId, { ...caseRecord, children })).rejects.toMatchObject({
      details: { fieldErrors: { [fieldPath]: expect.any(String) } },
    });
  });
});

test('getCaseOverview counts a night shared by siblings once', async () => {
  const { context, caseId } = await createSiblingFixture();

  expect((await getCaseOverview(context, caseId)).recordCounts.nights).toBe(2);
});

describe('archiveCase', () => {
  test('archiving the active case switches to an open one', async () => {
    const { context, caseId } = await createContextWithCase();
    const secondCase = await addTestCase(context, { nickname: 'Second' });

    await archiveCase(context, secondCase.id);

    expect(getActiveCase(context).id).toBe(caseId);
  });

  test('refuses the only open case', async () => {
    const { context, caseId } = await createContextWithCase();

    await expect(archiveCase(context, caseId)).rejects.toMatchObject({ code: 'lastOpenCase' });
  });

  test('cancels its notifications', async () => {
    const { context, caseId } = await createFixtureWithAlert();

    await archiveCase(context, caseId);

    expect(context.notifier.getScheduledItems()).toEqual([]);
  });

  test('reopenCase schedules them again', async () => {
    const { context, caseId } = await createFixtureWithAlert();
    await archiveCase(context, caseId);

    await reopenCase(context, caseId);

    expect(context.notifier.getScheduledItems()).toHaveLength(1);
  });
});

describe('deleteCase', () => {
  test('refuses a confirmation that is not the case name', async () => {
    const { context, caseId } = await createContextWithCase();

    await expect(deleteCase(context, caseId, { confirmation: 'Main' })).rejects.toMatchObject({
      code: 'validationFailed',
    });

    expect(getActiveCase(context).id).toBe(caseId);
  });

  test('accepts the name in another letter case, with a curly apostrophe', async () => {
    const { context, caseId } = await createContextWithCase({ caseFields: { nickname: "Jo's" } });

    await deleteCase(context, caseId, { confirmation: ' jo’s ' });

    expect(getActiveCase(context)).toBeNull();
  });

  test.each(['none', 'expired'])('is free in plan state %s', async (planState) => {
    const { context, caseId } = await createContextWithCase();
    await setPlanState(context, planState);

    await deleteCase(context, caseId, CONFIRMATION);

    expect(getActiveCase(context)).toBeNull();
  });

  test('leaves no row of the case in any table', async () => {
    const context = await createTestContext();
    const { id: caseId } = await loadDemoCase(context, { yearCount: 1 });

    await deleteCase(context, caseId, CONFIRMATION);

    const rows = await context.database.read(async (connection) => {
      const tables = await connection.getAll("SELECT name FROM sqlite_schema WHERE type = 'table'");
      return Promise.all(tables.map(({ name }) => connection.getAll(`SELECT * FROM ${name}`)));
    });
    expect(JSON.stringify(rows)).not.toContain(caseId);
  });

  test("deletes its files, and no other case's files", async () => {
    const { context, caseId } = await createContextWithCase();
    const otherCase = await addTestCase(context, { nickname: 'Second' });
    for (const directory of [`cases/${caseId}`, `cases/${otherCase.id}`]) {
      await context.files.writeBytes(`${directory}/file.pdf`, new Uint8Array(1));
    }

    await deleteCase(context, caseId, CONFIRMATION);

    expect(await context.files.listNames('cases')).toEqual([otherCase.id]);
  });

  test('keeps a backup that the share sheet may still be reading', async () => {
    const { context, caseId } = await createContextWithCase();
    const backup = await createBackup(context, await createTestKey(context));

    await deleteCase(context, caseId, CONFIRMATION);

    expect(await context.files.getSize(backup.path)).toBe(backup.sizeBytes);
  });

  test('cancels its notifications', async () => {
    const { context, caseId } = await createFixtureWithAlert();

    await deleteCase(context, caseId, CONFIRMATION);

    expect(context.notifier.getScheduledItems()).toEqual([]);
  });

  test('reports files that could not be deleted, and still cancels notifications', async () => {
    const { context, caseId } = await createFixtureWithAlert();
    context.files.deletePath = () => Promise.reject(new Error('EBUSY'));

    await expect(deleteCase(context, caseId, CONFIRMATION)).rejects.toMatchObject({
      code: 'caseFilesRemain',
    });

    expect(context.notifier.getScheduledItems()).toEqual([]);
  });

  test('deleting the active case switches to an open case before an archived one', async () => {
    const { context, caseId } = await createContextWithCase();
    const openCase = await addTestCase(context, { nickname: 'Open' });
    const activeCase = await addTestCase(context, { nickname: 'Active' });
    await archiveCase(context, caseId);

    await deleteCase(context, activeCase.id, { confirmation: 'Active' });

    expect(getActiveCase(context).id).toBe(openCase.id);
  });

  test('deleting another case keeps the active one', async () => {
    const { context, caseId } = await createContextWithCase();
    await addTestCase(context, { nickname: 'Second' });
    const activeCase = await addTestCase(context, { nickname: 'Third' });

    await deleteCase(context, caseId, CONFIRMATION);

    expect(getActiveCase(context).id).toBe(activeCase.id);
  });
});
