import * as fc from 'fast-check';
import { loadDemoCase } from '../../dev/demo/loadDemoCase.js';
import { LETTER_TEMPLATES } from '../../src/content/letters/index.js';
import { composeLetterBody } from '../../src/domain/letters/letters.js';
import {
  getLetter,
  getLetterState,
  resolveOutdatedBody,
  saveLetterBody,
  saveLetterDetails,
  startLetter,
} from '../../src/services/letterDraftService.js';
import { saveProfile } from '../../src/services/profileService.js';
import {
  addCompleteDraft,
  COMPLETE_ANSWERS,
  createLetterContext,
  saveAnswers,
  TEST_PROFILE,
} from '../support/letterFixtures.js';
import { createTestContext } from '../support/testContext.js';

async function createDemoFixture(role) {
  const context = await createTestContext();
  return { context, caseId: (await loadDemoCase(context, { role, yearCount: 2 })).id };
}

test('acceptance check 11: a new letter uses the new profile name, and the old draft keeps its text', async () => {
  const fixture = await createLetterContext();
  const { context, caseId } = fixture;
  const oldDraft = await addCompleteDraft(fixture, 'complaint');

  await saveProfile(context, { ...TEST_PROFILE, fullName: 'Alex Renamed' });
  const newDraft = await addCompleteDraft(fixture, 'complaint');

  expect(newDraft.body).toMatch(/Alex Renamed$/);
  expect((await getLetter(context, caseId, oldDraft.id)).body).toMatch(/Alex Example$/);
});

test('an unedited body follows the answers', async () => {
  const fixture = await createLetterContext();
  const draft = await addCompleteDraft(fixture, 'complaint');

  const { body } = await saveAnswers(fixture, draft.id, { remedy: 'A refund.' });

  expect(body).toContain('A refund.');
});

describe('an edited body whose answers then change', () => {
  async function createOutdatedDraft() {
    const fixture = await createLetterContext();
    const { id } = await addCompleteDraft(fixture, 'complaint');
    await saveLetterBody(fixture.context, fixture.caseId, id, 'My own words');
    await saveAnswers(fixture, id, { remedy: 'A refund.' });
    return [fixture.context, fixture.caseId, id];
  }

  test('is kept, and reported as outdated', async () => {
    const letterArguments = await createOutdatedDraft();

    expect(await getLetterState(...letterArguments)).toMatchObject({
      letter: { body: 'My own words' },
      isOutdated: true,
    });
  });

  test('is rewritten on request', async () => {
    const letterArguments = await createOutdatedDraft();

    const { body } = await resolveOutdatedBody(...letterArguments, { replacesBody: true });

    expect(body).toContain('A refund.');
  });

  test('stops being outdated when the user keeps it', async () => {
    const letterArguments = await createOutdatedDraft();

    await resolveOutdatedBody(...letterArguments, { replacesBody: false });

    expect(await getLetterState(...letterArguments)).toMatchObject({
      letter: { body: 'My own words' },
      isOutdated: false,
    });
  });
});

test('a body over 50,000 characters is refused', async () => {
  const fixture = await createLetterContext();
  const { id } = await addCompleteDraft(fixture, 'complaint');

  await expect(
    saveLetterBody(fixture.context, fixture.caseId, id, 'a'.repeat(50_001)),
  ).rejects.toMatchObject({ code: 'validationFailed' });
});

test("a receiver's arrears query quotes the totals of its period", async () => {
  const fixture = await createDemoFixture('receiver');

  // December: £400 due and £200 received. January: £400 due and nothing received.
  const { body } = await addCompleteDraft(fixture, 'arrearsQuery', { periodFrom: '2026-12-01' });

  expect(body).toContain('• Total due: £800.00\n• Total I received: £200.00');
});

test('an arrears query without payment records quotes no totals', async () => {
  const { body } = await addCompleteDraft(await createLetterContext(), 'arrearsQuery');

  expect(body).not.toContain('£');
});

test("a receiver's shared-care letter counts nights with the paying parent", async () => {
  const { body } = await addCompleteDraft(await createDemoFixture('receiver'), 'sharedCareCover');

  expect(body).toContain(
    'overnight stays with the paying parent in the 365 days from 12 January 2026 to 11 January 2027',
  );
});

test('the profile reference is used when the case has none', async () => {
  const { context, caseId } = await createLetterContext({ serviceRef: '' });
  await saveProfile(context, { ...TEST_PROFILE, reference: 'QQ123456C' });

  const letterId = await startLetter(context, caseId, { templateKey: 'complaint' });

  expect((await getLetter(context, caseId, letterId)).fields.reference).toBe('QQ123456C');
});

test("a case without a reference reuses its last letter's", async () => {
  const fixture = await createLetterContext({ serviceRef: '' });
  const { id, fields } = await addCompleteDraft(fixture, 'complaint');
  await saveLetterDetails(fixture.context, fixture.caseId, id, { ...fields, reference: '121999' });

  const letter = await addCompleteDraft(fixture, 'arrearsQuery');

  expect(letter.fields.reference).toBe('121999');
});

test('a shared-care letter without night records quotes no count', async () => {
  const { body } = await addCompleteDraft(await createLetterContext(), 'sharedCareCover');

  expect(body).not.toContain('0 nights');
});

describe("an arrears query's figures", () => {
  function composeArrearsQuery(payments) {
    return composeLetterBody(
      { templateKey: 'arrearsQuery', fields: { sender: TEST_PROFILE, answers: {} } },
      {
        role: 'payer',
        childNames: ['Ava'],
        payments: {
          ledger: [],
          openingBalancePence: 0,
          totalDuePence: 160_000,
          totalPaidPence: 0,
          closingBalancePence: 160_000,
          dueOnLastDayPence: 0,
          ...payments,
        },
      },
    );
  }

  test('name the arrears brought forward', () => {
    expect(
      composeArrearsQuery({ ledger: [{ type: 'openingBalance', duePence: 120_000 }] }),
    ).toContain('Total due: £1,600.00, including £1,200.00 of arrears brought forward');
  });

  test('separate an amount that is not yet overdue', () => {
    expect(composeArrearsQuery({ dueOnLastDayPence: 40_000 })).toContain(
      '£1,600.00 owing, of which £400.00 only fell due that day',
    );
  });
});

test.each(Object.keys(LETTER_TEMPLATES))(
  '%s holds no placeholder, whichever answers are missing',
  (templateKey) => {
    fc.assert(
      fc.property(
        fc.subarray(Object.entries(COMPLETE_ANSWERS[templateKey])),
        fc.constantFrom('payer', 'receiver'),
        (entries, role) => {
          const fields = {
            sender: { fullName: 'Alex Example' },
            answers: Object.fromEntries(entries),
          };
          const body = composeLetterBody(
            { templateKey, letterDate: '2027-01-11', fields },
            { role, childNames: ['Ava'] },
          );
          expect(body).not.toMatch(/undefined|null|false|NaN|[[\]{}]/);
        },
      ),
    );
  },
);
