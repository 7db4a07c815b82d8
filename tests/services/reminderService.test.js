import { loadDemoCase } from '../../dev/demo/loadDemoCase.js';
import { PLAN_STATES } from '../../dev/fakeBilling.js';
import { setPlanState } from '../../dev/node/createNodeContext.js';
import { toTimestamp } from '../../src/domain/dates.js';
import { replaceLinkedReminders } from '../../src/services/linkedReminderService.js';
import { listLinkTargets } from '../../src/services/reminderLinkService.js';
import {
  deleteReminder,
  getReminderInput,
  setReminderDone,
  updateReminder,
} from '../../src/services/reminderService.js';
import {
  addTestCall,
  addTestReminder,
  listStoredReminders,
  REMINDER_INPUT,
} from '../support/reminderFixtures.js';
import { addTestCase, createContextWithCase, TEST_TODAY } from '../support/testContext.js';

let context;
let caseId;

beforeEach(async () => {
  ({ context, caseId } = await createContextWithCase());
});

test.each(PLAN_STATES)('every reminder write succeeds in plan state %s', async (planState) => {
  await setPlanState(context, planState);

  const reminderId = await addTestReminder(context, caseId);
  await updateReminder(context, caseId, reminderId, { ...REMINDER_INPUT, title: 'Edited' });
  await setReminderDone(context, caseId, reminderId, true);
  await deleteReminder(context, caseId, reminderId);

  expect(await listStoredReminders(context, caseId)).toEqual([]);
});

test.each([
  ['a blank title', { title: ' ' }, 'title'],
  ['a time in the past', { at: toTimestamp(TEST_TODAY, '09:59') }, 'at'],
  ['a malformed time', { at: 'tomorrow' }, 'at'],
  ['a negative alert offset', { alertMinutesBefore: -1 }, 'alertMinutesBefore'],
])('a reminder with %s is rejected', async (_, overrides, fieldName) => {
  await expect(addTestReminder(context, caseId, overrides)).rejects.toMatchObject({
    details: { fieldErrors: { [fieldName]: expect.any(String) } },
  });
});

test('a reminder may be more than a year ahead', async () => {
  const at = toTimestamp('2030-07-01', '09:00');

  await addTestReminder(context, caseId, { at });

  expect(await listStoredReminders(context, caseId)).toMatchObject([{ at }]);
});

test('an overdue reminder can be edited without moving it', async () => {
  const reminderId = await addTestReminder(context, caseId);
  context.clock.setTime(toTimestamp('2027-01-13', '09:00'));

  await updateReminder(context, caseId, reminderId, { ...REMINDER_INPUT, title: 'Edited' });

  expect(await listStoredReminders(context, caseId)).toMatchObject([{ title: 'Edited' }]);
});

test('a manual link can be removed', async () => {
  const link = { linkedType: 'call', linkedId: await addTestCall(context, caseId) };
  const reminderId = await addTestReminder(context, caseId, { link });

  await updateReminder(context, caseId, reminderId, { ...REMINDER_INPUT, link: null });

  expect(await listStoredReminders(context, caseId)).toMatchObject([{ linkedId: null }]);
});

test("a link to another case's record is rejected", async () => {
  const otherCase = await addTestCase(context, { nickname: 'Other' });
  const link = { linkedType: 'call', linkedId: await addTestCall(context, otherCase.id) };

  await expect(addTestReminder(context, caseId, { link })).rejects.toMatchObject({
    code: 'recordNotFound',
  });
});

test.each(['call', 'payment', 'document', 'letter'])(
  'a link to a %s is described as it was listed',
  async (linkedType) => {
    const demoCase = await loadDemoCase(context, { yearCount: 1 });
    const [link] = await listLinkTargets(context, demoCase.id, linkedType, 1);
    const reminderId = await addTestReminder(context, demoCase.id, { link });

    const { values } = await getReminderInput(context, demoCase.id, reminderId);

    expect(values.link).toEqual({ ...link, linkedType, title: expect.any(String) });
  },
);

test('an unchanged generated reminder keeps its done state when replaced', async () => {
  const link = { linkedType: 'document', linkedId: 'document-1' };
  const replaceReminders = () =>
    context.database.write((connection) =>
      replaceLinkedReminders(context, connection, caseId, link, [REMINDER_INPUT]),
    );
  await replaceReminders();
  const [{ id }] = await listStoredReminders(context, caseId);
  await setReminderDone(context, caseId, id, true);

  await replaceReminders();

  expect(await listStoredReminders(context, caseId)).toMatchObject([{ id, done: true }]);
});
