import { saveLetterDetails } from '../../src/services/letterDraftService.js';
import {
  checkLetterDetails,
  exportLetter,
  listLetterProblems,
} from '../../src/services/letterService.js';
import { getProfile } from '../../src/services/profileService.js';
import { addCompleteDraft, createDraftFixture } from '../support/letterFixtures.js';
import { createContextWithCase } from '../support/testContext.js';

const DAY_MS = 24 * 60 * 60 * 1000;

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
