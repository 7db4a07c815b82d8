import { loadDemoCase } from '../../dev/demo/loadDemoCase.js';
import { reminderRepository } from '../../src/database/repositories/reminderRepository.js';
import { toDay } from '../../src/domain/dates.js';
import { getDocument } from '../../src/services/documentService.js';
import {
  getLetter,
  saveLetterBody,
  saveLetterDetails,
  startLetter,
} from '../../src/services/letterDraftService.js';
import { listChallengeableDecisions } from '../../src/services/letterFactsService.js';
import {
  checkLetterDetails,
  deleteLetter,
  exportLetter,
  listLetterProblems,
  markLetterSent,
} from '../../src/services/letterService.js';
import { getProfile } from '../../src/services/profileService.js';
import { addCompleteDraft, createLetterContext, saveAnswers } from '../support/letterFixtures.js';
import { createContextWithCase, createTestContext, TEST_TODAY } from '../support/testContext.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const SENT_WITH_CHASE = { sentDate: TEST_TODAY, chaseDate: '2027-02-01' };

function listReminders({ context, caseId }) {
  return context.database.read((connection) => reminderRepository.listRecords(connection, caseId));
}

async function createDraftFixture(templateKey = 'complaint', answers = {}) {
  const fixture = await createLetterContext();
  const letter = await addCompleteDraft(fixture, templateKey, answers);
  return { ...fixture, letter, letterArguments: [fixture.context, fixture.caseId, letter.id] };
}

describe('exportLetter', () => {
  test('shares a PDF named after the letter and its date', async () => {
    const { context, letterArguments } = await createDraftFixture();

    await exportLetter(...letterArguments);

    expect(context.sharing.sharedFiles[0].path).toMatch(/\/Complaint 2027-01-11\.pdf$/);
  });

  test("keeps the user's text as text", async () => {
    const { context, letterArguments } = await createDraftFixture('complaint', { events: '<b>&' });

    await exportLetter(...letterArguments);

    expect(context.printer.printedHtml[0]).toContain('&lt;b&gt;&amp;');
  });

  test('refuses a letter with a missing answer', async () => {
    const { letterArguments } = await createDraftFixture('complaint', { remedy: ' ' });

    await expect(exportLetter(...letterArguments)).rejects.toMatchObject({
      details: { fieldErrors: { 'answers.remedy': expect.any(String) } },
    });
  });

  test('asks for a reason when the time limit has passed since the draft was written', async () => {
    const { context, letterArguments } = await createDraftFixture('reconsideration', {
      decisionDate: '2026-12-12',
    });
    context.clock.advanceTime(DAY_MS);

    await expect(exportLetter(...letterArguments)).rejects.toMatchObject({
      details: { fieldErrors: { 'answers.lateReason': expect.any(String) } },
    });
  });
});

test('a request on the 30th day needs no reason for lateness', async () => {
  const { letter } = await createDraftFixture('reconsideration', { decisionDate: '2026-12-12' });

  expect(listLetterProblems(letter)).toEqual([]);
});

test('the first complete sender becomes the profile', async () => {
  const fixture = await createContextWithCase({ caseFields: { serviceRef: '121' } });
  const { context, caseId } = fixture;
  const { id, fields } = await addCompleteDraft(fixture, 'complaint');
  await saveLetterDetails(context, caseId, id, {
    ...fields,
    sender: { fullName: 'Alex Example', postcode: 'zz1 2zz' },
  });

  await checkLetterDetails(context, caseId, id);

  expect(await getProfile(context)).toMatchObject({
    fullName: 'Alex Example',
    postcode: 'ZZ1 2ZZ',
  });
});

describe('a sent letter', () => {
  async function createSentFixture() {
    const fixture = await createDraftFixture();
    await markLetterSent(...fixture.letterArguments, SENT_WITH_CHASE);
    return fixture;
  }

  test('records the date', async () => {
    const { letterArguments } = await createSentFixture();

    expect(await getLetter(...letterArguments)).toMatchObject({
      status: 'final',
      sentDate: TEST_TODAY,
    });
  });

  test('has a reminder on the chase date', async () => {
    const reminders = await listReminders(await createSentFixture());

    expect(reminders.map(({ title, at }) => [title, toDay(at)])).toEqual([
      ['Chase your complaint', '2027-02-01'],
    ]);
  });

  test('cannot be edited', async () => {
    const { letterArguments } = await createSentFixture();

    await expect(saveLetterBody(...letterArguments, 'Changed')).rejects.toMatchObject({
      code: 'letterAlreadySent',
    });
  });

  test('takes its reminder with it when deleted', async () => {
    const fixture = await createSentFixture();

    await deleteLetter(...fixture.letterArguments);

    expect(await listReminders(fixture)).toEqual([]);
  });
});

describe("a decision's reconsideration letter", () => {
  async function createChallengeFixture() {
    const context = await createTestContext();
    const caseId = (await loadDemoCase(context, { yearCount: 1 })).id;
    const [{ id: documentId }] = await listChallengeableDecisions(context, caseId);
    const letterId = await startLetter(context, caseId, {
      templateKey: 'reconsideration',
      documentId,
    });
    return { context, caseId, documentId, letterId };
  }

  test('is reopened instead of duplicated', async () => {
    const { context, caseId, documentId, letterId } = await createChallengeFixture();

    expect(await startLetter(context, caseId, { templateKey: 'reconsideration', documentId })).toBe(
      letterId,
    );
  });

  test('advances the decision when sent', async () => {
    const fixture = await createChallengeFixture();
    const { context, caseId, documentId, letterId } = fixture;
    await saveAnswers(fixture, letterId, { reasons: 'The income is wrong.' });

    await markLetterSent(context, caseId, letterId, SENT_WITH_CHASE);

    expect((await getDocument(context, caseId, documentId)).decisionStage).toBe(
      'reconsiderationRequested',
    );
  });
});
