import { toTimestamp } from '../../src/domain/dates.js';
import {
  deleteCall,
  getCallInput,
  getCallLog,
  updateCall,
} from '../../src/services/callService.js';
import {
  deleteReminder,
  setReminderDone,
  updateReminder,
} from '../../src/services/reminderService.js';
import {
  addTestCall,
  addTestReminder,
  CALL_INPUT,
  listStoredReminders,
  MS_PER_MINUTE,
} from '../support/reminderFixtures.js';
import { addTestCase, createContextWithCase } from '../support/testContext.js';

let context;
let caseId;

beforeEach(async () => {
  ({ context, caseId } = await createContextWithCase());
});

describe('validation', () => {
  test.each([
    ['a blank summary', { summary: ' \n' }, 'summary'],
    ['a summary of 5,001 characters', { summary: 'a'.repeat(5001) }, 'summary'],
    ['a time more than a year ahead', { at: toTimestamp('2028-01-12', '10:00') }, 'at'],
    [
      'a follow-up before the call',
      { followUp: true, followUpAt: toTimestamp('2027-01-10', '10:00') },
      'followUpAt',
    ],
    ['a follow-up without a time', { followUp: true, followUpAt: null }, 'followUpAt'],
  ])('rejects %s', async (_, overrides, fieldName) => {
    await expect(addTestCall(context, caseId, overrides)).rejects.toMatchObject({
      details: { fieldErrors: { [fieldName]: expect.any(String) } },
    });
  });

  test('accepts a summary of 5,000 characters', async () => {
    const callId = await addTestCall(context, caseId, { summary: 'a'.repeat(5000) });

    expect((await getCallInput(context, caseId, callId)).summary).toHaveLength(5000);
  });
});

describe('search', () => {
  async function searchSummaries(searchText) {
    const { calls } = await getCallLog(context, caseId, searchText, 30);
    return calls.map(({ summary }) => summary);
  }

  beforeEach(async () => {
    await addTestCall(context, caseId, {
      summary: 'A 20% fee',
      at: toTimestamp('2027-01-04', '10:00'),
    });
    await addTestCall(context, caseId, { summary: 'On hold', staffName: '', department: '' });
  });

  test('lists all calls, latest first, for blank text', async () => {
    expect(await searchSummaries(' ')).toEqual(['On hold', 'A 20% fee']);
  });

  test('matches words across the name, department and summary in any letter case', async () => {
    expect(await searchSummaries('FEE priya payments')).toEqual(['A 20% fee']);
  });

  test('requires every word', async () => {
    expect(await searchSummaries('fee hold')).toEqual([]);
  });

  test('treats a percent sign as text', async () => {
    expect(await searchSummaries('%')).toEqual(['A 20% fee']);
  });

  test.each(['*', '?', '[', '_'])('treats the wildcard %s as text', async (wildcard) => {
    await addTestCall(context, caseId, { summary: `Reference ${wildcard}` });

    expect(await searchSummaries(wildcard)).toEqual([`Reference ${wildcard}`]);
  });

  test.each([
    ['letter case outside A to Z', 'Олена', 'оЛЕНА'],
    ['accents in the text', 'Siân Łukasz', 'sian lukasz'],
    ['accents in the search', 'Emile', 'Émile'],
    ['the style of an apostrophe', "O'Brien", 'o’brien'],
  ])('ignores %s', async (_, summary, searchText) => {
    await addTestCall(context, caseId, { summary });

    expect(await searchSummaries(searchText)).toEqual([summary]);
  });

  test('accepts a word of 50,000 characters', async () => {
    expect(await searchSummaries('a'.repeat(50_000))).toEqual([]);
  });

  test("omits another case's calls", async () => {
    const otherCase = await addTestCase(context, { nickname: 'Other' });

    expect(await getCallLog(context, otherCase.id, '', 30)).toEqual({ calls: [], hasCalls: false });
  });
});

describe('follow-up', () => {
  const FOLLOW_UP_INPUT = { ...CALL_INPUT, followUp: true };
  const LATER_TIMESTAMP = toTimestamp('2027-01-25', '14:00');
  let callId;
  let reminder;

  async function editCall(overrides) {
    await updateCall(context, caseId, callId, { ...FOLLOW_UP_INPUT, ...overrides });
    return listStoredReminders(context, caseId);
  }

  beforeEach(async () => {
    callId = await addTestCall(context, caseId, FOLLOW_UP_INPUT);
    [reminder] = await listStoredReminders(context, caseId);
  });

  test('creates a linked reminder with a notification', () => {
    expect(reminder).toMatchObject({
      title: 'Follow up the call with Priya',
      at: CALL_INPUT.followUpAt,
      linkedType: 'call',
      linkedId: callId,
      notificationId: expect.any(String),
    });
  });

  test('moves its notification when the time is edited', async () => {
    await editCall({ followUpAt: LATER_TIMESTAMP });

    expect(context.notifier.getScheduledItems()).toMatchObject([
      { id: reminder.id, at: LATER_TIMESTAMP },
    ]);
  });

  test('takes a corrected staff name', async () => {
    expect(await editCall({ staffName: 'Pria' })).toMatchObject([
      { title: 'Follow up the call with Pria' },
    ]);
  });

  test('keeps a title that the user changed', async () => {
    await updateReminder(context, caseId, reminder.id, { ...reminder, title: 'Chase' });

    expect(await editCall({ staffName: 'Pria' })).toMatchObject([{ title: 'Chase' }]);
  });

  test('stays done when the summary is edited', async () => {
    await setReminderDone(context, caseId, reminder.id, true);

    expect(await editCall({ summary: 'Corrected.' })).toMatchObject([{ done: true }]);
  });

  test('reopens when its time is edited', async () => {
    await setReminderDone(context, caseId, reminder.id, true);

    expect(await editCall({ followUpAt: LATER_TIMESTAMP })).toMatchObject([{ done: false }]);
  });

  test('is deleted when turned off, unlike a manual reminder of the same call', async () => {
    const link = { linkedType: 'call', linkedId: callId };
    const manualId = await addTestReminder(context, caseId, { link });

    expect(await editCall({ followUp: false })).toMatchObject([{ id: manualId }]);
  });

  test('is deleted with its call', async () => {
    await deleteCall(context, caseId, callId);

    expect(await listStoredReminders(context, caseId)).toEqual([]);
    expect(context.notifier.getScheduledItems()).toEqual([]);
  });

  test("shows the reminder's edited time in the call", async () => {
    await updateReminder(context, caseId, reminder.id, { ...reminder, at: LATER_TIMESTAMP });

    expect(await getCallInput(context, caseId, callId)).toMatchObject({
      followUpAt: LATER_TIMESTAMP,
    });
  });

  test('is turned off when its reminder is deleted', async () => {
    await deleteReminder(context, caseId, reminder.id);

    expect(await getCallInput(context, caseId, callId)).toMatchObject({ followUp: false });
  });
});

describe('updatedAt, which the pack reports as an edit to the notes', () => {
  const FOLLOW_UP_INPUT = { ...CALL_INPUT, followUp: true };
  let callId;

  async function isCallEdited() {
    const { calls } = await getCallLog(context, caseId, '', 30);
    return calls[0].updatedAt !== calls[0].createdAt;
  }

  beforeEach(async () => {
    callId = await addTestCall(context, caseId, FOLLOW_UP_INPUT);
    context.clock.advanceTime(MS_PER_MINUTE);
  });

  test.each([
    ['changes with the summary', { summary: 'Corrected.' }, true],
    ['is kept by a save without changes', {}, false],
    ['is kept when the follow-up is turned off', { followUp: false }, false],
  ])('%s', async (_, overrides, expected) => {
    await updateCall(context, caseId, callId, { ...FOLLOW_UP_INPUT, ...overrides });

    expect(await isCallEdited()).toBe(expected);
  });

  test('is kept when the follow-up reminder is deleted', async () => {
    const [reminder] = await listStoredReminders(context, caseId);

    await deleteReminder(context, caseId, reminder.id);

    expect(await isCallEdited()).toBe(false);
  });
});
