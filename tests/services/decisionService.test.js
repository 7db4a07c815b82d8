import { toDay } from '../../src/domain/dates.js';
import { getDocumentInput } from '../../src/domain/documents/documentSchema.js';
import {
  markReconsiderationRequested,
  updateDecisionStage,
} from '../../src/services/decisionService.js';
import {
  deleteDocument,
  getDocument,
  listOpenDeadlines,
  updateDocument,
} from '../../src/services/documentService.js';
import { addDocument, DECISION_FIELDS, listStoredReminders } from '../support/documentFixtures.js';
import { createContextWithCase } from '../support/testContext.js';

const NOTICE_STAGE = { decisionStage: 'noticeReceived', noticeDate: '2027-01-10' };

let fixture;
let context;
let caseId;

beforeEach(async () => {
  fixture = await createContextWithCase();
  ({ context, caseId } = fixture);
});

function addDecision(overrides) {
  return addDocument(fixture, { ...DECISION_FIELDS, ...overrides });
}

async function editDecision(documentId, changes) {
  const input = getDocumentInput(await getDocument(context, caseId, documentId));
  await updateDocument(context, caseId, documentId, { ...input, ...changes });
}

async function listReminderDays() {
  return (await listStoredReminders(fixture)).map(({ at }) => toDay(at));
}

async function listDeadlineDates() {
  return (await listOpenDeadlines(context, caseId)).map(({ deadlineDate }) => deadlineDate);
}

function markRequested(documentId) {
  return context.database.write((connection) =>
    markReconsiderationRequested(context, connection, caseId, documentId),
  );
}

describe('deadlines', () => {
  test.each([
    ['annualReview', 'reconsideration', '2027-02-03'],
    ['reconsiderationNotice', 'appeal', '2027-02-04'],
    ['complaintResponse', 'caseExaminer', '2027-07-04'],
  ])('a new %s opens the %s deadline', async (decisionType, deadlineType, deadlineDate) => {
    const documentId = await addDecision({ decisionType });

    expect(await listOpenDeadlines(context, caseId)).toMatchObject([
      { documentId, deadlineType, deadlineDate },
    ]);
  });

  test('the appeal deadline runs from the date on the notice', async () => {
    await updateDecisionStage(context, caseId, await addDecision(), NOTICE_STAGE);

    expect(await listDeadlineDates()).toEqual(['2027-02-10']);
  });

  test('a custom deadline survives a correction of the letter date', async () => {
    const documentId = await addDecision({ customDeadlineDate: '2027-01-29' });

    await editDecision(documentId, { documentDate: '2027-01-02' });

    expect(await listDeadlineDates()).toEqual(['2027-01-29']);
  });

  test('a custom deadline ends with its stage', async () => {
    const documentId = await addDecision({ customDeadlineDate: '2027-01-29' });

    await updateDecisionStage(context, caseId, documentId, NOTICE_STAGE);

    expect(await listDeadlineDates()).toEqual(['2027-02-10']);
  });

  test('a passed deadline stays open for 30 days', async () => {
    await addDecision({ documentDate: '2026-11-12' });
    await addDecision({ documentDate: '2026-11-11' });

    expect(await listDeadlineDates()).toEqual(['2026-12-12']);
  });

  test.each([
    ['customDeadlineDate', { customDeadlineDate: '2027-01-03' }],
    ['noticeDate', { decisionStage: 'noticeReceived' }],
    ['noticeDate', { decisionStage: 'noticeReceived', noticeDate: '2027-01-03' }],
    ['decisionStage', { decisionType: 'complaintResponse', decisionStage: 'noticeReceived' }],
  ])('%s is refused for %j', async (fieldName, overrides) => {
    await expect(addDecision(overrides)).rejects.toMatchObject({
      details: { fieldErrors: { [fieldName]: expect.any(String) } },
    });
  });
});

describe('reminders', () => {
  test('fall a week before, two days before and on the deadline', async () => {
    await addDecision();

    expect(await listReminderDays()).toEqual(['2027-01-27', '2027-02-01', '2027-02-03']);
  });

  test('are scheduled as notifications', async () => {
    await addDecision();

    expect(context.notifier.getScheduledItems()).toHaveLength(3);
  });

  test('can be declined', async () => {
    await addDecision({ hasDeadlineReminders: false });

    expect(await listReminderDays()).toEqual([]);
  });

  test('are not created for a passed deadline', async () => {
    await addDecision({ documentDate: '2026-12-01' });

    expect(await listReminderDays()).toEqual([]);
  });

  test('move when the letter date is corrected', async () => {
    await editDecision(await addDecision(), { documentDate: '2027-01-02' });

    expect(await listReminderDays()).toEqual(['2027-01-25', '2027-01-30', '2027-02-01']);
  });

  test('are unchanged by an edit that leaves the deadline the same', async () => {
    const documentId = await addDecision();
    const expectedReminders = await listStoredReminders(fixture);

    await editDecision(documentId, { title: 'New amount' });

    expect(await listStoredReminders(fixture)).toEqual(expectedReminders);
  });

  test('move to the appeal deadline when the notice arrives', async () => {
    await updateDecisionStage(context, caseId, await addDecision(), NOTICE_STAGE);

    expect(await listReminderDays()).toEqual(['2027-02-03', '2027-02-08', '2027-02-10']);
  });

  test.each([
    ['closed', (id) => updateDecisionStage(context, caseId, id, { decisionStage: 'closed' })],
    ['changed to another kind', (id) => editDecision(id, { kind: 'other', title: 'Leaflet' })],
    ['deleted', (id) => deleteDocument(context, caseId, id)],
  ])('and their notifications end when the decision is %s', async (description, endDecision) => {
    await endDecision(await addDecision());

    expect(await listReminderDays()).toEqual([]);
    expect(context.notifier.getScheduledItems()).toEqual([]);
  });
});

describe('markReconsiderationRequested', () => {
  test('advances the stage and ends the deadline', async () => {
    const documentId = await addDecision();

    await markRequested(documentId);

    expect(await getDocument(context, caseId, documentId)).toMatchObject({
      decisionStage: 'reconsiderationRequested',
      deadlineDate: null,
    });
  });

  test('removes the reminders', async () => {
    await markRequested(await addDecision());

    expect(await listReminderDays()).toEqual([]);
  });

  test('leaves an appeal deadline open', async () => {
    await markRequested(await addDecision(NOTICE_STAGE));

    expect(await listDeadlineDates()).toEqual(['2027-02-10']);
  });

  test('ignores a deleted decision', async () => {
    await expect(markRequested('deleted-document')).resolves.toBeUndefined();
  });
});
