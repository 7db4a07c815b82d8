import { toDay } from '../../src/domain/dates.js';
import { getDocumentInput } from '../../src/domain/documents/documentSchema.js';
import { getReconsiderationDeadline } from '../../src/domain/letters/letterDecision.js';
import { updateDecisionStage } from '../../src/services/decisionService.js';
import { deleteDocument, getDocument, updateDocument } from '../../src/services/documentService.js';
import { getLetter, saveLetterBody, startLetter } from '../../src/services/letterDraftService.js';
import { deleteLetter } from '../../src/services/letterService.js';
import { markLetterSent, markLetterUnsent } from '../../src/services/sentLetterService.js';
import { listStoredReminders } from '../support/documentFixtures.js';
import {
  createChallengeFixture,
  createDraftFixture,
  saveAnswers,
} from '../support/letterFixtures.js';
import { TEST_TODAY } from '../support/testContext.js';

const SENT_WITH_CHASE = { sentDate: TEST_TODAY, chaseDate: '2027-02-01' };

async function createSentFixture() {
  const fixture = await createDraftFixture();
  await markLetterSent(...fixture.letterArguments, SENT_WITH_CHASE);
  return fixture;
}

async function editDecision({ decisionArguments }, changes) {
  const decision = await getDocument(...decisionArguments);
  await updateDocument(...decisionArguments, { ...getDocumentInput(decision), ...changes });
}

async function getLetterDeadline({ letterArguments }) {
  return getReconsiderationDeadline((await getLetter(...letterArguments)).fields);
}

describe('a sent letter', () => {
  test('records the date', async () => {
    const { letterArguments } = await createSentFixture();

    expect(await getLetter(...letterArguments)).toMatchObject({
      status: 'final',
      sentDate: TEST_TODAY,
    });
  });

  test('has a reminder on the chase date', async () => {
    const reminders = await listStoredReminders(await createSentFixture());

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

  test('cannot be marked as sent again', async () => {
    const { letterArguments } = await createSentFixture();

    await expect(markLetterSent(...letterArguments, SENT_WITH_CHASE)).rejects.toMatchObject({
      code: 'letterAlreadySent',
    });
  });

  test('is deleted with its reminder', async () => {
    const fixture = await createSentFixture();

    await deleteLetter(...fixture.letterArguments);

    expect(await listStoredReminders(fixture)).toEqual([]);
  });
});

describe('an earlier sentDate', () => {
  test("becomes the letter's date", async () => {
    const { letterArguments } = await createDraftFixture();

    await markLetterSent(...letterArguments, { sentDate: '2027-01-05', chaseDate: null });

    expect((await getLetter(...letterArguments)).letterDate).toBe('2027-01-05');
  });

  test('is refused before the date of the challenged decision', async () => {
    const { letterArguments } = await createDraftFixture('reconsideration');

    await expect(
      markLetterSent(...letterArguments, { sentDate: '2027-01-03', chaseDate: null }),
    ).rejects.toMatchObject({ details: { fieldErrors: { sentDate: expect.any(String) } } });
  });
});

describe("a decision's draft", () => {
  test('is reopened instead of duplicated', async () => {
    const { context, caseId, documentId, letterId } = await createChallengeFixture();

    expect(await startLetter(context, caseId, { templateKey: 'reconsideration', documentId })).toBe(
      letterId,
    );
  });

  test('follows a corrected deadline', async () => {
    const fixture = await createChallengeFixture();

    await editDecision(fixture, { customDeadlineDate: '2027-01-20' });

    expect(await getLetterDeadline(fixture)).toBe('2027-01-20');
  });

  test('follows a corrected decision date', async () => {
    const fixture = await createChallengeFixture();

    await editDecision(fixture, { documentDate: '2026-12-20' });

    expect(await getLetterDeadline(fixture)).toBe('2027-01-19');
  });

  test('keeps a decision date that the user chose in the letter', async () => {
    const fixture = await createChallengeFixture();
    await saveAnswers(fixture, fixture.letterId, { decisionDate: '2027-01-01' });

    await editDecision(fixture, { documentDate: '2026-12-20' });

    expect(await getLetterDeadline(fixture)).toBe('2027-01-31');
  });

  test('keeps the deadline of a deleted decision', async () => {
    const fixture = await createChallengeFixture({ customDeadlineDate: '2027-01-20' });

    await deleteDocument(...fixture.decisionArguments);

    expect(await getLetterDeadline(fixture)).toBe('2027-01-20');
  });

  test('advances the decision when sent', async () => {
    const { letterArguments, decisionArguments } = await createChallengeFixture();

    await markLetterSent(...letterArguments, SENT_WITH_CHASE);

    expect((await getDocument(...decisionArguments)).decisionStage).toBe(
      'reconsiderationRequested',
    );
  });

  test('leaves the deadline open when it is sent about a decision of another date', async () => {
    const fixture = await createChallengeFixture();
    await saveAnswers(fixture, fixture.letterId, { decisionDate: '2027-01-01' });

    await markLetterSent(...fixture.letterArguments, SENT_WITH_CHASE);

    expect((await getDocument(...fixture.decisionArguments)).deadlineDate).toBe('2027-02-03');
  });
});

describe('markLetterUnsent', () => {
  test('makes the letter a draft', async () => {
    const { letterArguments } = await createSentFixture();

    await markLetterUnsent(...letterArguments);

    expect(await getLetter(...letterArguments)).toMatchObject({ status: 'draft', sentDate: null });
  });

  test('restores a deadline that the user set', async () => {
    const fixture = await createChallengeFixture();
    await editDecision(fixture, { customDeadlineDate: '2027-01-20' });
    await markLetterSent(...fixture.letterArguments, SENT_WITH_CHASE);

    await markLetterUnsent(...fixture.letterArguments);

    expect((await getDocument(...fixture.decisionArguments)).deadlineDate).toBe('2027-01-20');
  });

  test("replaces the chase reminder with the deadline's reminders", async () => {
    const fixture = await createChallengeFixture();
    await markLetterSent(...fixture.letterArguments, {
      ...SENT_WITH_CHASE,
      chaseDate: '2027-02-08',
    });

    await markLetterUnsent(...fixture.letterArguments);

    expect((await listStoredReminders(fixture)).map(({ at }) => toDay(at))).toEqual([
      '2027-01-27',
      '2027-02-01',
      '2027-02-03',
    ]);
  });

  test('leaves a decision that has reached a later stage', async () => {
    const { letterArguments, decisionArguments } = await createChallengeFixture();
    await markLetterSent(...letterArguments, SENT_WITH_CHASE);
    await updateDecisionStage(...decisionArguments, {
      decisionStage: 'noticeReceived',
      noticeDate: TEST_TODAY,
    });

    await markLetterUnsent(...letterArguments);

    expect((await getDocument(...decisionArguments)).deadlineType).toBe('appeal');
  });
});
